import { BRITISH, GERMAN, tmdbAnswering } from '@test/tmdb';
import type { FilmList } from '@/types/film';

const row = (id: number, change = {}) => ({
  id,
  title: `Film ${id}`,
  release_date: '1999-03-30',
  poster_path: '/abc.jpg',
  vote_average: 8.2,
  genre_ids: [27],
  ...change,
});
const answer = (results: unknown[], total_pages = 1) => ({
  results,
  total_pages,
});

async function idsIn(list: FilmList, rows: unknown[]) {
  const page = await tmdbAnswering(answer(rows)).tmdb.list(list, 1, BRITISH);
  return page.films.map(film => film.tmdbId);
}

async function questionFor(list: FilmList, locale = GERMAN) {
  const { tmdb, sent } = tmdbAnswering(answer([]));
  await tmdb.list(list, 2, locale);
  return { path: sent[0]?.url, ...sent[0]?.params };
}

afterEach(() => jest.useRealTimers());

it('reads a row into a summary, with nothing invented for what is missing', async () => {
  const { tmdb } = tmdbAnswering(
    answer([row(603), { id: 2, title: 'Bare', release_date: '' }]),
  );
  const { films } = await tmdb.list('popular', 1, BRITISH);
  expect(films).toMatchObject([
    { mediaType: 'movie', tmdbId: 603, year: 1999, posterPath: '/abc.jpg' },
    { year: null, posterPath: null, rating: 0, genreIds: [], overview: '' },
  ]);
});

it('loses only the malformed rows', async () => {
  const rows = [null, row(1), { id: 'x' }, row(2, { title: ' ' }), row(3)];
  expect(await idsIn('popular', rows)).toEqual([1, 3]);
});

it('takes no picture path that could lead to another address', async () => {
  const { tmdb } = tmdbAnswering(
    answer([row(1, { poster_path: '/../a.jpg?b' })]),
  );
  const { films } = await tmdb.list('popular', 1, BRITISH);
  expect(films[0]?.posterPath).toBeNull();
});

it('drops adult and softcore rows', async () => {
  const rows = [row(1, { adult: true }), row(2, { softcore: true }), row(3)];
  expect(await idsIn('trending', rows)).toEqual([3]);
});

it.each([
  [1, 2, 2],
  [2, 2, null],
  [3, 2, null],
  [1, 0, null],
  [499, 57004, 500],
  [500, 57004, null],
])('after page %i of %i comes %p', async (page, total, next) => {
  const { tmdb } = tmdbAnswering(answer([], total));
  expect((await tmdb.list('popular', page, BRITISH)).nextPage).toBe(next);
});

it('sends a region with every named list but trending', async () => {
  const common = { page: 2, language: 'de-DE' };
  expect(await questionFor('trending')).toEqual({
    path: '/trending/movie/week',
    ...common,
  });
  expect(await questionFor('nowPlaying')).toEqual({
    path: '/movie/now_playing',
    region: 'DE',
    ...common,
  });
  expect(await questionFor('popular')).toEqual({
    path: '/movie/popular',
    region: 'DE',
    ...common,
  });
});

it.each([
  ['zh-Hans-CN', 'zh-CN'],
  ['es-419', 'es'],
  ['en-GB-u-mu-celsius', 'en-GB'],
])("sends a phone's %s as %s", async (language, sent) => {
  const question = await questionFor('popular', { language, region: 'US' });
  expect(question.language).toBe(sent);
});

it('counts as upcoming only what opens after today', async () => {
  jest.useFakeTimers({ now: new Date(2030, 11, 31, 23, 30) });
  expect(await questionFor('upcoming')).toMatchObject({
    path: '/discover/movie',
    region: 'DE',
    'release_date.gte': '2031-01-01',
  });
  const rows = ['2016-01-01', '2030-12-31', '2031-01-01'].map((date, index) =>
    row(index + 1, { release_date: date }),
  );
  expect(await idsIn('upcoming', rows)).toEqual([3]);
});

describe("a mood's list", () => {
  const rule = { genreIds: [27, 53], excludedGenreIds: [35, 28] };

  it('asks for any of its genres, by popularity, with a floor on votes', async () => {
    expect(await questionFor(rule)).toMatchObject({
      path: '/discover/movie',
      with_genres: '27|53',
      without_genres: '35,28',
      sort_by: 'popularity.desc',
      include_adult: false,
      'vote_count.gte': 300,
    });
  });

  it('holds the answer to the same rule', async () => {
    const rows = [[27], [27, 35], [18], [53]].map((genre_ids, index) =>
      row(index + 1, { genre_ids }),
    );
    expect(await idsIn(rule, rows)).toEqual([1, 4]);
  });
});

describe('search', () => {
  it('keeps a film and a series that share an id, and no person or collection', async () => {
    const { tmdb } = tmdbAnswering(
      answer([
        row(605, { media_type: 'movie' }),
        { id: 605, media_type: 'tv', name: 'Show', first_air_date: '1996-09' },
        { id: 7, media_type: 'person', name: 'Somebody' },
        row(8, { media_type: 'collection' }),
      ]),
    );
    expect((await tmdb.search('any', 1, BRITISH)).films).toMatchObject([
      { mediaType: 'movie', tmdbId: 605, title: 'Film 605' },
      { mediaType: 'tv', tmdbId: 605, title: 'Show', year: 1996 },
    ]);
  });

  it('never sends an empty query', async () => {
    const { tmdb, sent } = tmdbAnswering(answer([row(1)]));
    expect((await tmdb.search(' ', 1, BRITISH)).films).toEqual([]);
    expect(sent).toEqual([]);
  });
});
