import { View } from 'react-native';
import tw from 'twrnc';
import { usePickMood } from '@/hooks/usePickMood';
import { PickedRing } from '@/mood/look/PickedRing';
import type { Mood } from '@/mood/types';
import { Touchable } from '../Touchable';
import { Miniature } from './Miniature';

const RING = 4;

export function MoodOption({ mood, width }: { mood: Mood; width: number }) {
  const { isPicked, pick } = usePickMood(mood);

  return (
    <Touchable
      role="radio"
      aria-label={mood.name}
      aria-checked={isPicked}
      onPress={pick}
      style={{ width, padding: RING }}
    >
      <View style={tw`grow`}>
        <Miniature mood={mood} width={width - RING * 2} />
      </View>
      <PickedRing mood={mood} />
    </Touchable>
  );
}
