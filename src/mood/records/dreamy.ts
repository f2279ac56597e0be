import { GENRE } from '@/constants/genres';
import type { Mood } from '../types';

export const dreamy: Mood = {
  id: 'dreamy',
  name: 'Dreamy',
  background: '#E3DBFA',
  ink: '#261D59',
  accent: '#5232B8',
  lightOverlay: 0.45,
  grain: 0.15,
  genreIds: [GENRE.fantasy, GENRE.scienceFiction],
  excludedGenreIds: [GENRE.horror, GENRE.action, GENRE.thriller],
  // A pastel haze from all sides.
  lamps: [
    {
      shape: 'glow',
      colour: '#FFC4EC',
      strength: 1.9,
      at: [5, 4],
      reach: [90, 42],
    },
    {
      shape: 'glow',
      colour: '#B4E4FF',
      strength: 2,
      at: [105, 38],
      reach: [85, 42],
    },
    {
      shape: 'glow',
      colour: '#FFF0C2',
      strength: 1.8,
      at: [0, 88],
      reach: [85, 36],
    },
    {
      shape: 'glow',
      colour: '#C4F5E6',
      strength: 1.4,
      at: [95, 102],
      reach: [65, 26],
    },
  ],
  shadow: { x: 0, y: 12, blur: 24, opacity: 0.26 },
  paper: 'plain',
  tape: 'iridescent',
  air: 'stars',
  doodle: 'moon',
  haptic: 'flutter',
  filter: 'dreamy',
  voice: {
    greeting: 'Somewhere else, please.',
    heading: 'For drifting off',
    subheading: 'fantasy and science fiction',
    loading: 'Counting stars…',
    emptyList: 'Only clouds here. Try another list.',
    emptySearch: 'Where shall we go?',
    emptyFilms: 'Keep the worlds you would live in. Open a film and save it.',
    emptyPosters: 'Dream something up. Open a film and make a poster.',
  },
};
