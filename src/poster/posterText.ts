/** Keeps line breaks. Joins each accent to its letter, which is how the hand fonts hold them. */
export const tidyPosterText = (typed: string) =>
  typed
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/ +$/gm, '')
    .trim();
