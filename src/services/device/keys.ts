export interface KeyPress {
  key: string;
  hasShift: boolean;
  /** Control, or Command on a Mac. */
  hasCommand: boolean;
  /** The accessible name of what has the focus. */
  focus: string | null;
}

/** Tells whether it used the key. */
export type KeyListener = (press: KeyPress) => boolean;

/** A phone reports no keys outside a text field. */
export const listenToKeys: (listener: KeyListener) => () => void =
  () => () => {};
