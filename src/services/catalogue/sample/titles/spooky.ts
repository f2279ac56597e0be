import { GENRE } from '@/constants/genres';
import type { SampleTitle } from '../types';

export const spooky: SampleTitle[] = [
  {
    tmdbId: -25,
    slug: 'alien',
    title: 'Alien',
    year: 1979,
    runtime: 117,
    rating: 8.2,
    genreIds: [GENRE.horror, GENRE.scienceFiction],
    tagline: 'They should have let it ring.',
    overview:
      'The crew of a deep-space freighter are woken to answer a signal from a dead world. They break quarantine for one of their own, and take off with a passenger.',
    cast: {
      'Sigourney Weaver': 'Ripley',
      'Tom Skerritt': 'Dallas',
      'John Hurt': 'Kane',
      'Ian Holm': 'Ash',
      'Yaphet Kotto': 'Parker',
      'Veronica Cartwright': 'Lambert',
    },
  },
  {
    tmdbId: -26,
    slug: 'shining',
    title: 'The Shining',
    year: 1980,
    runtime: 144,
    rating: 8.2,
    genreIds: [GENRE.horror, GENRE.thriller],
    tagline: 'Closed for the winter. Fully occupied.',
    overview:
      'A writer takes his wife and son to look after a snowbound hotel. The boy can see what happened there, and the hotel can see what his father might do.',
    cast: {
      'Jack Nicholson': 'Jack Torrance',
      'Shelley Duvall': 'Wendy Torrance',
      'Danny Lloyd': 'Danny',
      'Scatman Crothers': 'Dick Hallorann',
    },
  },
  {
    tmdbId: -27,
    slug: 'jaws',
    title: 'Jaws',
    year: 1975,
    runtime: 124,
    rating: 7.7,
    genreIds: [GENRE.horror, GENRE.thriller, GENRE.adventure],
    tagline: 'The beaches are staying open.',
    overview:
      'Something is taking swimmers from an island that lives on its summer trade. A police chief who hates the water goes out after it with a scientist and an old sailor.',
    cast: {
      'Roy Scheider': 'Martin Brody',
      'Robert Shaw': 'Quint',
      'Richard Dreyfuss': 'Matt Hooper',
      'Lorraine Gary': 'Ellen Brody',
    },
  },
  {
    tmdbId: -28,
    slug: 'psycho',
    title: 'Psycho',
    year: 1960,
    runtime: 109,
    rating: 8.4,
    genreIds: [GENRE.horror, GENRE.mystery, GENRE.thriller],
    tagline: 'Plenty of rooms. Hot water in all.',
    overview:
      "A secretary on the run with her employer's cash pulls off the highway in the rain. The young man who keeps the motel is kind, lonely and devoted to his mother.",
    cast: {
      'Anthony Perkins': 'Norman Bates',
      'Janet Leigh': 'Marion Crane',
      'Vera Miles': 'Lila Crane',
      'John Gavin': 'Sam Loomis',
      'Martin Balsam': 'Milton Arbogast',
    },
  },
  {
    tmdbId: -29,
    slug: 'get-out',
    title: 'Get Out',
    year: 2017,
    runtime: 104,
    rating: 7.6,
    genreIds: [GENRE.mystery, GENRE.thriller, GENRE.horror],
    tagline: 'Her family could not be more welcoming.',
    overview:
      "A young Black photographer spends a weekend with his white girlfriend's parents. Everyone admires him, a little too closely, and the staff will not stop smiling.",
    cast: {
      'Daniel Kaluuya': 'Chris Washington',
      'Allison Williams': 'Rose Armitage',
      'Catherine Keener': 'Missy Armitage',
      'Bradley Whitford': 'Dean Armitage',
      'Lil Rel Howery': 'Rod Williams',
    },
  },
  {
    tmdbId: -30,
    slug: 'birds',
    title: 'The Birds',
    year: 1963,
    runtime: 119,
    rating: 7.5,
    genreIds: [GENRE.horror, GENRE.thriller],
    tagline: 'There were only three a minute ago.',
    overview:
      'A socialite follows a lawyer to his seaside town with a pair of lovebirds for a joke. Then a gull strikes her, and the wires begin to fill.',
    cast: {
      'Tippi Hedren': 'Melanie Daniels',
      'Rod Taylor': 'Mitch Brenner',
      'Jessica Tandy': 'Lydia Brenner',
      'Suzanne Pleshette': 'Annie Hayworth',
    },
  },
];
