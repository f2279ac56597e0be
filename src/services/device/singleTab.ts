type Claim = (onWait: () => void) => Promise<void>;

/** Resolves when this copy of the app has the storage to itself. A phone runs only one. */
export const claimStorage: Claim = async () => {};
