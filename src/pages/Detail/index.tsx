import { useDeferredValue, useState } from 'react';
import { Page } from '@/components/Page';
import { useFilmDetail } from '@/hooks/useFilmDetail';
import type { StackPageProps } from '@/types/routes';
import { Body } from './Body';
import { Heading } from './Heading';
import { TopBar } from './TopBar';
import { TrailerBar } from './TrailerBar';

/** How far the page scrolls before the poster reaches the Back button. */
const BAR_AFTER = 64;

export function Detail({ route, navigation }: StackPageProps<'Detail'>) {
  const card = route.params.film;
  const answer = useFilmDetail(card);
  const [isScrolled, setScrolled] = useState(false);
  // The heading is drawn alone first, so that the tap is answered sooner.
  const isHeadingUp = useDeferredValue(true, false);
  const { detail } = answer;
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
        {isHeadingUp && <Body film={film} {...answer} />}
      </Page>
      <TrailerBar
        isMissing={detail?.trailerExternalUrl === null}
        onWatch={() => navigation.navigate('Trailer', { film })}
      />
    </>
  );
}
