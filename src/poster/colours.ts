import { colord } from 'colord';
import type { Mood } from '@/mood/types';

/** What a film with no pictures starts on. It is the same in every mood. */
export const PLAIN_PAPER = '#F7F0DF';

interface PenColour {
  name: string;
  color: string;
}

const PENS: PenColour[] = [
  { name: 'White', color: '#FFFFFF' },
  { name: 'Black', color: '#111111' },
  { name: 'Red', color: '#E5383B' },
  { name: 'Orange', color: '#FF8C2B' },
  { name: 'Yellow', color: '#FFD43B' },
  { name: 'Green', color: '#3DBE6B' },
  { name: 'Blue', color: '#339AF0' },
  { name: 'Purple', color: '#9061F9' },
  { name: 'Pink', color: '#FF7EB6' },
];

/** The mood's colours, then the rest. The first shows up well on the base. */
export function penColours(mood: Mood, isOnPicture: boolean) {
  const paper = { name: `${mood.name} paper`, color: mood.background };
  const ink = { name: `${mood.name} ink`, color: mood.ink };
  const accent = { name: `${mood.name} accent`, color: mood.accent };
  const isInkFirst = colord(mood.ink).isLight() === isOnPicture;
  const [first, last] = isInkFirst ? [ink, paper] : [paper, ink];
  return [first, accent, last, ...PENS] as const;
}
