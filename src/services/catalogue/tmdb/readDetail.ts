import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { FilmRef, MovieDetail } from '@/types/film';
import type { DetailAnswer, TaggedPicture } from './answers';
import { chooseTrailer } from './chooseTrailer';
import { readSummary } from './readList';
import { readReviews } from './readReviews';

const CAST_SHOWN = 10;
const TEXTLESS = ['', 'xx'];

const readCast = ({ aggregate_credits, credits }: DetailAnswer) =>
  ((aggregate_credits ?? credits)?.cast ?? [])
    .slice(0, CAST_SHOWN)
    .map(({ name, character, roles }) => ({
      name,
      character: character || (roles[0]?.character ?? ''),
    }));

/** The title's own picture, then those with no lettering, which make the best posters. */
function orderPictures(main: string | null, pictures: TaggedPicture[]) {
  const paths = sortBy(
    pictures,
    picture => !TEXTLESS.includes(picture.iso_639_1),
  ).map(picture => picture.file_path);
  return [...new Set(main ? [main, ...paths] : paths)];
}

export const readDetail = (
  answer: DetailAnswer,
  film: FilmRef,
  language: string,
): MovieDetail => ({
  ...readSummary(
    answer,
    film.mediaType,
    answer.genres.map(genre => genre.id),
  ),
  ...chooseTrailer(answer.videos.results, language),
  ...readReviews(answer.reviews, film, { language, page: 1 }),
  tagline: answer.tagline,
  runtime: answer.runtime || null,
  genres: answer.genres,
  cast: readCast(answer),
  backdropPaths: orderPictures(answer.backdrop_path, answer.images.backdrops),
  posterPaths: orderPictures(answer.poster_path, answer.images.posters),
  fetchedAt: new Date().toISOString(),
});

export const lacksText = (detail: MovieDetail) =>
  !detail.overview || !detail.tagline || detail.reviews.length === 0;

export function fillFromEnglish(own: MovieDetail, english: MovieDetail) {
  const hasAllOwnReviews = own.moreReviews?.page === 1;
  return {
    ...own,
    overview: own.overview || english.overview,
    tagline: own.tagline || english.tagline,
    ...(hasAllOwnReviews && {
      reviews: uniqBy([...own.reviews, ...english.reviews], 'id'),
      moreReviews: english.moreReviews,
    }),
  };
}
