import { GENRE } from '@/constants/genres';
import type { Mood } from '../types';

export const cosy: Mood = {
  id: 'cosy',
  name: 'Cosy',
  background: '#F6ECD6',
  ink: '#3A2A1C',
  accent: '#9C3D16',
  lightOverlay: 0.35,
  grain: 0.5,
  genreIds: [GENRE.comedy, GENRE.family, GENRE.animation],
  excludedGenreIds: [
    GENRE.horror,
    GENRE.thriller,
    GENRE.crime,
    GENRE.action,
    GENRE.war,
  ],
  // A desk lamp, top left.
  lamps: [
    {
      shape: 'glow',
      colour: '#FFC95C',
      strength: 2,
      at: [4, 2],
      reach: [105, 52],
    },
    {
      shape: 'glow',
      colour: '#E8AE6A',
      strength: 0.8,
      at: [105, 100],
      reach: [110, 65],
    },
  ],
  shadow: { x: 3, y: 5, blur: 9, opacity: 0.3 },
  paper: 'ruled',
  tape: 'gingham',
  air: 'dust',
  doodle: 'teacup',
  haptic: 'soft',
  filter: 'cosy',
  voice: {
    greeting: 'Kettle on. What are we watching?',
    heading: 'For under a blanket',
    subheading: 'comedies, cartoons and family films',
    loading: 'Warming the pot…',
    emptyList: 'Nothing on this shelf yet. Try another.',
    emptySearch: 'What do you fancy tonight?',
    emptyFilms: 'Room here for your comfort films. Open one and save it.',
    emptyPosters: 'Scissors and glue are out. Open a film and make a poster.',
  },
};
