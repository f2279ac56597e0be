import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Length as people see it: a flag or a family emoji is one character. */
export const countCharacters = (text: string) =>
  [...splitGraphemes(text)].length;

export function cutToCharacters(text: string, limit: number) {
  let cut = '';
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (count++ >= limit) break;
    cut += character;
  }
  return cut;
}

/** Trims, and closes every run of spaces and line breaks to one space. */
export const tidySpaces = (text: string) => text.trim().replace(/\s+/g, ' ');

/** The form in which two names, typed differently, count as the same. */
export const foldCase = (text: string) =>
  tidySpaces(text).normalize('NFKC').toLowerCase();

/** Shortens to at most `limit` characters, at a word where the script has words. */
export function cutAtWord(text: string, limit: number) {
  const whole = tidySpaces(text);
  const start = cutToCharacters(whole, limit);
  if (start === whole) return whole;
  const lastSpace = start.lastIndexOf(' ');
  const kept =
    lastSpace > 0
      ? start.slice(0, lastSpace)
      : cutToCharacters(start, limit - 1);
  return `${kept.replace(/[\s,.;:–—-]+$/, '')}…`;
}
