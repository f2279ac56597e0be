import { View } from 'react-native';
import tw from 'twrnc';
import { FilmPicture } from '@/components/FilmPicture';
import { PAGE_MARGIN, usePageFrame } from '@/hooks/usePageFrame';
import { useSavedPicture } from '@/hooks/useSavedFilms';
import { Card } from '@/mood/look/Card';
import { Ink } from '@/mood/look/Ink';
import type { MovieDetail, MovieSummary } from '@/types/film';
import { genreNames } from '@/utils/genreNames';
import { factsLine } from './facts';

const POSTER_SHARE = 0.3;
/** A grid card's poster is this wide. Using its copy shows it at once, and offline. */
const GRID_POSTER_SHARE = 0.44;

interface Props {
  film: MovieSummary;
  detail?: MovieDetail;
}

/** The backdrop, and the poster taped over its edge beside the facts. */
export function Heading({ film, detail }: Props) {
  const { width, hasLargeText } = usePageFrame();
  const savedPicture = useSavedPicture(film);
  const posterWidth = Math.round(width * POSTER_SHARE);
  const facts = factsLine(film, detail?.runtime);
  const genres =
    detail?.genres.map(({ name }) => name) ?? genreNames(film.genreIds);

  return (
    <>
      <View style={{ marginHorizontal: -PAGE_MARGIN }}>
        <FilmPicture
          path={film.backdropPath}
          kind="backdrop"
          width={width + PAGE_MARGIN * 2}
        />
      </View>
      <View style={[tw`items-start gap-x-5`, !hasLargeText && tw`flex-row`]}>
        <Card
          tilt={-2}
          tape={['topLeft', 'bottomRight']}
          tapeLength={48}
          style={[tw`p-1.5`, { marginTop: -posterWidth * 0.55 }]}
        >
          <FilmPicture
            path={film.posterPath}
            copy={savedPicture}
            kind="poster"
            width={posterWidth}
            fetchWidth={width * GRID_POSTER_SHARE}
          />
        </Card>
        <View style={tw`max-w-full shrink gap-1 pt-3`}>
          <Ink role="heading" variant="title">
            {film.title}
          </Ink>
          {facts !== '' && <Ink variant="label">{facts}</Ink>}
          {genres.length > 0 && (
            <Ink variant="caption" tone="softInk">
              {genres.join(', ')}
            </Ink>
          )}
        </View>
      </View>
    </>
  );
}
