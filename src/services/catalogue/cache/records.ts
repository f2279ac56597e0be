import { z } from 'zod';
import type { MovieDetail, MovieSummary } from '@/types/film';

const summary = z.object({
  mediaType: z.enum(['movie', 'tv']),
  tmdbId: z.number(),
  title: z.string(),
  year: z.number().nullable().default(null),
  posterPath: z.string().nullable().default(null),
  backdropPath: z.string().nullable().default(null),
  rating: z.number().default(0),
  genreIds: z.array(z.number()).default([]),
  overview: z.string().default(''),
  tagline: z.string().default(''),
});

/** What a detail adds to the summary. */
const extras = z.object({
  runtime: z.number().nullable(),
  genres: z.array(z.object({ id: z.number(), name: z.string() })),
  cast: z.array(z.object({ name: z.string(), character: z.string() })),
  backdropPaths: z.array(z.string()),
  posterPaths: z.array(z.string()),
  trailerUrl: z.string().nullable(),
  spareTrailerUrls: z.array(z.string()),
  trailerExternalUrl: z.string().nullable(),
  reviews: z.array(
    z.object({
      id: z.string(),
      tmdbId: z.number(),
      author: z.string(),
      rating: z.number().nullable(),
      content: z.string(),
      createdAt: z.string(),
    }),
  ),
  moreReviews: z.object({ language: z.string(), page: z.number() }).nullable(),
  fetchedAt: z.string(),
});

const isBlank = (value: unknown) =>
  Array.isArray(value) ? value.length === 0 : !value;

/** Blanks are left out, so that patching a stored summary with this one erases nothing. */
export const packSummary = (film: MovieSummary) =>
  Object.fromEntries(
    Object.entries(summary.parse(film)).filter(([, value]) => !isBlank(value)),
  );

export const packExtras = (detail: MovieDetail) => extras.parse(detail);

export const unpackSummary = (json: string): MovieSummary =>
  summary.parse(JSON.parse(json));

export const unpackDetail = (
  summaryJson: string,
  extrasJson: string,
): MovieDetail => ({
  ...unpackSummary(summaryJson),
  ...extras.parse(JSON.parse(extrasJson)),
});
