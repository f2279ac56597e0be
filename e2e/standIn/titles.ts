/** Every title follows from its id, so a list of any length costs nothing to hold. */
export interface Title {
  id: number;
  mediaType: 'movie' | 'tv';
  name: string;
  genreIds: number[];
}

const words = (text: string) => text.split(' ');
const ADJECTIVES = words(
  'Silent Pale Last Hollow Golden Distant Broken Royal Winter Crimson Secret Electric Quiet Burning Northern Paper Velvet Wild Final Little Glass Midnight Salt',
);
const NOUNS = words(
  'Harbour Tram Orchard Lantern Signal Garden Station Waltz Island Letter Orbit Carnival Mirror Bridge Summer Voyage Palace River Shadow Engine Meadow Storm Tower',
);
const PLACES = words(
  'Alder Brill Corve Dunmore Elm Farrow Gale Hythe Iona Jura Kelso Lorne Moray Nairn Oban Perth Quill Rye Skye Tain Ulva Vale Wick',
);
const GENRE_SETS = [
  [35, 10751],
  [28, 53],
  [18],
  [10749, 18],
  [27, 9648],
  [14, 12],
];

export const GENRE_NAMES: Record<number, string> = {
  12: 'Adventure',
  14: 'Fantasy',
  16: 'Animation',
  18: 'Drama',
  27: 'Horror',
  28: 'Action',
  35: 'Comedy',
  53: 'Thriller',
  80: 'Crime',
  878: 'Science Fiction',
  9648: 'Mystery',
  10749: 'Romance',
  10751: 'Family',
};

const special = (id: number, name: string, genreIds = [18]): Title => ({
  id,
  mediaType: 'movie',
  name,
  genreIds,
});

/** The awkward titles. Search finds each by its name. */
export const SPECIAL = {
  film605: special(605, 'Namesake the Film', [878]),
  series605: { ...special(605, 'Namesake the Series', [35]), mediaType: 'tv' },
  noTrailer: special(701, 'Untrailed'),
  /** Its best trailer may not be embedded, but its second may. */
  secondTrailer: special(702, 'Second Chance'),
  unembeddable: special(703, 'Walled In'),
  vimeoOnly: special(704, 'Elsewhere'),
  /** No date, runtime, rating, pictures, cast or reviews. */
  sparse: special(705, 'Sparse'),
} satisfies Record<string, Title>;

/** The ids of a genre's own list start at its id times this. */
export const GENRE_BLOCK = 100_000;

const pick = <T>(choices: T[], index: number) =>
  choices[Math.floor(index) % choices.length] as T;

/** No name comes twice in any 12,167 ids in a row. */
export function generatedTitle(id: number): Title {
  const [round, era] = [Math.floor(id / 23), Math.floor(id / 23 ** 2)];
  const ownGenre = Math.floor(id / GENRE_BLOCK);
  return {
    id,
    mediaType: 'movie',
    name: `${pick(ADJECTIVES, id)} ${pick(NOUNS, id * 7 + round)} of ${pick(PLACES, id * 5 + era)}`,
    genreIds: ownGenre ? [ownGenre] : pick(GENRE_SETS, id),
  };
}

const FIRST_IDS = {
  trending: 1_000,
  nowPlaying: 20_000,
  popular: 40_000,
  upcoming: 60_000,
};

/** The title at a place in a list, counted from 0. */
export const titleAt = (list: keyof typeof FIRST_IDS, place: number) =>
  generatedTitle(FIRST_IDS[list] + place);

export function findTitle(mediaType: string, id: number) {
  const known = Object.values<Title>(SPECIAL).find(
    title => title.id === id && title.mediaType === mediaType,
  );
  const isGenerated = mediaType === 'movie' && id >= FIRST_IDS.trending;
  return known ?? (isGenerated ? generatedTitle(id) : undefined);
}
