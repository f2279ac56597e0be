import sortBy from 'lodash/sortBy';
import type { TrailerLinks } from '@/types/film';
import { NO_TRAILER, vimeoTrailer, youTubeTrailer } from '../trailerLinks';
import type { Video } from './answers';
import { baseLanguage } from './language';

/** Each one that fails keeps the viewer waiting. */
const MAX_SPARES = 2;

export function chooseTrailer(videos: Video[], language: string): TrailerLinks {
  const ranked = sortBy(videos, [
    video => video.type !== 'Trailer',
    video => !video.official,
    video => video.iso_639_1 !== baseLanguage(language),
    video => video.iso_639_1 !== 'en',
    // Later ones tend to be seasonal cuts and adverts for the disc.
    video => video.published_at,
  ]);
  const [best, ...spares] = ranked
    .filter(video => video.site === 'YouTube')
    .map(video => video.key);

  if (best) return youTubeTrailer(best, spares.slice(0, MAX_SPARES));
  return ranked[0] ? vimeoTrailer(ranked[0].key) : NO_TRAILER;
}
