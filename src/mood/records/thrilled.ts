import { GENRE } from '@/constants/genres';
import { cone } from '../light';
import type { Mood } from '../types';

export const thrilled: Mood = {
  id: 'thrilled',
  name: 'Thrilled',
  background: '#0F2238',
  ink: '#F2F5FA',
  accent: '#FF9A62',
  lightOverlay: 0.5,
  grain: 0.3,
  genreIds: [GENRE.action, GENRE.thriller, GENRE.crime],
  excludedGenreIds: [GENRE.horror, GENRE.family, GENRE.romance],
  // Two searchlights, top right.
  lamps: [
    {
      shape: 'cast',
      colour: '#2E86FF',
      strength: 0.76,
      ...cone([101, -1], [-30, 100], [34, 110]),
      reach: 140,
    },
    {
      shape: 'cast',
      colour: '#FF5A14',
      strength: 0.84,
      ...cone([101, -1], [-20, 20], [-20, 46]),
      reach: 150,
    },
    {
      shape: 'glow',
      colour: '#020812',
      strength: 1.3,
      at: [0, 100],
      reach: [120, 70],
    },
  ],
  shadow: { x: -5, y: 6, blur: 0, opacity: 0.75 },
  paper: 'grid',
  tape: 'hazard',
  air: 'beams',
  doodle: 'bolt',
  haptic: 'heavy',
  filter: 'thrilled',
  voice: {
    greeting: 'Hold on to something.',
    heading: 'For the edge of the seat',
    subheading: 'action, thrillers and crime',
    loading: 'Cutting the red wire…',
    emptyList: 'The trail has gone cold. Try another list.',
    emptySearch: 'Name your target.',
    emptyFilms: 'No case files yet. Open a film and save it.',
    emptyPosters: 'Wanted: one poster. Open a film and take the job.',
  },
};
