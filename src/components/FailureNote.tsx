import type { CatalogueError, FailureKind } from '@/services/catalogue/types';
import { Button } from './Button';
import { EmptyPrompt } from './EmptyPrompt';
import { PaperNote } from './PaperNote';

const CAUSES: Record<FailureKind, string> = {
  offline: 'You are offline',
  unreachable: 'TMDB cannot be reached',
  timeout: 'TMDB took too long to answer',
  unauthorised: 'Service unavailable',
  rateLimited: 'TMDB is busy',
  intercepted: 'This network wants you to sign in',
  notFound: 'TMDB no longer has this',
  server: 'TMDB had a fault',
};

interface Props {
  failure: CatalogueError;
  onRetry: () => void;
  hasContent: boolean;
}

export function FailureNote({ failure, onRetry, hasContent }: Props) {
  const retry = <Button label="Retry" onPress={onRetry} />;

  return failure.kind === 'offline' && !hasContent ? (
    <EmptyPrompt text="Connect to fill your notebook">{retry}</EmptyPrompt>
  ) : (
    <PaperNote title={CAUSES[failure.kind]}>{retry}</PaperNote>
  );
}
