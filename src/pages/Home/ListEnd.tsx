import times from 'lodash/times';
import { View } from 'react-native';
import tw from 'twrnc';
import { EmptyPrompt } from '@/components/EmptyPrompt';
import { FailureNote } from '@/components/FailureNote';
import { LoadingLine } from '@/components/LoadingLine';
import { useCellWidth } from '@/components/PageList';
import type { useFilmList } from '@/hooks/useFilmList';
import { useHasWaited } from '@/hooks/useHasWaited';
import { Card } from '@/mood/look/Card';
import { Ink } from '@/mood/look/Ink';
import { Surface } from '@/mood/look/Surface';
import { tiltOf } from '@/mood/tilt';

/** Past this many films the note at the top is out of sight, so it is repeated here. */
const ONE_SCREEN_OF_FILMS = 6;

/** Cached cards come within this time, and blanks should not flash before them. */
const CACHE_READ_MS = 400;

interface Props {
  list: ReturnType<typeof useFilmList>;
  columns: number;
}

/** What follows the last card: blanks while the first page loads, a prompt, or the end. */
export function ListEnd({ list, columns }: Props) {
  const { films, failure } = list;

  if (failure) {
    return (
      films.length > ONE_SCREEN_OF_FILMS && (
        <FailureNote failure={failure} onRetry={list.retry} hasContent />
      )
    );
  }
  if (films.length === 0) {
    return list.isLoading ? (
      <BlankCards columns={columns} />
    ) : (
      <EmptyPrompt line="emptyList" />
    );
  }
  return list.isComplete ? (
    <Ink variant="hand" tone="softInk" style={tw`py-4 text-center`}>
      The end
    </Ink>
  ) : (
    <LoadingLine />
  );
}

function BlankCards({ columns }: { columns: number }) {
  const width = useCellWidth(columns);
  if (!useHasWaited(CACHE_READ_MS)) return null;

  return (
    <>
      <LoadingLine />
      <View aria-hidden style={tw`flex-row flex-wrap justify-between gap-y-5`}>
        {times(4, index => (
          <Card
            key={index}
            tilt={tiltOf(`${index}`) / 2}
            style={[tw`p-2`, { width }]}
          >
            <Surface
              fill="skeleton"
              style={{ height: columns === 1 ? 100 : width * 1.5 }}
            />
          </Card>
        ))}
      </View>
    </>
  );
}
