import {
  StyleSheet,
  Text,
  type StyleProp,
  type TextProps,
  type ViewStyle,
} from 'react-native';
import { paletteOf } from '../palette';
import type { Mood } from '../types';
import type { InkProps } from './Ink';
import { PerMood } from './PerMood';
import { typographyOf } from './typography';
import { useLookOptions } from './useMood';

interface Props
  extends Pick<InkProps, 'variant' | 'tone'>, Omit<TextProps, 'children'> {
  words: (mood: Mood) => string;
  frameStyle?: StyleProp<ViewStyle>;
}

/** Words that differ from mood to mood, and so cross-fade. */
export function Spoken({
  words,
  variant = 'hand',
  tone = 'ink',
  frameStyle,
  style,
  ...props
}: Props) {
  const type = typographyOf(useLookOptions().handFont)[variant];

  return (
    <PerMood style={frameStyle} layerStyle={styles.layer}>
      {mood => (
        <Text
          {...props}
          style={[type, style, { color: paletteOf(mood)[tone] }]}
        >
          {words(mood)}
        </Text>
      )}
    </PerMood>
  );
}

const styles = StyleSheet.create({ layer: { justifyContent: 'center' } });
