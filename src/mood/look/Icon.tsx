import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTone, type Tone } from './Ink';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Draws the glyph itself: the icon set's own component cannot follow the fade. */
export function Icon({ name, size = 22, tone = 'ink' }: Props) {
  const colour = useTone(tone);

  return (
    <Animated.Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, lineHeight: size }, colour]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily() },
});
