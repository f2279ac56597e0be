import { GENRE } from '@/constants/genres';
import { cone } from '../light';
import type { Mood } from '../types';

export const spooky: Mood = {
  id: 'spooky',
  name: 'Spooky',
  background: '#15101C',
  ink: '#E8EAD9',
  accent: '#9BE564',
  lightOverlay: 0.7,
  grain: 0.8,
  genreIds: [GENRE.horror, GENRE.thriller],
  excludedGenreIds: [
    GENRE.action,
    GENRE.comedy,
    GENRE.crime,
    GENRE.family,
    GENRE.romance,
  ],
  // A torch from below, and dark corners.
  lamps: [
    {
      shape: 'cast',
      colour: '#5FD12B',
      strength: 0.32,
      ...cone([50, 106], [-70, 0], [170, 0]),
      reach: 112,
    },
    {
      shape: 'glow',
      colour: '#7B3FC4',
      strength: 0.42,
      at: [50, 10],
      reach: [80, 30],
    },
    { shape: 'vignette', colour: '#020104', strength: 1.2, at: [50, 58] },
  ],
  shadow: { x: 0, y: -9, blur: 12, opacity: 0.85 },
  paper: 'scratched',
  tape: 'gauze',
  air: 'fog',
  doodle: 'ghost',
  haptic: 'shiver',
  filter: 'spooky',
  voice: {
    greeting: 'Did you hear that?',
    heading: 'For lights out',
    subheading: 'horror and thrillers',
    loading: 'Something is coming…',
    emptyList: 'It was here a moment ago. Try another list.',
    emptySearch: 'Say its name.',
    emptyFilms: 'Nothing haunts this page yet. Open a film and save it.',
    emptyPosters:
      'The walls are bare. Too bare. Open a film and make a poster.',
  },
};
