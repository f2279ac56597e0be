const LOCK = 'notebook';

let claim: Promise<void> | undefined;

/** Only one tab can open SQLite's files, so it holds a lock until it closes. */
export const claimStorage = (onWait: () => void) =>
  (claim ??= new Promise(resolve => {
    // A page served over plain HTTP has no locks, and no storage to fight over.
    if (!isSecureContext) return resolve();
    const hold = () => new Promise(() => resolve());
    navigator.locks.request(LOCK, { ifAvailable: true }, lock => {
      if (lock) return hold();
      onWait();
      return navigator.locks.request(LOCK, hold);
    });
  }));
