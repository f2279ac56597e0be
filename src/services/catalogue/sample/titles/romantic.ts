import { GENRE } from '@/constants/genres';
import type { SampleTitle } from '../types';

export const romantic: SampleTitle[] = [
  {
    tmdbId: -19,
    slug: 'amelie',
    title: 'Amélie',
    year: 2001,
    runtime: 122,
    rating: 7.9,
    genreIds: [GENRE.comedy, GENRE.romance],
    tagline: 'Small kindnesses, secretly delivered.',
    overview:
      "A shy Montmartre waitress returns a lost box of childhood treasures and takes up mending other people's lives. Her own will need more courage.",
    cast: {
      'Audrey Tautou': 'Amélie Poulain',
      'Mathieu Kassovitz': 'Nino Quincampoix',
      Rufus: 'Raphaël Poulain',
      'Serge Merlin': 'Raymond Dufayel',
      'Jamel Debbouze': 'Lucien',
    },
  },
  {
    tmdbId: -20,
    slug: 'casablanca',
    title: 'Casablanca',
    year: 1942,
    runtime: 102,
    rating: 8.2,
    genreIds: [GENRE.drama, GENRE.romance],
    tagline: 'Two seats on the plane, three people.',
    overview:
      'In a wartime port where everyone is waiting to leave, a club owner who takes no sides comes by two letters of transit. Then the woman who left him in Paris walks in with her husband.',
    cast: {
      'Humphrey Bogart': 'Rick Blaine',
      'Ingrid Bergman': 'Ilsa Lund',
      'Paul Henreid': 'Victor Laszlo',
      'Claude Rains': 'Captain Renault',
      'Dooley Wilson': 'Sam',
    },
  },
  {
    tmdbId: -21,
    slug: 'la-la-land',
    title: 'La La Land',
    year: 2016,
    runtime: 128,
    rating: 7.9,
    genreIds: [GENRE.comedy, GENRE.drama, GENRE.romance, GENRE.music],
    tagline: 'The same tune, in a different key.',
    overview:
      "An actress between auditions and a pianist between principles keep meeting in Los Angeles. Each believes in the other's dream enough to put their own romance at risk.",
    cast: {
      'Ryan Gosling': 'Sebastian',
      'Emma Stone': 'Mia',
      'John Legend': 'Keith',
      'Rosemarie DeWitt': 'Laura',
      'J. K. Simmons': 'Bill',
    },
  },
  {
    tmdbId: -22,
    slug: 'before-sunrise',
    title: 'Before Sunrise',
    year: 1995,
    runtime: 101,
    rating: 8,
    genreIds: [GENRE.drama, GENRE.romance],
    tagline: 'Get off the train. Keep talking.',
    overview:
      'Two strangers leave a train in Vienna with no money for a room and one night to spend. They walk, and talk, and try not to look at the clock.',
    cast: {
      'Ethan Hawke': 'Jesse',
      'Julie Delpy': 'Céline',
    },
  },
  {
    tmdbId: -23,
    slug: 'mood-for-love',
    title: 'In the Mood for Love',
    year: 2000,
    runtime: 98,
    rating: 8.1,
    genreIds: [GENRE.drama, GENRE.romance],
    tagline: 'A narrow stair, and never quite touching.',
    overview:
      'In Hong Kong in 1962, two neighbours work out that their spouses are having an affair. They meet to imagine how it began, and promise not to do the same.',
    cast: {
      'Maggie Cheung': 'Mrs Chan',
      'Tony Leung Chiu-wai': 'Chow Mo-wan',
      'Rebecca Pan': 'Mrs Suen',
    },
  },
  {
    tmdbId: -24,
    slug: 'titanic',
    title: 'Titanic',
    year: 1997,
    runtime: 194,
    rating: 7.9,
    genreIds: [GENRE.drama, GENRE.romance],
    tagline: 'Four days that lasted all her life.',
    overview:
      'A girl engaged to a fortune and a boy who won his ticket at cards meet on the largest ship afloat, on its first crossing of the Atlantic.',
    cast: {
      'Leonardo DiCaprio': 'Jack Dawson',
      'Kate Winslet': 'Rose DeWitt Bukater',
      'Billy Zane': 'Cal Hockley',
      'Kathy Bates': 'Molly Brown',
      'Gloria Stuart': 'Old Rose',
    },
  },
];
