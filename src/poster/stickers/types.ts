/** Filled first, then stroked with round caps and joins. */
export interface StickerShape {
  /** SVG path data in a 100×100 box. */
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface Sticker {
  /** Stored in posters, so an id never changes. */
  id: string;
  /** Reads well before the word "sticker". */
  name: string;
  /** From back to front, the cut border included. */
  shapes: readonly StickerShape[];
}
