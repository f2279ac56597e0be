const askFirst = (event: BeforeUnloadEvent) => event.preventDefault();

/** Has the browser ask before the tab closes or reloads. Gives a way to stop. */
export function warnBeforeClosing() {
  addEventListener('beforeunload', askFirst);
  return () => removeEventListener('beforeunload', askFirst);
}
