import { useEffect, useState } from 'react';
import { FailureNote } from '@/components/FailureNote';
import { LoadingLine } from '@/components/LoadingLine';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { OFFLINE } from '@/hooks/catalogue/useFailure';
import { useFilmDetail } from '@/hooks/useFilmDetail';
import { NO_TRAILER } from '@/services/catalogue/trailerLinks';
import type { StackPageProps } from '@/types/routes';
import { NoPlayer } from './NoPlayer';
import { Player } from './Player';
import { usePlayback } from './usePlayback';

export function Trailer({ route, navigation }: StackPageProps<'Trailer'>) {
  const { detail, failure, retry } = useFilmDetail(route.params.film);
  const playback = usePlayback(detail ?? NO_TRAILER);
  const [hasArrived, setArrived] = useState(false);
  const back = () => navigation.goBack();

  useEffect(
    () => navigation.addListener('transitionEnd', () => setArrived(true)),
    [navigation],
  );

  if (playback.trailerUrl) {
    return (
      <Player
        trailerUrl={playback.trailerUrl}
        onEvent={playback.onEvent}
        hasArrived={hasArrived}
        onBack={back}
      />
    );
  }

  const trouble = detail ? playback.isOffline && OFFLINE : failure;
  return (
    <Page>
      <PageHeader title="Trailer" onBack={back} />
      {trouble ? (
        <FailureNote
          failure={trouble}
          onRetry={detail ? playback.retry : retry}
          hasContent
        />
      ) : detail ? (
        <NoPlayer links={detail} onRetry={playback.retry} />
      ) : (
        <LoadingLine />
      )}
    </Page>
  );
}
