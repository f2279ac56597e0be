import type { MovieSummary } from '@/types/film';
import { cutAtWord } from '@/utils/text';

/** A wide letter of handwriting, in points, with slack for where the lines break. */
const LETTER_WIDTH = 7.4;
const LINES = 2;

/** Lists carry no taglines, so the start of the overview stands in until the detail is known. */
export const taglineOf = (
  { tagline, overview }: Pick<MovieSummary, 'tagline' | 'overview'>,
  width: number,
) => cutAtWord(tagline || overview, Math.floor(width / LETTER_WIDTH) * LINES);
