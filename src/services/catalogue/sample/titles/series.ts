import { GENRE } from '@/constants/genres';
import type { SampleTitle } from '../types';

export const series: SampleTitle[] = [
  {
    tmdbId: -37,
    slug: 'lupin',
    title: 'Lupin',
    year: 2021,
    runtime: null,
    rating: 7.9,
    genreIds: [GENRE.crime, GENRE.drama, GENRE.mystery],
    tagline: 'Nobody looks at the cleaner.',
    overview:
      'Twenty-five years after his father was framed for stealing a necklace, a Paris thief sets out to steal it himself, with a favourite novel for his manual.',
    cast: {
      'Omar Sy': 'Assane Diop',
      'Ludivine Sagnier': 'Claire',
      'Antoine Gouy': 'Benjamin Ferel',
      'Soufiane Guerrab': 'Youssef Guedira',
    },
    trailerKey: 'ga0iTWXCGa0',
  },
  {
    tmdbId: -38,
    slug: 'friends',
    title: 'Friends',
    year: 1994,
    runtime: null,
    rating: 8.4,
    genreIds: [GENRE.comedy],
    tagline: 'The good sofa is always free.',
    overview:
      "Six New Yorkers get through jobs, weddings and one another's refrigerators over ten years, mostly without leaving the coffee house.",
    cast: {
      'Jennifer Aniston': 'Rachel Green',
      'Courteney Cox': 'Monica Geller',
      'Lisa Kudrow': 'Phoebe Buffay',
      'Matt LeBlanc': 'Joey Tribbiani',
      'Matthew Perry': 'Chandler Bing',
      'David Schwimmer': 'Ross Geller',
    },
    trailerKey: 'H29XSxoKp80',
  },
];
