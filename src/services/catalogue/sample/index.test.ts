import { MOODS } from '@/mood/moods';
import { fitsGenres } from '@/mood/fitsGenres';
import type { GenreRule, ListName } from '@/types/film';
import { sampleCatalogue } from '.';
import { TITLES } from './lists';
import { toSummary } from './records';

const LOCALE = { language: 'en-GB', region: 'GB' };
const LIST_NAMES: ListName[] = [
  'trending',
  'nowPlaying',
  'popular',
  'upcoming',
];

const firstPage = async (list: ListName | GenreRule) =>
  (await sampleCatalogue.list(list, 1, LOCALE)).films;

const search = async (query: string) =>
  (await sampleCatalogue.search(query, 1, LOCALE)).films.map(
    film => film.title,
  );

const everyDetail = () =>
  Promise.all(
    TITLES.map(title => sampleCatalogue.detail(toSummary(title), LOCALE)),
  );

describe('the titles', () => {
  it('keep the negative ids and the slugs that notebooks store', () => {
    expect(
      TITLES.map(({ tmdbId, slug }) => `${tmdbId} ${slug}`).join(', '),
    ).toBe(
      [
        '-1 spirited-away, -2 totoro, -3 grand-budapest, -4 ratatouille',
        '-5 finding-nemo, -6 singin-in-the-rain, -7 fury-road, -8 inception',
        '-9 men-in-black, -10 italian-job, -11 seven-samurai, -12 matrix',
        '-13 social-network, -14 moonlight, -15 shawshank, -16 interstellar',
        '-17 arrival, -18 life-of-pi, -19 amelie, -20 casablanca',
        '-21 la-la-land, -22 before-sunrise, -23 mood-for-love, -24 titanic',
        '-25 alien, -26 shining, -27 jaws, -28 psycho',
        '-29 get-out, -30 birds, -31 dune, -32 wall-e',
        '-33 space-odyssey, -34 wizard-of-oz, -35 dawn-treader, -36 eternal-sunshine',
        '-37 lupin, -38 friends, -39 whale-weather, -40 kite-post',
        '-41 ninth-signal',
      ].join(', '),
    );
  });

  it('all have a tagline, an overview and named genres', async () => {
    for (const detail of await everyDetail()) {
      expect(detail.tagline).not.toBe('');
      expect(detail.overview).not.toBe('');
      expect(detail.genres.map(genre => genre.id)).toEqual(detail.genreIds);
    }
  });

  it('include two series', async () => {
    const series = (await everyDetail()).filter(
      title => title.mediaType === 'tv',
    );
    expect(series.map(title => title.title)).toEqual(['Lupin', 'Friends']);
  });

  it.each([
    { mediaType: 'movie', tmdbId: 603 },
    { mediaType: 'tv', tmdbId: -1 },
  ] as const)('do not include $mediaType $tmdbId', async film => {
    await expect(sampleCatalogue.detail(film, LOCALE)).rejects.toMatchObject({
      kind: 'notFound',
    });
  });

  it('play a trailer, offer a search for one, or if invented have none', async () => {
    const details = await everyDetail();
    const playable = details.filter(title => title.trailerUrl);
    const searched = details.filter(title =>
      title.trailerExternalUrl?.includes('search_query'),
    );
    const without = details.filter(title => !title.trailerExternalUrl);
    expect([playable.length, searched.length]).toEqual([5, 33]);
    expect(without).toMatchObject(await firstPage('upcoming'));
  });

  it('give the cover a cast and a review long enough to fold', async () => {
    const [cover] = await firstPage('trending');
    const { cast, reviews } = await sampleCatalogue.detail(cover!, LOCALE);
    expect(cast).not.toHaveLength(0);
    expect(reviews[0]?.content.length).toBeGreaterThan(800);
  });
});

describe('the lists', () => {
  it('each open with a different film', async () => {
    const pages = await Promise.all(LIST_NAMES.map(firstPage));
    expect(new Set(pages.map(([film]) => film?.title)).size).toBe(4);
  });

  it.each([
    ['trending', 24],
    ['popular', 36],
  ] as const)(
    'page %s by 20 to a clean end, with no title twice',
    async (list, total) => {
      const first = await sampleCatalogue.list(list, 1, LOCALE);
      const last = await sampleCatalogue.list(list, 2, LOCALE);
      expect([first.films.length, first.nextPage, last.nextPage]).toEqual([
        20,
        2,
        null,
      ]);
      const ids = [...first.films, ...last.films].map(film => film.tmdbId);
      expect(ids).toHaveLength(total);
      expect(new Set(ids).size).toBe(total);
    },
  );

  it('date three upcoming films ahead, whatever the year', async () => {
    jest.useFakeTimers({ now: new Date(2071, 11, 31) });
    jest.resetModules();
    const later = jest.requireActual<typeof import('.')>('.').sampleCatalogue;
    jest.useRealTimers();
    const { films } = await later.list('upcoming', 1, LOCALE);
    expect(films.map(film => film.year)).toEqual([2072, 2072, 2072]);
  });

  it.each(Object.values(MOODS))(
    'hold five or more released films for $name',
    async mood => {
      const films = await firstPage(mood);
      expect(films.length).toBeGreaterThanOrEqual(5);
      expect(
        films.filter(film => !fitsGenres(film, mood) || film.rating === 0),
      ).toEqual([]);
    },
  );
});

describe('search', () => {
  it('puts titles that start with the query first', async () => {
    const found = await search('al');
    expect(found[0]).toBe('Alien');
    expect(found).toContain('Arrival');
  });

  it.each([
    ['AMELIE', 'Amélie'],
    ['ame\u0301lie', 'Amélie'],
    ['  spirited   away ', 'Spirited Away'],
    ['lalaland', 'La La Land'],
    ['wall-e', 'WALL·E'],
    ['singin’ in the rain', "Singin' in the Rain"],
    ['odyssey 2001', '2001: A Space Odyssey'],
    ['ｊａｗｓ 🦈', 'Jaws'],
    ['lupin', 'Lupin'],
  ])('reads "%s" as %s', async (query, title) => {
    expect(await search(query)).toEqual([title]);
  });

  it.each(['zzqxj', '🍿🍿', '.*', '千と千尋'])(
    'finds nothing for "%s"',
    async query => {
      expect(await search(query)).toEqual([]);
    },
  );
});
