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
  film: MovieSummary;
  onOpen: (film: MovieSummary) => void;
}

export function ResultCard({ film, onOpen }: Props) {
  const kind = film.mediaType === 'tv' ? ['Series'] : [];
  const facts = [...(film.year ? [film.year] : []), ...kind].join(' · ');

  return (
    <Card
      tilt={tiltOf(filmKey(film)) / 4}
      tape={['topLeft']}
      tapeLength={42}
      style={tw`mt-4`}
    >
      <Touchable
        aria-label={[filmLabel(film), ...kind].join(', ')}
        onPress={() => onOpen(film)}
        style={tw`flex-row items-center gap-3 p-2`}
      >
        <FilmPicture
          path={film.posterPath}
          kind="poster"
          width={POSTER_WIDTH}
        />
        <View style={tw`flex-1`}>
          <Ink variant="cardTitle" numberOfLines={3}>
            {film.title}
          </Ink>
          {facts !== '' && (
            <Ink variant="note" tone="accent">
              {facts}
            </Ink>
          )}
        </View>
      </Touchable>
    </Card>
  );
}
