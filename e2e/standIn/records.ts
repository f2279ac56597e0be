import range from 'lodash/range';
import { GENRE_NAMES, SPECIAL, type Title } from './titles';

// A title as TMDB writes it.

const REVIEW_COUNT = 45;
export const PAGE_SIZE = 20;

const LONG_REVIEW = [
  '## A slow burn',
  '_**Patient, strange and worth it**_',
  ...range(1, 7).map(
    part =>
      `Part ${part} takes its <em>time</em> &amp; trusts the viewer, lingering on faces long after another film would have cut away to the next explosion.`,
  ),
  '- The score\r\n- The [lighting](https://example.com/lighting)',
  'And that is the very last word.',
].join('\r\n\r\n');

export function row(title: Title, language: string, date?: string) {
  const { id, mediaType } = title;
  const isSparse = title === SPECIAL.sparse;
  const name = language.startsWith('en')
    ? title.name
    : `${title.name} (${language.slice(0, 2)})`;
  const released = isSparse ? '' : (date ?? `${1970 + (id % 55)}-06-15`);
  return {
    id,
    adult: false,
    ...(mediaType === 'tv'
      ? { name, first_air_date: released }
      : { title: name, release_date: released }),
    poster_path: isSparse ? null : `/${mediaType}${id}poster0.jpg`,
    backdrop_path: isSparse ? null : `/${mediaType}${id}backdrop0.jpg`,
    genre_ids: isSparse ? [] : title.genreIds,
    overview: isSparse
      ? ''
      : `A conductor on her final shift takes the line one stop further than the map allows, and nobody aboard ${title.name} asks her to turn back.`,
    vote_average: isSparse ? 0 : 5.5 + (id % 37) / 10,
    vote_count: isSparse ? 0 : 1200,
  };
}

/** As on TMDB, there are none outside English. */
export function reviews(title: Title, language: string, page: number) {
  const total =
    title !== SPECIAL.sparse && language.startsWith('en') ? REVIEW_COUNT : 0;
  return {
    page,
    total_pages: Math.ceil(total / PAGE_SIZE),
    results: range(1, total + 1)
      .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
      .map(number => ({
        id: `${title.mediaType}${title.id}review${number}`,
        author: `Reader ${number}`,
        author_details: {
          username: `reader${number}`,
          rating: number % 2 ? 8 : null,
        },
        content: number === 1 ? LONG_REVIEW : `Opinion number ${number}.`,
        created_at: '2021-06-23T15:57:21.965Z',
      })),
  };
}

const video = (key: string, change = {}) => ({
  key,
  site: 'YouTube',
  type: 'Trailer',
  official: true,
  iso_639_1: 'en',
  ...change,
});

function videos(title: Title) {
  const clip = video('featurette', { type: 'Featurette' });
  switch (title) {
    case SPECIAL.noTrailer:
    case SPECIAL.sparse:
      return [clip];
    case SPECIAL.secondTrailer:
      return [video('second', { official: false }), video('refused')];
    case SPECIAL.unembeddable:
      return [video('refused')];
    case SPECIAL.vimeoOnly:
      return [video('76979871', { site: 'Vimeo' })];
    default:
      return [clip, video(`${title.mediaType}${title.id}`)];
  }
}

export function detail(title: Title, language: string, appended: string[]) {
  const { genre_ids, ...fields } = row(title, language);
  const isSparse = title === SPECIAL.sparse;
  const some = (count: number) => range(isSparse ? 0 : count);
  const pictures = (kind: string, count: number) =>
    some(count).map(index => ({
      file_path: `/${title.mediaType}${title.id}${kind}${index}.jpg`,
      iso_639_1: null,
    }));
  const cast = (part: (character: string) => object) => ({
    cast: some(14).map(index => ({
      name: `Actor ${index + 1}`,
      ...part(`Passenger ${index + 1}`),
    })),
  });
  const blocks: Record<string, object> = {
    credits: cast(character => ({ character })),
    aggregate_credits: cast(character => ({ roles: [{ character }] })),
    videos: { results: videos(title) },
    reviews: reviews(title, language, 1),
    images: {
      backdrops: pictures('backdrop', 4),
      posters: pictures('poster', 2),
    },
  };
  return {
    ...fields,
    tagline: isSparse ? '' : 'The end of the line is only the start.',
    ...(title.mediaType === 'movie' && { runtime: isSparse ? 0 : 112 }),
    genres: genre_ids.map(id => ({ id, name: GENRE_NAMES[id] })),
    ...Object.fromEntries(appended.map(name => [name, blocks[name]])),
  };
}
