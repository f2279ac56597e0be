/** Otherwise a covered screen gets `display: none`, and its list shrinks and loses its place. */
export const keepScreensBeneath = { presentation: 'transparentModal' };

/** Lets the browser's Back step through the screens. They share one address, which any static server can serve. */
export const linking = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};
