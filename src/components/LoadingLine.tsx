import { View } from 'react-native';
import tw from 'twrnc';
import { Spoken } from '@/mood/look/Spoken';

export function LoadingLine() {
  return (
    <View role="progressbar" aria-label="Loading" style={tw`py-4`}>
      <Spoken
        words={({ voice }) => voice.loading}
        tone="softInk"
        style={tw`text-center`}
      />
    </View>
  );
}
