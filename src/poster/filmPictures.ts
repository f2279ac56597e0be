import uniqBy from 'lodash/uniqBy';
import type { MovieDetail, MovieSummary } from '@/types/film';
import type { FilmPicture } from './types';

type KnownPictures = Partial<
  Pick<MovieSummary, 'backdropPath' | 'posterPath'> &
    Pick<MovieDetail, 'backdropPaths' | 'posterPaths'>
>;

const ofKind = (
  kind: FilmPicture['kind'],
  paths: (string | null | undefined)[],
) => paths.flatMap(path => (path ? [{ path, kind }] : []));

/** Backdrops, then posters. A poster's `own` picture is listed even if the film has lost it. */
export function filmPictures(
  {
    backdropPath,
    posterPath,
    backdropPaths = [],
    posterPaths = [],
  }: KnownPictures,
  own: FilmPicture | null = null,
): FilmPicture[] {
  const ownPath = (kind: string) => (own?.kind === kind ? own.path : null);
  return uniqBy(
    [
      ...ofKind('backdrop', [
        backdropPath,
        ...backdropPaths,
        ownPath('backdrop'),
      ]),
      ...ofKind('poster', [posterPath, ...posterPaths, ownPath('poster')]),
    ],
    'path',
  );
}
