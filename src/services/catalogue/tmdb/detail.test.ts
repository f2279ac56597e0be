import range from 'lodash/range';
import { BRITISH, GERMAN, tmdbAnswering, tmdbReplying } from '@test/tmdb';

const FILM = { mediaType: 'movie', tmdbId: 605 } as const;
const SERIES = { mediaType: 'tv', tmdbId: 605 } as const;

const reviews = (ids: string[], total_pages = 1) => ({
  results: ids.map(id => ({ id, author: 'Someone', content: 'Good.' })),
  total_pages,
});
const film = (change = {}) => ({
  id: 605,
  title: 'A Film',
  overview: 'Handlung',
  tagline: 'Spruch',
  reviews: reviews(['own']),
  ...change,
});
const detailOf = (change: object) =>
  tmdbAnswering(film(change)).tmdb.detail(FILM, BRITISH);

it('asks once, for English and textless media as well as its own', async () => {
  const { tmdb, sent } = tmdbAnswering(film());
  await tmdb.detail(FILM, GERMAN);
  expect(sent).toMatchObject([
    {
      url: '/movie/605',
      params: {
        language: 'de-DE',
        append_to_response: 'credits,videos,reviews,images',
        include_image_language: 'de,en,null',
        include_video_language: 'de,en,null',
      },
    },
  ]);
});

it('gives null or nothing for blank values and missing blocks', async () => {
  expect(
    await detailOf({ runtime: 0, release_date: '', reviews: undefined }),
  ).toMatchObject({
    runtime: null,
    year: null,
    genres: [],
    cast: [],
    reviews: [],
    moreReviews: null,
    backdropPaths: [],
    trailerUrl: null,
    trailerExternalUrl: null,
  });
});

it("takes the first ten of a series' cast from all its seasons", async () => {
  const cast = range(12).map(n => ({
    name: `Actor ${n}`,
    roles: [{ character: `Part ${n}` }],
  }));
  const { tmdb, sent } = tmdbAnswering({
    id: 605,
    name: 'A Series',
    aggregate_credits: { cast },
  });
  const detail = await tmdb.detail(SERIES, BRITISH);

  expect(sent[0]?.url).toBe('/tv/605');
  expect(sent[0]?.params.append_to_response).toContain('aggregate_credits');
  expect(detail.mediaType).toBe('tv');
  expect(detail.cast).toHaveLength(10);
  expect(detail.cast[0]).toEqual({ name: 'Actor 0', character: 'Part 0' });
});

it('offers its own picture first, then those with no lettering', async () => {
  const backdrops = [
    { file_path: '/lettered.jpg', iso_639_1: 'en' },
    { file_path: '/xx.jpg', iso_639_1: 'xx' },
    { file_path: '/own.jpg', iso_639_1: null },
    { file_path: '/null.jpg', iso_639_1: null },
  ];
  const detail = await detailOf({
    backdrop_path: '/own.jpg',
    images: { backdrops },
  });
  expect(detail.backdropPaths).toEqual([
    '/own.jpg',
    '/xx.jpg',
    '/null.jpg',
    '/lettered.jpg',
  ]);
});

it('reads reviews with a rating, without one, and in the old shape', async () => {
  const results = [
    { author_details: { username: 'handle', rating: 7 } },
    { author_details: { username: '', rating: null } },
    {},
  ].map((shape, id) => ({
    id: `${id}`,
    author: 'Name',
    content: 'A',
    ...shape,
  }));
  const detail = await detailOf({ reviews: { results, total_pages: 1 } });
  expect(detail.reviews).toMatchObject([
    { author: 'handle', rating: 7 },
    { author: 'Name', rating: null },
    { author: 'Name', rating: null },
  ]);
});

describe('in another language', () => {
  const bilingual = (own: object) =>
    tmdbReplying(({ params }) => ({
      body: film(
        params.language === 'de-DE'
          ? own
          : {
              overview: 'Plot',
              tagline: 'Line',
              reviews: reviews(['own', 'english'], 2),
            },
      ),
    })).tmdb;

  it('fills only what is untranslated from English', async () => {
    expect(
      await bilingual({ overview: '' }).detail(FILM, GERMAN),
    ).toMatchObject({
      overview: 'Plot',
      tagline: 'Spruch',
      reviews: [{ id: 'own' }, { id: 'english' }],
      moreReviews: { language: 'en-US', page: 2 },
    });
  });

  it('fails when the English half does, so that "no reviews" is never cached by mistake', async () => {
    const { tmdb } = tmdbReplying(({ params }) => ({
      status: params.language === 'de-DE' ? 200 : 503,
      body: film({ reviews: reviews([], 0) }),
    }));
    await expect(tmdb.detail(FILM, GERMAN)).rejects.toMatchObject({
      kind: 'server',
    });
  });

  it('pages through its own reviews, then the English ones', async () => {
    const { tmdb, sent } = tmdbAnswering(reviews(['any'], 2));
    let cursor: { language: string; page: number } | null = {
      language: 'de-DE',
      page: 2,
    };
    while (cursor) {
      cursor = (await tmdb.reviews(FILM, cursor, GERMAN)).moreReviews;
    }
    expect(sent.map(({ params }) => params)).toEqual([
      { language: 'de-DE', page: 2 },
      { language: 'en-US', page: 1 },
      { language: 'en-US', page: 2 },
    ]);
  });
});

describe('the trailer', () => {
  const video = (key: string, change = {}) => ({
    key,
    site: 'YouTube',
    type: 'Trailer',
    official: true,
    iso_639_1: 'en',
    ...change,
  });
  const chosenFrom = (...results: object[]) =>
    tmdbAnswering(film({ videos: { results } })).tmdb.detail(FILM, GERMAN);
  const embed = (key: string) =>
    `https://www.youtube-nocookie.com/embed/${key}`;

  it("is official first, in the user's language, then English", async () => {
    expect(
      await chosenFrom(
        video('clip', { type: 'Clip', iso_639_1: 'de' }),
        video('teaser', { type: 'Teaser', iso_639_1: 'de' }),
        video('fan', { official: false, iso_639_1: 'de' }),
        video('english'),
        video('german', { iso_639_1: 'de' }),
      ),
    ).toMatchObject({
      trailerUrl: embed('german'),
      spareTrailerUrls: [embed('english'), embed('fan')],
      trailerExternalUrl: 'https://www.youtube.com/watch?v=german',
    });
  });

  it('may be one that does not say whether it is official', async () => {
    const { trailerUrl } = await chosenFrom(
      video('only', { official: undefined }),
    );
    expect(trailerUrl).toBe(embed('only'));
  });

  it('opens outside the app when it is on Vimeo', async () => {
    expect(await chosenFrom(video('123', { site: 'Vimeo' }))).toMatchObject({
      trailerUrl: null,
      trailerExternalUrl: 'https://vimeo.com/123',
    });
  });

  it('is never a clip, nor a key with markup in it', async () => {
    expect(
      await chosenFrom(video('clip', { type: 'Clip' }), video('"><b>')),
    ).toMatchObject({ trailerUrl: null, trailerExternalUrl: null });
  });
});
