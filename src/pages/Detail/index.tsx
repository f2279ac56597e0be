import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { LoadingLine } from '@/components/LoadingLine';
import { Page } from '@/components/Page';
import {
  SavedFilmNote,
  SaveToNotebookButton,
} from '@/components/SavedFilmControls';
import { useFilmDetail } from '@/hooks/useFilmDetail';
import { Ink } from '@/mood/look/Ink';
import { isSampleFilm } from '@/services/catalogue/sourceOf';
import type { StackPageProps } from '@/types/routes';
import { Cast } from './Cast';
import { Heading } from './Heading';
import { Reviews } from './Reviews';
import { TopBar } from './TopBar';
import { TrailerBar } from './TrailerBar';

/** How far the page scrolls before the poster reaches the Back button. */
const BAR_AFTER = 64;
const ATTRIBUTION =
  'Film information and pictures from TMDB. This app is not endorsed or certified by TMDB.';

export function Detail({ route, navigation }: StackPageProps<'Detail'>) {
  const card = route.params.film;
  const { detail, failure, retry } = useFilmDetail(card);
  const [isScrolled, setScrolled] = useState(false);
  // Cast and reviews are most of the work, and must not hold up the title.
  const rest = useDeferredValue(detail ?? null, null);
  const film = detail ?? card;

  return (
    <>
      <TopBar title={isScrolled ? film.title : undefined} />
      <Page
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setScrolled(nativeEvent.contentOffset.y > BAR_AFTER)
        }
      >
        <Heading film={film} detail={detail} />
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
        {failure && (
          <FailureNote failure={failure} onRetry={retry} hasContent />
        )}
        {film.overview !== '' && <Ink style={tw`mt-4`}>{film.overview}</Ink>}
        {rest ? (
          <>
            <Cast cast={rest.cast} />
            <Reviews detail={rest} />
          </>
        ) : (
          !failure && <LoadingLine />
        )}
        <Ink variant="caption" tone="softInk" style={tw`mt-6 text-center`}>
          {isSampleFilm(film) ? 'Sample data' : ATTRIBUTION}
        </Ink>
      </Page>
      <TrailerBar
        isMissing={detail?.trailerExternalUrl === null}
        onWatch={() => navigation.navigate('Trailer', { film })}
      />
    </>
  );
}
