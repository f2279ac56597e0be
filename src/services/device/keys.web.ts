import type { KeyListener } from './keys';

const offerTo = (listener: KeyListener) => (event: KeyboardEvent) => {
  const { target, key, shiftKey, ctrlKey, metaKey, defaultPrevented } = event;
  const isTaken =
    target instanceof Element && target.closest('textarea, [aria-modal]');
  if (defaultPrevented || isTaken) return;
  const press = { key, hasShift: shiftKey, hasCommand: ctrlKey || metaKey };
  if (listener(press)) event.preventDefault();
};

export function listenToKeys(listener: KeyListener) {
  const onKeyDown = offerTo(listener);
  addEventListener('keydown', onKeyDown);
  return () => removeEventListener('keydown', onKeyDown);
}

export const keyProps = (listener: KeyListener) => ({
  tabIndex: 0,
  onKeyDown: offerTo(listener),
});
