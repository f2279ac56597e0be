import { View } from 'react-native';
import tw from 'twrnc';
import { Spoken } from '@/mood/look/Spoken';

export function MoodHeading() {
  return (
    <View style={tw`pt-3`}>
      <Spoken
        role="heading"
        aria-level={2}
        variant="heading"
        tone="accentInk"
        words={({ voice }) => voice.heading}
      />
      <Spoken
        variant="note"
        tone="softInk"
        words={({ voice }) => voice.subheading}
      />
    </View>
  );
}
