/** Otherwise a covered screen gets `display: none`, and its list shrinks and loses its place. */
export const keepScreensBeneath = { presentation: 'transparentModal' };
