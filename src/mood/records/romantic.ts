import { GENRE } from '@/constants/genres';
import type { Mood } from '../types';

export const romantic: Mood = {
  id: 'romantic',
  name: 'Romantic',
  background: '#FADBDB',
  ink: '#47131F',
  accent: '#9E1A42',
  lightOverlay: 0.4,
  grain: 0.25,
  genreIds: [GENRE.romance],
  excludedGenreIds: [GENRE.horror, GENRE.thriller, GENRE.action],
  // A candle, bottom right.
  lamps: [
    {
      shape: 'glow',
      colour: '#FFCF8A',
      strength: 2,
      at: [100, 92],
      reach: [105, 58],
    },
    {
      shape: 'glow',
      colour: '#FF9DB8',
      strength: 0.9,
      at: [0, 0],
      reach: [115, 55],
    },
  ],
  shadow: { x: -4, y: -4, blur: 11, opacity: 0.24 },
  paper: 'dotted',
  tape: 'polka',
  air: 'petals',
  doodle: 'hearts',
  haptic: 'heartbeat',
  filter: 'romantic',
  voice: {
    greeting: 'Two seats, back row.',
    heading: 'For falling in love',
    subheading: 'romances, most adored first',
    loading: 'Lighting the candle…',
    emptyList: 'Stood up. Try another list.',
    emptySearch: 'Who are you looking for?',
    emptyFilms: 'No crushes yet. Open a film and save it.',
    emptyPosters:
      'This page is waiting for a love letter. Open a film and make a poster.',
  },
};
