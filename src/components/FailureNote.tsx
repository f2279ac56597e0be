import type { CatalogueError, FailureKind } from '@/services/catalogue/types';
import { Button } from './Button';
import { EmptyPrompt } from './EmptyPrompt';
import { PaperNote } from './PaperNote';

const WORDS: Record<FailureKind, [cause: string, advice: string]> = {
  offline: ['You are offline', 'This page will catch up when you reconnect.'],
  unreachable: [
    'TMDB cannot be reached',
    'You are connected, but this network may be blocking it.',
  ],
  intercepted: [
    'This network wants you to sign in',
    'Open its Wi-Fi sign-in page in a browser, then retry.',
  ],
  timeout: ['TMDB took too long to answer', 'The signal may be weak.'],
  unauthorised: ['Service unavailable', 'TMDB is not letting this app in.'],
  rateLimited: ['TMDB is busy', 'It has had too many requests. Wait a moment.'],
  notFound: ['Not found on TMDB', 'It may have been removed.'],
  server: ['TMDB had a fault', 'Try again in a little while.'],
};

interface Props {
  failure: CatalogueError;
  onRetry: () => void;
  /** Without any, being offline takes the whole page. */
  hasContent: boolean;
  /** Heads the note in place of the cause, which moves beneath it unless it says the same. */
  title?: string;
}

export function FailureNote({ failure, onRetry, hasContent, title }: Props) {
  const [cause, advice] = WORDS[failure.kind];
  const isOffline = failure.kind === 'offline';
  const retry = <Button label="Retry" onPress={onRetry} />;

  if (isOffline && !hasContent) {
    return (
      <EmptyPrompt text="Connect to fill your notebook">{retry}</EmptyPrompt>
    );
  }
  return (
    <PaperNote
      title={title ?? cause}
      message={title && !isOffline ? cause : advice}
    >
      {retry}
    </PaperNote>
  );
}
