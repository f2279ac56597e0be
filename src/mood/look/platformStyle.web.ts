import type { Pattern } from '../ruling';

const ROOT_FONT_SIZE = 16;

export const backgroundStyle = (patterns: Pattern[]) => ({
  backgroundImage: patterns.map(({ image }) => image).join(', '),
  backgroundSize: patterns.map(({ size = '100% 100%' }) => size).join(', '),
});

/** In rem, so that text follows the browser's font size setting. */
export const textSizeStyle = (fontSize: number, lineHeight: number) => ({
  fontSize: `${fontSize / ROOT_FONT_SIZE}rem`,
  lineHeight: `${lineHeight / ROOT_FONT_SIZE}rem`,
});

const TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  ROOT_FONT_SIZE;

export const textScaleOf = () => TEXT_SCALE;

/** Not painted and not focusable, yet keeping its layout and scroll position. */
export const offShowStyle = { visibility: 'hidden' };

export const fadingLayerStyle = { willChange: 'opacity' };

/** What changes inside a box of a set size then lays out nothing around it. */
export const sealedStyle = { contain: 'strict' };
