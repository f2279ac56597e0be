/** A phone keeps the screens beneath as they were. */
export const keepScreensBeneath = {};

/** No link leads into the app. */
export const linking = undefined;
