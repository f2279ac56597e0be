import Track from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Ink } from '@/mood/look/Ink';
import { usePalette } from '@/mood/look/useMood';
import { within, type Range } from '@/poster/limits';
import { keyProps } from '@/services/device/keys';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS_ACROSS = 20;
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: STEPS_ACROSS * 2,
  Home: -STEPS_ACROSS * 2,
};

interface Props {
  label: string;
  range: Range;
  value: number;
  /** Called all through a slide. `onChange` is called once, at its end. */
  onSlide?: (value: number) => void;
  onChange: (value: number) => void;
}

/** The library's track has no name, value or keys in a browser, so this row is the control. */
export function Slider({ label, range, value, onSlide, onChange }: Props) {
  const { accent, outline } = usePalette();
  const [sliding, setSliding] = useState<number | null>(null);

  function step(steps: number | undefined) {
    if (!steps) return false;
    const size = Math.round((range.max - range.min) / STEPS_ACROSS);
    onChange(within(value + steps * size, range));
    return true;
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...keyProps(({ key }) => step(KEY_STEPS[key]))}
      style={tw`min-h-11 shrink grow flex-row items-center gap-2 px-1`}
    >
      <Ink variant="label" selectable={false}>
        {label}
      </Ink>
      <View aria-hidden style={tw`flex-1 overflow-hidden`}>
        <Track
          tapToSeek
          step={1}
          minimumValue={range.min}
          maximumValue={range.max}
          value={value}
          minimumTrackTintColor={accent}
          maximumTrackTintColor={outline}
          thumbTintColor={accent}
          onValueChange={next => {
            setSliding(next);
            onSlide?.(next);
          }}
          onSlidingComplete={next => {
            setSliding(null);
            onChange(next);
          }}
          style={tw`h-11`}
        />
      </View>
      <Ink variant="label" selectable={false} style={tw`min-w-7 text-right`}>
        {sliding ?? value}
      </Ink>
    </View>
  );
}
