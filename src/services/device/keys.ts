import { BackHandler } from 'react-native';

export interface KeyPress {
  key: string;
  hasShift: boolean;
  /** Control, or Command on a Mac. */
  hasCommand: boolean;
}

/** Tells whether it used the key. */
export type KeyListener = (press: KeyPress) => boolean;

/** Takes over Android's Back, or a browser's Escape, until the returned function is called. */
export function onDismissKey(dismiss: () => void) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}

// A phone reports no other keys outside a text field.

/** Hears the keys that no control has used, until the returned function is called. */
export const listenToKeys: (listener: KeyListener) => () => void =
  () => () => {};

/** Props that let a view take the focus, and hear keys while it has it. */
export const keyProps: (listener: KeyListener) => object = () => ({});
