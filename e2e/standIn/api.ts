import range from 'lodash/range';
import { detail, PAGE_SIZE, reviews, row } from './records';
import {
  findTitle,
  generatedTitle,
  GENRE_BLOCK,
  SPECIAL,
  titleAt,
  type Title,
} from './titles';

const LAST_PAGE = 500;

const NAMED_LISTS = {
  '/3/trending/movie/week': 'trending',
  '/3/movie/now_playing': 'nowPlaying',
  '/3/movie/popular': 'popular',
} as const;

const SEARCHABLE: Title[] = [
  ...Object.values(SPECIAL),
  ...range(400).map(place => titleAt('trending', place)),
];

export interface Shelf {
  /** How many titles each list holds. */
  length: number;
  /** How many titles have dropped off the top of each list. */
  shift: number;
}

interface Answer {
  status: number;
  body: object;
}

export const refusal = (status: number): Answer => ({
  status,
  body: { success: false, status_message: `Refused with ${status}.` },
});

/** Every fifth row is a person, as TMDB mixes them in. */
function search(query: string, language: string) {
  return SEARCHABLE.filter(title =>
    title.name.toLowerCase().includes(query.toLowerCase()),
  ).flatMap((title, index) => [
    { ...row(title, language), media_type: title.mediaType },
    ...(index % 4 === 3
      ? [{ id: title.id, name: `Person ${index}`, media_type: 'person' }]
      : []),
  ]);
}

export function answerApi(url: URL, shelf: Shelf): Answer {
  const { pathname: path, searchParams: params } = url;
  const language = params.get('language') ?? 'en-US';
  const page = Number(params.get('page') ?? 1);
  if (!(page >= 1 && page <= LAST_PAGE)) return refusal(400);

  const found = (body: object) => ({ status: 200, body });
  const paged = (total: number, rowAt: (place: number) => unknown) =>
    found({
      page,
      total_pages: Math.ceil(total / PAGE_SIZE),
      results: range((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
        .filter(place => place < total)
        .map(rowAt),
    });
  const listed = (at: (place: number) => Title, date?: string) =>
    paged(shelf.length, place => row(at(place + shelf.shift), language, date));

  if (path in NAMED_LISTS) {
    const list = NAMED_LISTS[path as keyof typeof NAMED_LISTS];
    return listed(place => titleAt(list, place));
  }
  if (path === '/3/discover/movie') {
    const genres = params.get('with_genres')?.split('|').map(Number);
    const from = params.get('release_date.gte') ?? undefined;
    if (!genres) return listed(place => titleAt('upcoming', place), from);
    return listed(place =>
      generatedTitle(
        (genres[place % genres.length] ?? 0) * GENRE_BLOCK + place,
      ),
    );
  }
  if (path === '/3/search/multi') {
    const query = params.get('query');
    if (!query) return refusal(422);
    const rows = search(query, language);
    return paged(rows.length, place => rows[place]);
  }

  const [, , mediaType = '', id, part] = path.split('/');
  const title = findTitle(mediaType, Number(id));
  if (!title) return refusal(404);
  if (part === 'reviews') return found(reviews(title, language, page));
  const appended = params.get('append_to_response')?.split(',') ?? [];
  return found(detail(title, language, appended));
}
