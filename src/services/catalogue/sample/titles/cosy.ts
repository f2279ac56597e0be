import { GENRE } from '@/constants/genres';
import type { SampleTitle } from '../types';

export const cosy: SampleTitle[] = [
  {
    tmdbId: -1,
    slug: 'spirited-away',
    title: 'Spirited Away',
    year: 2001,
    runtime: 125,
    rating: 8.5,
    genreIds: [GENRE.animation, GENRE.family, GENRE.fantasy],
    tagline: 'Hold on to your name.',
    overview:
      'A sulky ten-year-old strays into a bathhouse for spirits, where her parents are turned into pigs. To win them back she must take a job, keep her nerve and remember who she is.',
    cast: {
      'Rumi Hiiragi': 'Chihiro (voice)',
      'Miyu Irino': 'Haku (voice)',
      'Mari Natsuki': 'Yubaba / Zeniba (voice)',
      'Bunta Sugawara': 'Kamaji (voice)',
      'Yumi Tamai': 'Lin (voice)',
    },
  },
  {
    tmdbId: -2,
    slug: 'totoro',
    title: 'My Neighbor Totoro',
    year: 1988,
    runtime: 86,
    rating: 8.1,
    genreIds: [GENRE.fantasy, GENRE.animation, GENRE.family],
    tagline: 'Something large is also waiting for the bus.',
    overview:
      'Two sisters move to a creaking house in the country while their mother is in hospital, and find that the great tree next door has a tenant.',
    cast: {
      'Noriko Hidaka': 'Satsuki (voice)',
      'Chika Sakamoto': 'Mei (voice)',
      'Shigesato Itoi': 'Tatsuo Kusakabe (voice)',
      'Hitoshi Takagi': 'Totoro (voice)',
    },
  },
  {
    tmdbId: -3,
    slug: 'grand-budapest',
    title: 'The Grand Budapest Hotel',
    year: 2014,
    runtime: 100,
    rating: 8,
    genreIds: [GENRE.comedy, GENRE.drama],
    tagline: 'Good manners, in very bad times.',
    overview:
      'A perfumed concierge inherits a priceless painting and a murder charge on the same day. His lobby boy helps him through both, as Europe darkens around their hotel.',
    cast: {
      'Ralph Fiennes': 'M. Gustave',
      'Tony Revolori': 'Zero Moustafa',
      'Saoirse Ronan': 'Agatha',
      'Adrien Brody': 'Dmitri',
      'Willem Dafoe': 'Jopling',
      'Tilda Swinton': 'Madame D.',
    },
  },
  {
    tmdbId: -4,
    slug: 'ratatouille',
    title: 'Ratatouille',
    year: 2007,
    runtime: 111,
    rating: 7.8,
    genreIds: [GENRE.animation, GENRE.comedy, GENRE.family, GENRE.fantasy],
    tagline: 'Do not ask who made the soup.',
    overview:
      'A country rat with a perfect palate washes up beneath a fading Paris restaurant, and strikes a deal with the one kitchen hand who cannot cook at all.',
    cast: {
      'Patton Oswalt': 'Remy (voice)',
      'Lou Romano': 'Linguini (voice)',
      'Janeane Garofalo': 'Colette (voice)',
      'Ian Holm': 'Skinner (voice)',
      "Peter O'Toole": 'Anton Ego (voice)',
    },
  },
  {
    tmdbId: -5,
    slug: 'finding-nemo',
    title: 'Finding Nemo',
    year: 2003,
    runtime: 100,
    rating: 7.8,
    genreIds: [GENRE.animation, GENRE.family],
    tagline: 'One small fish. Rather a lot of sea.',
    overview:
      'When a diver scoops up his only son, the most anxious fish on the reef sets out across the ocean with a guide who keeps forgetting where they are going.',
    cast: {
      'Albert Brooks': 'Marlin (voice)',
      'Ellen DeGeneres': 'Dory (voice)',
      'Alexander Gould': 'Nemo (voice)',
      'Willem Dafoe': 'Gill (voice)',
    },
  },
  {
    tmdbId: -6,
    slug: 'singin-in-the-rain',
    title: "Singin' in the Rain",
    year: 1952,
    runtime: 103,
    rating: 8.2,
    genreIds: [GENRE.comedy, GENRE.music, GENRE.romance],
    tagline: 'Soaked through and delighted.',
    overview:
      'Sound comes to Hollywood, and a silent idol discovers that his leading lady has a voice like a hinge. A chorus girl could save the picture, if nobody finds out.',
    cast: {
      'Gene Kelly': 'Don Lockwood',
      'Debbie Reynolds': 'Kathy Selden',
      "Donald O'Connor": 'Cosmo Brown',
      'Jean Hagen': 'Lina Lamont',
    },
  },
];
