import { View } from 'react-native';
import tw from 'twrnc';
import { useCachedFilms } from '@/hooks/useCachedFilms';
import { Backdrop } from '@/mood/look/Backdrop';
import { Card } from '@/mood/look/Card';
import { Ink } from '@/mood/look/Ink';
import { MoodScope } from '@/mood/look/MoodScope';
import { Surface } from '@/mood/look/Surface';
import { tiltOf } from '@/mood/tilt';
import type { Mood } from '@/mood/types';
import { FilmPicture } from '../FilmPicture';

const SWATCH = ['paper', 'ink', 'accent'] as const;
const CANDIDATES = 8;
const POSTER_WIDTH = 48;
/** The page whose air the miniature shows, at a little under half size. */
const AIR = { width: 180, height: 360 };

/** A small page in one mood, made of the same parts as the app. */
export function Miniature({ mood, width }: { mood: Mood; width: number }) {
  const films = useCachedFilms(mood, CANDIDATES);
  // A film fits best when its leading genre is one of the mood's.
  const film =
    films.find(({ genreIds }) => mood.genreIds.includes(genreIds[0] ?? 0)) ??
    films[0];

  return (
    <MoodScope heldIn={mood}>
      <View
        testID="miniature"
        style={[
          tw`grow items-center overflow-hidden rounded-xl pb-2 pt-4`,
          { width },
        ]}
      >
        <Backdrop {...AIR} isStill />
        <Card
          tilt={tiltOf(mood.id) * 2}
          tape={['top']}
          tapeLength={39}
          lift={0.6}
          style={tw`p-1`}
        >
          <FilmPicture
            path={film?.posterPath ?? null}
            kind="poster"
            width={POSTER_WIDTH}
          />
        </Card>
        <Ink variant="note" style={tw`mt-1.5 max-w-full text-center`}>
          {mood.name}
        </Ink>
        <View style={tw`mt-0.5 flex-row gap-1`}>
          {SWATCH.map(role => (
            <Surface
              key={role}
              fill={role}
              edge="outline"
              style={tw`h-3 w-3 rounded-full border`}
            />
          ))}
        </View>
      </View>
    </MoodScope>
  );
}
