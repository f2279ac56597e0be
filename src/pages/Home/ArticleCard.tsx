import { FilmPicture } from '@/components/FilmPicture';
import { RatingBadge } from '@/components/RatingBadge';
import { ScrapCard } from '@/components/ScrapCard';
import { useOpenFilm } from '@/hooks/useOpenFilm';
import { usePageFrame } from '@/hooks/usePageFrame';
import type { MovieSummary } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { filmLabel } from '@/utils/filmLabel';
import { taglineOf } from './tagline';

export function ArticleCard({
  film,
  width,
}: {
  film: MovieSummary;
  width: number;
}) {
  const open = useOpenFilm(film);
  const { textScale } = usePageFrame();

  return (
    <ScrapCard
      id={filmKey(film)}
      aria-label={filmLabel(film)}
      width={width}
      title={film.title}
      note={taglineOf(film, width / textScale)}
      onPress={open}
      picture={pictureWidth => (
        <FilmPicture path={film.posterPath} kind="poster" width={pictureWidth}>
          <RatingBadge rating={film.rating} />
        </FilmPicture>
      )}
    />
  );
}
