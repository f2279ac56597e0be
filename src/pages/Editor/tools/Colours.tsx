import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { Touchable } from '@/components/Touchable';
import { Surface } from '@/mood/look/Surface';
import { useMood } from '@/mood/look/useMood';
import { penColours } from '@/poster/colours';
import { presentDesign, useOpenPoster } from '@/store/openPoster';

interface Props {
  chosen: string | null;
  onChoose: (color: string) => void;
}

export function Colours({ chosen, onChoose }: Props) {
  const mood = useMood();
  const isOnPicture = useOpenPoster(
    state => presentDesign(state).picture !== null,
  );

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Colour"
      style={tw`grow-0`}
    >
      {penColours(mood, isOnPicture).map(({ name, color }) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === chosen}
          onPress={() => onChoose(color)}
          style={tw`items-center justify-center`}
        >
          <Surface
            edge={color === chosen ? 'ink' : 'clear'}
            style={tw`rounded-full border-2 p-0.5`}
          >
            <Surface
              edge="outline"
              style={tw`overflow-hidden rounded-full border`}
            >
              <View
                testID="swatch"
                style={[tw`h-7 w-7`, { backgroundColor: color }]}
              />
            </Surface>
          </Surface>
        </Touchable>
      ))}
    </ScrollView>
  );
}
