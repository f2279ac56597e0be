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

const scratches = (colour: string): Pattern[] =>
  scatter(4, 13).map(({ y, turn }, index) => {
    const clear = withAlpha(colour, 0);
    const angle = Math.round(index % 2 ? 58 + turn * 22 : 104 + turn * 18);
    // Three lines close together, like a claw's.
    const stops = [0, 1.3, 2.9].flatMap(offset => {
      const at = 8 + y * 80 + offset;
      return [
        `${clear} ${(at - 0.16).toFixed(2)}%`,
        `${colour} ${at.toFixed(2)}%`,
        `${clear} ${(at + 0.16).toFixed(2)}%`,
      ];
    });
    return { image: `linear-gradient(${angle}deg, ${stops.join(', ')})` };
  });

const RULINGS: Record<PaperKind, (mood: Mood) => Pattern[]> = {
  ruled: ({ ink, accent }) => [
    { image: line('to right', withAlpha(accent, 0.4), 8) },
    { image: line('to right', withAlpha(accent, 0.25), 11) },
    rows(withAlpha(ink, 0.11), 28),
  ],
  grid: ({ ink }) => [
    rows(withAlpha(ink, 0.05), 80),
    columns(withAlpha(ink, 0.05), 80),
    rows(withAlpha(ink, 0.045), 16),
    columns(withAlpha(ink, 0.045), 16),
  ],
  wideRuled: ({ accent }) => [rows(withAlpha(accent, 0.13), 44)],
  dotted: ({ accent }) => [
    {
      image: `radial-gradient(circle at 50% 50%, ${withAlpha(accent, 0.2)} 1px, ${withAlpha(accent, 0)} 1.8px)`,
      size: '20px 20px',
    },
  ],
  scratched: ({ ink }) => scratches(withAlpha(ink, 0.1)),
  plain: () => [],
};

export const rulingOf = (mood: Mood) => RULINGS[mood.paper](mood);
