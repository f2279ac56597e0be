import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import tw from 'twrnc';
import { usePageFrame } from '@/hooks/usePageFrame';
import { Ink } from '@/mood/look/Ink';
import { Spoken } from '@/mood/look/Spoken';
import { Surface } from '@/mood/look/Surface';
import { useMood } from '@/mood/look/useMood';
import { MOODS } from '@/mood/moods';
import type { Mood } from '@/mood/types';
import { forgetSheet } from '@/store/overlays';
import { changeSettings } from '@/store/settings';
import { Sheet } from '../Overlays/Sheet';
import { Touchable } from '../Touchable';
import { MoodOption } from './MoodOption';

const QUESTION = 'How does tonight feel?';

export function MoodPicker() {
  const navigation = useNavigation();
  const { width, hasLargeText } = usePageFrame();
  const optionWidth = Math.floor((width + 8) / (hasLargeText ? 2 : 3));

  const showFilms = () => {
    changeSettings({ homeLayout: 'mood' });
    navigation.navigate('Tabs', { screen: 'Home' });
  };

  return (
    <Sheet label="Mood picker" scrim="thinScrim" onClosed={forgetSheet}>
      {close => (
        <>
          <Ink role="heading" variant="heading">
            {QUESTION}
          </Ink>
          <View
            role="radiogroup"
            aria-label={QUESTION}
            style={tw`-mx-1 mb-3 mt-1.5 flex-row flex-wrap`}
          >
            {MOODS.map(mood => (
              <MoodOption key={mood.id} mood={mood} width={optionWidth} />
            ))}
          </View>
          <ShowFilmsButton
            onPress={() => {
              showFilms();
              close();
            }}
          />
        </>
      )}
    </Sheet>
  );
}

const showFilmsLabel = ({ name }: Mood) => `Show ${name} films`;

function ShowFilmsButton({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label={showFilmsLabel(useMood())} onPress={onPress}>
      <Surface fill="accent" style={tw`min-h-12 justify-center rounded-lg p-2`}>
        <Spoken
          words={showFilmsLabel}
          variant="label"
          tone="onAccent"
          style={tw`text-center`}
        />
      </Surface>
    </Touchable>
  );
}
