import type { KeyListener } from './keys';

export function listenToKeys(listener: KeyListener) {
  function onKeyDown(event: KeyboardEvent) {
    const { target, key, shiftKey, ctrlKey, metaKey, altKey } = event;
    if (!(target instanceof Element) || altKey) return;
    if (target.closest('input, textarea, [aria-modal]')) return;
    const isUsed = listener({
      key,
      hasShift: shiftKey,
      hasCommand: ctrlKey || metaKey,
      focus: target.ariaLabel,
    });
    if (isUsed) event.preventDefault();
  }
  addEventListener('keydown', onKeyDown);
  return () => removeEventListener('keydown', onKeyDown);
}
