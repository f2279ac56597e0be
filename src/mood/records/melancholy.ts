import { GENRE } from '@/constants/genres';
import type { Mood } from '../types';

const SLANT = 0.24;

/** Four panes, each drawn `inset` smaller. */
const panes = (inset: number) =>
  [0, 1]
    .flatMap(column =>
      [0, 1].map(row => {
        const x = column * 46 - 2 + inset * 2;
        const y = 9 + row * 27 + x * SLANT + inset;
        const [width, height] = [44 - inset * 4, 26 - inset * 2];
        return `M${x} ${y}l${width} ${width * SLANT}v${height}l${-width} ${-width * SLANT}z`;
      }),
    )
    .join('');

export const melancholy: Mood = {
  id: 'melancholy',
  name: 'Melancholy',
  background: '#CBD5DE',
  ink: '#1A2532',
  accent: '#27486E',
  lightOverlay: 0.4,
  grain: 0.6,
  genreIds: [GENRE.drama],
  excludedGenreIds: [
    GENRE.comedy,
    GENRE.action,
    GENRE.horror,
    GENRE.thriller,
    GENRE.family,
  ],
  // A cold window, left, with its panes thrown across the page.
  lamps: [
    {
      shape: 'glow',
      colour: '#F4FAFF',
      strength: 0.9,
      at: [-5, 30],
      reach: [85, 60],
    },
    {
      shape: 'cast',
      colour: '#F4FAFF',
      strength: 1.55,
      outlines: [panes(0), panes(0.4), panes(0.8), panes(1.2)],
      at: [0, 25],
      reach: 125,
    },
    {
      shape: 'glow',
      colour: '#8FAAC9',
      strength: 0.6,
      at: [110, 70],
      reach: [80, 90],
    },
  ],
  shadow: { x: 13, y: 3, blur: 10, opacity: 0.26 },
  paper: 'wideRuled',
  tape: 'masking',
  air: 'rain',
  doodle: 'umbrella',
  haptic: 'light',
  filter: 'melancholy',
  voice: {
    greeting: 'Let it rain a while.',
    heading: 'For a grey afternoon',
    subheading: 'dramas that stay with you',
    loading: 'Watching the window…',
    emptyList: 'Nobody here. Try another list.',
    emptySearch: 'Which one keeps coming back to you?',
    emptyFilms: 'Some films stay with you. Open one and save it here.',
    emptyPosters: 'A bare wall. Open a film and make a poster for it.',
  },
};
