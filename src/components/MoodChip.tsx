import tw from 'twrnc';
import { Card } from '@/mood/look/Card';
import { Doodle } from '@/mood/look/Doodle';
import { Spoken } from '@/mood/look/Spoken';
import { useMood } from '@/mood/look/useMood';
import { openMoodPicker } from '@/store/overlays';
import { Touchable } from './Touchable';

export function MoodChip() {
  const { name } = useMood();

  return (
    <Touchable
      aria-label={`Change mood, now ${name}`}
      aria-haspopup="dialog"
      onPress={openMoodPicker}
    >
      <Card
        tilt={2.5}
        tape={['top']}
        tapeLength={42}
        lift={0.7}
        edge="rule"
        style={tw`min-h-11 flex-row items-center gap-0.5 border py-1 pl-1 pr-2`}
      >
        <Doodle size={38} />
        {/* As wide as the longest name, so that a pick moves nothing. */}
        <Spoken
          words={mood => mood.name}
          numberOfLines={1}
          frameStyle={tw`min-w-23`}
          style={tw`text-center`}
        />
      </Card>
    </Touchable>
  );
}
