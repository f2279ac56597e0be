/** A page may not turn the screen, so the player follows the window's own shape. */
export const enterCinema = () => () => {};
