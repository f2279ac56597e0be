import tw from 'twrnc';
import { FilmPicture } from '@/components/FilmPicture';
import { RatingBadge } from '@/components/RatingBadge';
import { Touchable } from '@/components/Touchable';
import { useFilmDetail } from '@/hooks/useFilmDetail';
import { useOpenFilm } from '@/hooks/useOpenFilm';
import { usePageFrame } from '@/hooks/usePageFrame';
import { Card } from '@/mood/look/Card';
import { Ink } from '@/mood/look/Ink';
import { tiltOf } from '@/mood/tilt';
import type { MovieSummary } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { filmLabel } from '@/utils/filmLabel';
import { taglineOf } from './tagline';

const BORDER = 9;

export function CoverCard({ film }: { film: MovieSummary }) {
  const { detail } = useFilmDetail(film);
  const open = useOpenFilm(film);
  const page = usePageFrame();
  const width = page.width - BORDER * 2;

  return (
    <Card
      tilt={tiltOf(filmKey(film)) / 2}
      tape={['topLeft', 'topRight']}
      tapeLength={60}
      style={tw`mb-2 mt-4`}
    >
      <Touchable
        aria-label={filmLabel(film)}
        onPress={open}
        style={{ padding: BORDER }}
      >
        <FilmPicture
          path={film.backdropPath ?? film.posterPath}
          kind={film.backdropPath ? 'backdrop' : 'poster'}
          width={width}
          height={Math.round(width * 0.56)}
        >
          <RatingBadge
            rating={film.rating}
            style={tw`bottom-2 right-2 top-auto`}
          />
        </FilmPicture>
        <Ink variant="title" numberOfLines={2} style={tw`mt-2`}>
          {film.title}
        </Ink>
        <Ink variant="hand" tone="accent" numberOfLines={2}>
          {taglineOf(detail ?? film, (width * 0.85) / page.textScale)}
        </Ink>
      </Touchable>
    </Card>
  );
}
