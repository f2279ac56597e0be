import { View } from 'react-native';
import tw from 'twrnc';
import { Chip } from '@/components/Chip';
import { Surface } from '@/mood/look/Surface';
import { BRUSH_WIDTH } from '@/poster/limits';
import { setBrush, useOpenPoster } from '@/store/openPoster';
import { Colours } from './Colours';
import { Slider } from './Slider';

export function DrawTool() {
  const { color, width, isErasing } = useOpenPoster(state => state.brush);

  return (
    <>
      <View style={tw`flex-row items-center justify-between px-1`}>
        <View
          role="radiogroup"
          aria-label="Tip"
          style={tw`shrink flex-row flex-wrap gap-x-2`}
        >
          <Chip
            label="Brush"
            isChosen={!isErasing}
            onPress={() => setBrush({ isErasing: false })}
          />
          <Chip
            label="Eraser"
            isChosen={isErasing}
            onPress={() => setBrush({ isErasing: true })}
          />
        </View>
        <Surface edge="outline" style={tw`overflow-hidden rounded-full border`}>
          <View
            testID="swatch"
            style={[
              { width: 64, height: width },
              !isErasing && { backgroundColor: color },
            ]}
          />
        </Surface>
      </View>
      <Colours
        chosen={isErasing ? null : color}
        onChoose={next => setBrush({ color: next, isErasing: false })}
      />
      <Slider
        label="Size"
        range={BRUSH_WIDTH}
        value={width}
        onChange={next => setBrush({ width: next })}
      />
    </>
  );
}
