import { View } from 'react-native';
import tw from 'twrnc';
import { EmptyPrompt } from '@/components/EmptyPrompt';
import { FailureNote } from '@/components/FailureNote';
import { LoadingLine } from '@/components/LoadingLine';
import { useCatalogue } from '@/hooks/useCatalogue';
import type { useFilmSearch } from '@/hooks/useFilmSearch';
import { Ink } from '@/mood/look/Ink';

/** What follows the results, or stands in their place. */
export function Outcome({
  search,
}: {
  search: ReturnType<typeof useFilmSearch>;
}) {
  const { isSample } = useCatalogue();
  const { query, films, failure } = search;

  if (failure) {
    const title = failure.kind === 'offline' ? 'offline' : 'error – retry';
    return (
      <FailureNote
        title={title}
        failure={failure}
        onRetry={search.retry}
        hasContent
      />
    );
  }
  if (search.isLoading || search.isLoadingMore) return <LoadingLine />;
  if (films.length > 0) return null;

  return (
    <View role="status" style={tw`mt-3`}>
      {query ? (
        <EmptyPrompt text="no matches">
          <Ink variant="caption" tone="softInk" style={tw`text-center`}>
            {isSample
              ? 'The sample catalogue holds only a few dozen titles.'
              : 'Check the spelling, or try fewer words.'}
          </Ink>
        </EmptyPrompt>
      ) : (
        <EmptyPrompt line="emptySearch" />
      )}
    </View>
  );
}
