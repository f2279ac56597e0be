import { View } from 'react-native';
import tw from 'twrnc';
import { FilmPicture } from '@/components/FilmPicture';
import { Touchable } from '@/components/Touchable';
import { Card } from '@/mood/look/Card';
import { Ink } from '@/mood/look/Ink';
import { tiltOf } from '@/mood/tilt';
import type { MovieSummary } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { filmLabel } from '@/utils/filmLabel';

const POSTER_WIDTH = 58;

interface Props {
  /** Null draws a blank card. */
  film: MovieSummary | null;
  onOpen: (film: MovieSummary) => void;
}

export function ResultCard({ film, onOpen }: Props) {
  const kind = film?.mediaType === 'tv' ? ['Series'] : [];
  const facts = [film?.year, ...kind].filter(Boolean).join(' · ');

  return (
    <Card
      aria-hidden={!film}
      tilt={film ? tiltOf(filmKey(film)) / 4 : 0}
      tape={['topLeft']}
      tapeLength={42}
      style={tw`mt-4`}
    >
      <Touchable
        aria-label={film ? [filmLabel(film), ...kind].join(', ') : undefined}
        disabled={!film}
        onPress={() => film && onOpen(film)}
        style={tw`flex-row items-center gap-3 p-2`}
      >
        <FilmPicture
          path={film?.posterPath ?? null}
          kind="poster"
          width={POSTER_WIDTH}
        />
        <View style={tw`flex-1`}>
          <Ink variant="cardTitle" numberOfLines={3}>
            {film?.title}
          </Ink>
          <Ink variant="note" tone="accent">
            {facts}
          </Ink>
        </View>
      </Touchable>
    </Card>
  );
}
