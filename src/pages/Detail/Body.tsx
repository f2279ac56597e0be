import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { LoadingLine } from '@/components/LoadingLine';
import {
  SavedFilmNote,
  SaveToNotebookButton,
} from '@/components/SavedFilmControls';
import type { useFilmDetail } from '@/hooks/useFilmDetail';
import { Ink } from '@/mood/look/Ink';
import { isSampleFilm } from '@/services/catalogue/sourceOf';
import type { MovieSummary } from '@/types/film';
import { Cast } from './Cast';
import { Reviews } from './Reviews';

const ATTRIBUTION =
  'Film information and pictures from TMDB. This app is not endorsed or certified by TMDB.';

interface Props extends ReturnType<typeof useFilmDetail> {
  film: MovieSummary;
}

/** All that lies below the heading. */
export function Body({ film, detail, failure, retry }: Props) {
  const navigation = useNavigation();
  // Reading twenty long reviews takes a while, and must not hold up a tap.
  const loaded = useDeferredValue(detail);

  return (
    <>
      <View style={tw`mt-5 flex-row flex-wrap gap-2`}>
        <SaveToNotebookButton film={film} />
        <Button
          label="Make a poster"
          icon="brush"
          onPress={() => navigation.navigate('Editor', { film })}
          style={tw`grow`}
        />
      </View>
      <SavedFilmNote film={film} />
      {failure && <FailureNote failure={failure} onRetry={retry} hasContent />}
      {film.overview !== '' && <Ink style={tw`mt-4`}>{film.overview}</Ink>}
      {loaded ? (
        <>
          <Cast cast={loaded.cast} />
          <Reviews detail={loaded} />
        </>
      ) : (
        !failure && <LoadingLine />
      )}
      <Ink variant="caption" tone="softInk" style={tw`mt-6 text-center`}>
        {isSampleFilm(film) ? 'Sample data' : ATTRIBUTION}
      </Ink>
    </>
  );
}
