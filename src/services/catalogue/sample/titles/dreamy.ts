import { GENRE } from '@/constants/genres';
import type { SampleTitle } from '../types';

export const dreamy: SampleTitle[] = [
  {
    tmdbId: -31,
    slug: 'dune',
    title: 'Dune',
    year: 2021,
    runtime: 155,
    rating: 7.8,
    genreIds: [GENRE.scienceFiction, GENRE.adventure],
    tagline: 'Tread softly. The sand is listening.',
    overview:
      "A duke's heir follows his family to the desert planet that he has been seeing in his sleep. It holds the most precious thing in the empire, and it is a trap.",
    cast: {
      'Timothée Chalamet': 'Paul Atreides',
      'Rebecca Ferguson': 'Lady Jessica',
      'Oscar Isaac': 'Duke Leto Atreides',
      Zendaya: 'Chani',
      'Jason Momoa': 'Duncan Idaho',
    },
  },
  {
    tmdbId: -32,
    slug: 'wall-e',
    title: 'WALL·E',
    year: 2008,
    runtime: 98,
    rating: 8.1,
    genreIds: [GENRE.animation, GENRE.family, GENRE.scienceFiction],
    tagline: 'Still tidying up. Still hoping.',
    overview:
      'The last working robot on an abandoned Earth stacks rubbish and collects oddments, until he finds a seedling and someone arrives to look for it.',
    cast: {
      'Ben Burtt': 'WALL·E (voice)',
      'Elissa Knight': 'EVE (voice)',
      'Jeff Garlin': 'Captain (voice)',
      'Fred Willard': 'Shelby Forthright',
    },
  },
  {
    tmdbId: -33,
    slug: 'space-odyssey',
    title: '2001: A Space Odyssey',
    year: 1968,
    runtime: 149,
    rating: 8.1,
    genreIds: [GENRE.scienceFiction, GENRE.mystery, GENRE.adventure],
    tagline: 'Someone left a door on the Moon.',
    overview:
      'A black slab dug up on the Moon sends one signal towards Jupiter. Five men follow it, in the care of a computer that has never made a mistake.',
    cast: {
      'Keir Dullea': 'Dave Bowman',
      'Gary Lockwood': 'Frank Poole',
      'William Sylvester': 'Heywood Floyd',
      'Douglas Rain': 'HAL 9000 (voice)',
    },
  },
  {
    tmdbId: -34,
    slug: 'wizard-of-oz',
    title: 'The Wizard of Oz',
    year: 1939,
    runtime: 102,
    rating: 7.6,
    genreIds: [GENRE.adventure, GENRE.fantasy, GENRE.family],
    tagline: 'The long way round to the back yard.',
    overview:
      'A tornado sets a Kansas girl down in a land of witches. She walks to the capital to ask for a way home, with three friends who each think that they lack something.',
    cast: {
      'Judy Garland': 'Dorothy',
      'Ray Bolger': 'The Scarecrow',
      'Jack Haley': 'The Tin Man',
      'Bert Lahr': 'The Cowardly Lion',
      'Margaret Hamilton': 'The Wicked Witch of the West',
    },
  },
  {
    tmdbId: -35,
    slug: 'dawn-treader',
    title: 'The Chronicles of Narnia: The Voyage of the Dawn Treader',
    year: 2010,
    runtime: 113,
    rating: 6.4,
    genreIds: [GENRE.adventure, GENRE.family, GENRE.fantasy],
    tagline: 'Sail east until the map runs out.',
    overview:
      'A painting of a ship floods a Cambridge bedroom and sweeps two children and their odious cousin aboard, on a search for seven lost lords at the edge of the world.',
    cast: {
      'Georgie Henley': 'Lucy Pevensie',
      'Skandar Keynes': 'Edmund Pevensie',
      'Ben Barnes': 'Caspian',
      'Will Poulter': 'Eustace Scrubb',
    },
    trailerKey: 'hrJQDPpIK6I',
  },
  {
    tmdbId: -36,
    slug: 'eternal-sunshine',
    title: 'Eternal Sunshine of the Spotless Mind',
    year: 2004,
    runtime: 108,
    rating: 8.1,
    genreIds: [GENRE.scienceFiction, GENRE.drama, GENRE.romance],
    tagline: 'Wait. Not that one.',
    overview:
      'Learning that his girlfriend has had him wiped from her memory, a man books the same treatment. Halfway through the night he changes his mind, and looks for somewhere to hide her.',
    cast: {
      'Jim Carrey': 'Joel Barish',
      'Kate Winslet': 'Clementine Kruczynski',
      'Kirsten Dunst': 'Mary',
      'Mark Ruffalo': 'Stan',
      'Tom Wilkinson': 'Dr Mierzwiak',
    },
  },
];
