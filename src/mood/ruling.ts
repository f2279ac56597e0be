import { withAlpha } from './palette';
import { scatter } from './scatter';
import type { Mood, PaperKind } from './types';

/** A CSS gradient, tiled at `size` or stretched over the page without one. */
export interface Pattern {
  image: string;
  size?: string;
}

type Direction = 'to bottom' | 'to right';

function line(direction: Direction, colour: string, at: number, width = 1) {
  const clear = withAlpha(colour, 0);
  const end = at + width;
  return `linear-gradient(${direction}, ${clear} ${at}px, ${colour} ${at}px, ${colour} ${end}px, ${clear} ${end}px)`;
}

const rows = (colour: string, gap: number): Pattern => ({
  image: line('to bottom', colour, gap - 2),
  size: `100% ${gap}px`,
});

const columns = (colour: string, gap: number): Pattern => ({
  image: line('to right', colour, gap - 2),
  size: `${gap}px 100%`,
});

/** Three curved, tapering cuts side by side, like a claw's, wherever a speck falls. */
const SCRATCHES = scatter(13, 21)
  .flatMap(({ x, y, size, turn }) => {
    const lean = Math.round((turn - 0.5) * 90);
    return [0, 1, 2].map(claw => {
      const length = Math.round((40 + size * 60) * (claw === 1 ? 1 : 0.75));
      const start = `M${Math.round(x * 400) + claw * 8} ${Math.round(y * 800) + (claw === 1 ? 0 : 9)}`;
      return `${start}q${lean * 0.2} ${length * 0.6} ${lean} ${length}q${-lean * 0.8 - 3} ${-length * 0.4} ${-lean} ${-length}`;
    });
  })
  .join('');

/** Printed lines are tiled patterns. Marks made by hand are one SVG path on a 400×800 page. */
interface Ruling {
  patterns?: Pattern[];
  marks?: { path: string; colour: string };
}

const RULINGS: Record<PaperKind, (mood: Mood) => Ruling> = {
  ruled: ({ ink, accent }) => ({
    patterns: [
      { image: line('to right', withAlpha(accent, 0.4), 8) },
      { image: line('to right', withAlpha(accent, 0.25), 11) },
      rows(withAlpha(ink, 0.11), 28),
    ],
  }),
  grid: ({ ink }) => ({
    patterns: [
      rows(withAlpha(ink, 0.03), 80),
      columns(withAlpha(ink, 0.03), 80),
      rows(withAlpha(ink, 0.04), 16),
      columns(withAlpha(ink, 0.04), 16),
    ],
  }),
  wideRuled: ({ accent }) => ({
    patterns: [rows(withAlpha(accent, 0.11), 44)],
  }),
  dotted: ({ accent }) => ({
    patterns: [
      {
        image: `radial-gradient(circle at 50% 50%, ${withAlpha(accent, 0.15)} 1.1px, ${withAlpha(accent, 0)} 1.8px)`,
        size: '20px 20px',
      },
    ],
  }),
  scratched: ({ ink }) => ({
    marks: { path: SCRATCHES, colour: withAlpha(ink, 0.1) },
  }),
  plain: () => ({}),
};

export const rulingOf = (mood: Mood) => RULINGS[mood.paper](mood);
