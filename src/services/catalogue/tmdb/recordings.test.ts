import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BRITISH, tmdbAnswering } from '@test/tmdb';

// TMDB's terms keep its real answers out of this repository. To check the client against some,
// save each body as a JSON file and name their folder in TMDB_RECORDINGS.

interface Raw {
  id: number;
  media_type?: string;
  title?: string;
  name?: string;
  release_date?: string;
  first_air_date?: string;
  poster_path?: string | null;
  backdrop_path?: string | null;
  vote_average?: number;
  runtime?: number;
  overview?: string;
  content?: string;
  key?: string;
  type?: string;
  results?: Raw[];
  videos?: Raw;
  reviews?: Raw;
  credits?: { cast: Raw[] };
  aggregate_credits?: { cast: Raw[] };
  backdrops?: { file_path: string }[];
  images?: Raw;
}

const FILM = { mediaType: 'movie', tmdbId: 1 } as const;
const folder = process.env.TMDB_RECORDINGS;

const summaryOf = (raw: Raw) => ({
  mediaType: raw.title ? 'movie' : 'tv',
  tmdbId: raw.id,
  title: (raw.title ?? raw.name)?.trim(),
  year: Number((raw.release_date ?? raw.first_air_date)?.slice(0, 4)) || null,
  posterPath: raw.poster_path ?? null,
  backdropPath: raw.backdrop_path ?? null,
  rating: raw.vote_average ?? 0,
  overview: raw.overview?.trim() ?? '',
});

const reviewsOf = (raw?: Raw) =>
  (raw?.results ?? []).map(({ id, content }) => ({
    id,
    content: content?.trim(),
  }));

async function checkList(raw: Raw) {
  const titles = (raw.results ?? []).filter(row =>
    ['movie', 'tv'].includes(row.media_type ?? 'movie'),
  );
  const { films } = await tmdbAnswering(raw).tmdb.search('any', 1, BRITISH);
  expect(films).toMatchObject(titles.map(summaryOf));
}

async function checkReviews(raw: Raw) {
  const cursor = { language: 'en-US', page: 1 };
  const { tmdb } = tmdbAnswering(raw);
  const { reviews } = await tmdb.reviews(FILM, cursor, BRITISH);
  expect(reviews).toMatchObject(reviewsOf(raw));
  expect(reviews.every(review => review.author)).toBe(true);
}

async function checkDetail(raw: Raw) {
  const mediaType = raw.title ? 'movie' : 'tv';
  const { tmdb } = tmdbAnswering(raw);
  const detail = await tmdb.detail({ mediaType, tmdbId: raw.id }, BRITISH);

  const cast = (raw.aggregate_credits ?? raw.credits)?.cast ?? [];
  expect(detail).toMatchObject({
    ...summaryOf(raw),
    runtime: raw.runtime || null,
    cast: cast.slice(0, 10).map(({ name }) => ({ name })),
    reviews: reviewsOf(raw.reviews),
  });
  expect(detail.backdropPaths).toEqual(
    expect.arrayContaining(
      (raw.images?.backdrops ?? []).map(picture => picture.file_path),
    ),
  );
  const chosen = raw.videos?.results?.find(({ key }) =>
    detail.trailerUrl?.endsWith(`/${key}`),
  );
  expect(chosen?.type).toBe(raw.videos && 'Trailer');
}

/** Tells an answer by its shape. Configuration and errors have no check. */
function checkFor(raw: Raw) {
  const first = raw.results?.[0];
  const host = { id: 1, title: 'Host' };
  if (first?.content) return () => checkReviews(raw);
  if (first?.key) return () => checkDetail({ ...host, videos: raw });
  if (raw.backdrops) return () => checkDetail({ ...host, images: raw });
  if (raw.results) return () => checkList(raw);
  if (raw.title ?? raw.name) return () => checkDetail(raw);
}

if (folder) {
  for (const name of readdirSync(folder).filter(n => n.endsWith('.json'))) {
    const check = checkFor(
      JSON.parse(readFileSync(join(folder, name), 'utf8')),
    );
    if (check) it(`reads ${name}`, check);
  }
} else {
  it.skip('reads the answers in TMDB_RECORDINGS', () => {});
}
