import type {
  FilmList,
  FilmRef,
  GenreRule,
  ListName,
  ReviewCursor,
} from '@/types/film';
import type { Locale } from '../types';
import { baseLanguage, tmdbLanguage } from './language';
import type { Question } from './request';

/** Erotic titles pass `include_adult=false`, but hardly any has this many votes. */
const MOOD_MIN_VOTES = 300;
const CINEMA_RELEASES = '2|3';
/** A film that opened anywhere longer ago than this is a re-release, not an upcoming one. */
const RE_RELEASE_DAYS = 365;

/** The phone's own calendar day, as TMDB writes dates. */
export function dayFromToday(days: number) {
  const now = new Date();
  const day = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + days);
  return new Date(day).toISOString().slice(0, 10);
}

const discover = (params: Question['params']): Question => ({
  path: '/discover/movie',
  params: { sort_by: 'popularity.desc', include_adult: false, ...params },
});

const NAMED_LISTS: Record<ListName, (region: string) => Question> = {
  trending: () => ({ path: '/trending/movie/week', params: {} }),
  nowPlaying: region => ({ path: '/movie/now_playing', params: { region } }),
  popular: region => ({ path: '/movie/popular', params: { region } }),
  // TMDB's own /movie/upcoming is mostly films that are already out.
  upcoming: region =>
    discover({
      region,
      with_release_type: CINEMA_RELEASES,
      'release_date.gte': dayFromToday(1),
      'primary_release_date.gte': dayFromToday(-RE_RELEASE_DAYS),
    }),
};

const moodList = (rule: GenreRule) =>
  discover({
    // A pipe means "any of"; a comma would mean "all of".
    with_genres: rule.genreIds.join('|'),
    without_genres: rule.excludedGenreIds.join(','),
    'vote_count.gte': MOOD_MIN_VOTES,
  });

export function listQuestion(
  list: FilmList,
  page: number,
  { language, region }: Locale,
): Question {
  const { path, params } =
    typeof list === 'string' ? NAMED_LISTS[list](region) : moodList(list);
  return {
    path,
    params: { ...params, page, language: tmdbLanguage(language) },
  };
}

export const searchQuestion = (
  query: string,
  page: number,
  language: string,
): Question => ({
  path: '/search/multi',
  params: {
    query,
    page,
    include_adult: false,
    language: tmdbLanguage(language),
  },
});

export function detailQuestion(film: FilmRef, language: string): Question {
  // A series' `credits` cover only its last season.
  const credits = film.mediaType === 'tv' ? 'aggregate_credits' : 'credits';
  // `language` alone would drop every English trailer and textless picture.
  const media = [...new Set([baseLanguage(language), 'en', 'null'])].join(',');
  return {
    path: `/${film.mediaType}/${film.tmdbId}`,
    params: {
      language: tmdbLanguage(language),
      append_to_response: `${credits},videos,reviews,images`,
      include_image_language: media,
      include_video_language: media,
    },
  };
}

export const textQuestion = (film: FilmRef, language: string): Question => ({
  path: `/${film.mediaType}/${film.tmdbId}`,
  params: { language, append_to_response: 'reviews' },
});

export const reviewsQuestion = (
  film: FilmRef,
  { language, page }: ReviewCursor,
): Question => ({
  path: `/${film.mediaType}/${film.tmdbId}/reviews`,
  params: { page, language: tmdbLanguage(language) },
});
