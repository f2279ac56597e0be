import type { DoodleKind } from './types';

/** SVG paths in a 48×48 box: a filled body, and the pen lines over it. */
export const DOODLES: Record<DoodleKind, { body: string; lines: string }> = {
  teacup: {
    body: 'M9 21h26c0 10-4 17-13 17S9 31 9 21z',
    lines:
      'M35 24c8-2 8 9-2.5 8.5M6 41c9 2.5 23 2.5 32 0M17 16c-3-4 3-5 0-10M26 16c-3-4 3-5 0-10M22 32c-7-4-3-8 0-5 3-3 7 1 0 5',
  },
  bolt: {
    body: 'M30 4 12 27h10l-4 17 19-24H26z',
    lines: 'M8 13l5 3M5 21h4M40 29l4 2M35 36l3 4M38 11l4-3',
  },
  umbrella: {
    body: 'M6 25C7 14 15 9 24 9s17 5 18 16c-4-3-8-3-12 0-4-3-8-3-12 0-4-3-8-3-12 0z',
    lines:
      'M24 9V5M24 23v16c0 5-7 5-7 0M18 25c0-7 2-12 6-16 4 4 6 9 6 16M9 32l-1 4M35 32l-1 4M41 36l-1 4',
  },
  hearts: {
    body: 'M20 41C-2 27 9 10 20 21c11-11 22 6 0 20zM37 19c-12-6-7-16-.5-10.5C42 2 48 11 37 19z',
    lines: 'M11 25c0-2 1-3 3-3M38 31l4 2M35 38l2 3M16 11l-1-4',
  },
  ghost: {
    body: 'M10 42V21C10 11 16 5 24 5s14 6 14 16v21l-5-4-4.5 5-4.5-5-4.5 5-4.5-5z',
    lines:
      'M19 18v4M29 18v4M24 27c3 0 3 5 0 5s-3-5 0-5M4 17c0-3 1-5 2-7M44 17c0-3-1-5-2-7',
  },
  moon: {
    body: 'M23 6a18 18 0 1 0 18 24A15 15 0 0 1 23 6z',
    lines:
      'M35 8v10M30 13h10M43 20v4M41 22h4M11 25c1 3 4 3 6 1M18 34c2 1 4 1 6-1',
  },
};
