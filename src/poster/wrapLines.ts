import { splitGraphemes } from 'unicode-segmenter/grapheme';

type Fits = (line: string) => boolean;

/** A word too long for a line, as in a script with no spaces, breaks between characters. */
const piecesOf = (paragraph: string, fits: Fits) =>
  (paragraph.match(/\S+\s*/g) ?? []).flatMap(word =>
    fits(word.trimEnd()) ? [word] : [...splitGraphemes(word)],
  );

export const wrapLines = (text: string, fits: Fits) =>
  text.split('\n').flatMap(paragraph => {
    const lines: string[] = [];
    let line = '';
    for (const piece of piecesOf(paragraph, fits)) {
      if (line && !fits((line + piece).trimEnd())) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
    return [...lines, line.trimEnd()];
  });
