import { z } from 'zod';

const text = z.string().trim().catch('');
const count = z.number().nonnegative().catch(0);
const flag = z.boolean().catch(false);
const picturePath = z.string().regex(/^\/[\w-]+\.\w+$/);

/** One malformed row costs that row, not the list. */
const rowsOf = <Row extends z.ZodTypeAny>(row: Row) =>
  z
    .array(z.unknown())
    .transform((rows): z.output<Row>[] =>
      rows.flatMap(each => row.safeParse(each).data ?? []),
    );

/** An appended block may be missing altogether. */
const blockOf = <Row extends z.ZodTypeAny>(row: Row) => rowsOf(row).catch([]);

const titleFields = z.object({
  id: z.number().int().positive(),
  title: text,
  name: text,
  release_date: text,
  first_air_date: text,
  poster_path: picturePath.nullable().catch(null),
  backdrop_path: picturePath.nullable().catch(null),
  vote_average: z.number().min(0).max(10).catch(0),
  overview: text,
});
export type TitleFields = z.output<typeof titleFields>;

const isNamed = (row: TitleFields) => Boolean(row.title || row.name);

const listRow = titleFields
  .extend({
    // Film lists leave it out. People and collections fail here.
    media_type: z.enum(['movie', 'tv']).default('movie'),
    genre_ids: blockOf(z.number()),
    adult: flag,
    softcore: flag,
  })
  .refine(isNamed);
export type ListRow = z.output<typeof listRow>;

export const listAnswer = z.object({
  results: rowsOf(listRow),
  total_pages: count,
});
export type ListAnswer = z.output<typeof listAnswer>;

export const reviewsAnswer = z.object({
  results: rowsOf(
    z.object({
      id: z.string(),
      author: text,
      author_details: z
        .object({ username: text, rating: z.number().nullable().catch(null) })
        .catch({ username: '', rating: null }),
      content: z.string().trim().min(1),
      created_at: text,
    }),
  ),
  total_pages: count,
});
export type ReviewsAnswer = z.output<typeof reviewsAnswer>;

const video = z.object({
  // A key ends up in an address and in the player's page.
  key: z.string().regex(/^[\w-]+$/),
  site: z.enum(['YouTube', 'Vimeo']),
  type: z.enum(['Trailer', 'Teaser']),
  official: flag,
  iso_639_1: text,
  published_at: text,
});
export type Video = z.output<typeof video>;

const picture = z.object({ file_path: picturePath, iso_639_1: text });
export type TaggedPicture = z.output<typeof picture>;

const credits = z
  .object({
    cast: blockOf(
      z.object({
        name: z.string().trim().min(1),
        character: text,
        roles: blockOf(z.object({ character: text })),
      }),
    ),
  })
  .optional()
  .catch(undefined);

export const detailAnswer = titleFields
  .extend({
    tagline: text,
    runtime: count,
    genres: blockOf(z.object({ id: z.number(), name: z.string().min(1) })),
    credits,
    aggregate_credits: credits,
    videos: z.object({ results: blockOf(video) }).catch({ results: [] }),
    reviews: reviewsAnswer.catch({ results: [], total_pages: 0 }),
    images: z
      .object({ backdrops: blockOf(picture), posters: blockOf(picture) })
      .catch({ backdrops: [], posters: [] }),
  })
  .refine(isNamed);
export type DetailAnswer = z.output<typeof detailAnswer>;
