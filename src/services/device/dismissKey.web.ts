/** Takes over Escape until the returned function is called. */
export function onDismissKey(dismiss: () => void) {
  const listen = ({ key }: KeyboardEvent) => {
    if (key === 'Escape') dismiss();
  };
  document.addEventListener('keydown', listen);
  return () => document.removeEventListener('keydown', listen);
}
