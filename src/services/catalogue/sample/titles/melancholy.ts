import { GENRE } from '@/constants/genres';
import type { SampleTitle } from '../types';

export const melancholy: SampleTitle[] = [
  {
    tmdbId: -13,
    slug: 'social-network',
    title: 'The Social Network',
    year: 2010,
    runtime: 121,
    rating: 7.4,
    genreIds: [GENRE.drama],
    tagline: 'Everyone joined. Nobody stayed.',
    overview:
      "A Harvard student builds a website in a fit of pique. A few years on he is a billionaire, explaining himself across a lawyer's table to his only friend.",
    cast: {
      'Jesse Eisenberg': 'Mark Zuckerberg',
      'Andrew Garfield': 'Eduardo Saverin',
      'Armie Hammer': 'Cameron and Tyler Winklevoss',
      'Justin Timberlake': 'Sean Parker',
      'Max Minghella': 'Divya Narendra',
    },
    trailerKey: 'lB95KLmpLR4',
  },
  {
    tmdbId: -14,
    slug: 'moonlight',
    title: 'Moonlight',
    year: 2016,
    runtime: 111,
    rating: 7.4,
    genreIds: [GENRE.drama],
    tagline: 'Someone once held him up in the water.',
    overview:
      'A quiet boy grows up in Miami under three different names, building a harder shell with each, until a phone call reaches the person inside.',
    cast: {
      'Trevante Rhodes': 'Adult Chiron',
      'Ashton Sanders': 'Teenage Chiron',
      'Alex Hibbert': 'Young Chiron',
      'Mahershala Ali': 'Juan',
      'Naomie Harris': 'Paula',
      'Janelle Monáe': 'Teresa',
    },
  },
  {
    tmdbId: -15,
    slug: 'shawshank',
    title: 'The Shawshank Redemption',
    year: 1994,
    runtime: 142,
    rating: 8.7,
    genreIds: [GENRE.drama, GENRE.crime],
    tagline: 'Patience, a pocketful at a time.',
    overview:
      "A banker serving life for two murders does the guards' taxes, builds a library and makes one true friend, who takes nineteen years to see what he has been up to.",
    cast: {
      'Tim Robbins': 'Andy Dufresne',
      'Morgan Freeman': 'Ellis “Red” Redding',
      'Bob Gunton': 'Warden Norton',
      'Clancy Brown': 'Captain Hadley',
      'James Whitmore': 'Brooks Hatlen',
    },
  },
  {
    tmdbId: -16,
    slug: 'interstellar',
    title: 'Interstellar',
    year: 2014,
    runtime: 169,
    rating: 8.4,
    genreIds: [GENRE.adventure, GENRE.drama, GENRE.scienceFiction],
    tagline: 'He said that he would come back.',
    overview:
      "With the last crops failing, a farmer who was once a pilot leaves to look for another world. Out there, an hour's delay can cost him years of his daughter's life.",
    cast: {
      'Matthew McConaughey': 'Cooper',
      'Anne Hathaway': 'Brand',
      'Jessica Chastain': 'Murph',
      'Michael Caine': 'Professor Brand',
      'Mackenzie Foy': 'Young Murph',
    },
  },
  {
    tmdbId: -17,
    slug: 'arrival',
    title: 'Arrival',
    year: 2016,
    runtime: 116,
    rating: 7.6,
    genreIds: [GENRE.drama, GENRE.scienceFiction, GENRE.mystery],
    tagline: 'First, learn how to ask.',
    overview:
      'Twelve silent ships hang above the Earth. A linguist is sent to ask what they want, and finds that learning their language changes what she remembers.',
    cast: {
      'Amy Adams': 'Louise Banks',
      'Jeremy Renner': 'Ian Donnelly',
      'Forest Whitaker': 'Colonel Weber',
      'Michael Stuhlbarg': 'Agent Halpern',
    },
  },
  {
    tmdbId: -18,
    slug: 'life-of-pi',
    title: 'Life of Pi',
    year: 2012,
    runtime: 127,
    rating: 7.4,
    genreIds: [GENRE.adventure, GENRE.drama],
    tagline: 'One lifeboat. Two appetites.',
    overview:
      "A zookeeper's son survives a shipwreck and drifts across the Pacific with a Bengal tiger. That, at least, is the better of the two stories he tells.",
    cast: {
      'Suraj Sharma': 'Pi Patel',
      'Irrfan Khan': 'Adult Pi',
      Tabu: 'Gita Patel',
      'Rafe Spall': 'The writer',
    },
  },
];
