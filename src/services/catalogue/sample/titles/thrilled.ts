import { GENRE } from '@/constants/genres';
import type { SampleTitle } from '../types';

export const thrilled: SampleTitle[] = [
  {
    tmdbId: -7,
    slug: 'fury-road',
    title: 'Mad Max: Fury Road',
    year: 2015,
    runtime: 120,
    rating: 7.6,
    genreIds: [GENRE.action, GENRE.adventure, GENRE.scienceFiction],
    tagline: 'There and back, without brakes.',
    overview:
      "A tyrant's best driver turns her tanker off the road with his five wives hidden inside. A drifter is dragged along for the chase, and so is every engine in the desert.",
    cast: {
      'Tom Hardy': 'Max Rockatansky',
      'Charlize Theron': 'Imperator Furiosa',
      'Nicholas Hoult': 'Nux',
      'Hugh Keays-Byrne': 'Immortan Joe',
    },
  },
  {
    tmdbId: -8,
    slug: 'inception',
    title: 'Inception',
    year: 2010,
    runtime: 148,
    rating: 8.4,
    genreIds: [GENRE.action, GENRE.scienceFiction, GENRE.adventure],
    tagline: 'Three dreams down, mind the step.',
    overview:
      'A thief who steals from sleeping minds is offered a way home to his children. All he must do is leave an idea behind, so deep that its owner takes it for his own.',
    cast: {
      'Leonardo DiCaprio': 'Cobb',
      'Joseph Gordon-Levitt': 'Arthur',
      'Elliot Page': 'Ariadne',
      'Tom Hardy': 'Eames',
      'Ken Watanabe': 'Saito',
      'Marion Cotillard': 'Mal',
    },
  },
  {
    tmdbId: -9,
    slug: 'men-in-black',
    title: 'Men in Black',
    year: 1997,
    runtime: 98,
    rating: 7.2,
    genreIds: [
      GENRE.action,
      GENRE.adventure,
      GENRE.comedy,
      GENRE.scienceFiction,
    ],
    tagline: 'You have read this before. You forgot.',
    overview:
      "A quick New York policeman joins the agency that handles the city's visitors from other planets, in the week that one of them comes looking for a missing galaxy.",
    cast: {
      'Tommy Lee Jones': 'Agent K',
      'Will Smith': 'Agent J',
      'Linda Fiorentino': 'Dr Laurel Weaver',
      "Vincent D'Onofrio": 'Edgar',
      'Rip Torn': 'Zed',
    },
    trailerKey: 'HYUd7AOw_lk',
  },
  {
    tmdbId: -10,
    slug: 'italian-job',
    title: 'The Italian Job',
    year: 1969,
    runtime: 99,
    rating: 7,
    genreIds: [GENRE.action, GENRE.comedy, GENRE.crime],
    tagline: 'Everything hangs in the balance.',
    overview:
      'Fresh out of prison, a London crook plans to jam all the traffic in Turin and leave with its gold, by way of the arcades, the rooftops and the sewers.',
    cast: {
      'Michael Caine': 'Charlie Croker',
      'Noël Coward': 'Mr Bridger',
      'Benny Hill': 'Professor Simon Peach',
      'Raf Vallone': 'Altabani',
    },
  },
  {
    tmdbId: -11,
    slug: 'seven-samurai',
    title: 'Seven Samurai',
    year: 1954,
    runtime: 207,
    rating: 8.5,
    genreIds: [GENRE.action, GENRE.drama],
    tagline: 'Paid in rice, and worth far more.',
    overview:
      'A village that knows the bandits will return with the harvest hires the only swordsmen it can afford: hungry ones.',
    cast: {
      'Toshiro Mifune': 'Kikuchiyo',
      'Takashi Shimura': 'Kambei',
      'Seiji Miyaguchi': 'Kyuzo',
      'Isao Kimura': 'Katsushiro',
    },
  },
  {
    tmdbId: -12,
    slug: 'matrix',
    title: 'The Matrix',
    year: 1999,
    runtime: 136,
    rating: 8.2,
    genreIds: [GENRE.action, GENRE.scienceFiction],
    tagline: 'The phone is ringing. Pick it up.',
    overview:
      'A programmer who has always felt that something is wrong with the world meets the people who can tell him what. The answer is not one that he can take back.',
    cast: {
      'Keanu Reeves': 'Neo',
      'Laurence Fishburne': 'Morpheus',
      'Carrie-Anne Moss': 'Trinity',
      'Hugo Weaving': 'Agent Smith',
    },
  },
];
