/** A phone keeps the screens beneath as they were. */
export const keepScreensBeneath = {};
