import type { KeyListener } from './keys';

const offerTo = (listener: KeyListener) => (event: KeyboardEvent) => {
  const { target, key, shiftKey, ctrlKey, metaKey, defaultPrevented } = event;
  const isTaken =
    target instanceof Element && target.closest('textarea, [aria-modal]');
  if (defaultPrevented || isTaken) return;
  const press = { key, hasShift: shiftKey, hasCommand: ctrlKey || metaKey };
  if (listener(press)) event.preventDefault();
};

function onKeyDown(listen: (event: KeyboardEvent) => void) {
  addEventListener('keydown', listen);
  return () => removeEventListener('keydown', listen);
}

export const onDismissKey = (dismiss: () => void) =>
  onKeyDown(({ key }) => key === 'Escape' && dismiss());

export const listenToKeys = (listener: KeyListener) =>
  onKeyDown(offerTo(listener));

export const keyProps = (listener: KeyListener) => ({
  tabIndex: 0,
  onKeyDown: offerTo(listener),
});
