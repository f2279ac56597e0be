import type { TextProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Role } from '../palette';
import { BlendContext, useLookContext } from './contexts';
import { typographyOf, type Variant } from './typography';
import { useLookOptions } from './useMood';

export type Tone = Extract<
  Role,
  'ink' | 'softInk' | 'accent' | 'accentInk' | 'onAccent' | 'danger'
>;

export interface InkProps extends TextProps {
  variant?: Variant;
  tone?: Tone;
}

export function useTone(tone: Tone) {
  const blend = useLookContext(BlendContext);
  return useAnimatedStyle(() => ({ color: blend.get().colours[tone] }));
}

/** Text whose colour follows the fade. Nest a plain Text in it for emphasis. */
export function Ink({
  variant = 'body',
  tone = 'ink',
  style,
  ...props
}: InkProps) {
  const { handFont } = useLookOptions();
  const colour = useTone(tone);

  return (
    <Animated.Text
      {...props}
      style={[typographyOf(handFont)[variant], style, colour]}
    />
  );
}
