import type {
  ImageStyle,
  ScaledSize,
  TextStyle,
  ViewStyle,
} from 'react-native';
import type { Pattern } from '../ruling';

export const backgroundStyle = (patterns: Pattern[]): ViewStyle => ({
  experimental_backgroundImage: patterns.map(({ image }) => image).join(', '),
  experimental_backgroundSize: patterns
    .map(({ size = '100% 100%' }) => size)
    .join(', '),
});

/** Phones scale text with the reader's setting by themselves. */
export const textSizeStyle = (
  fontSize: number,
  lineHeight: number,
): TextStyle => ({ fontSize, lineHeight });

export const textScaleOf = ({ fontScale }: ScaledSize) => fontScale;

/** The navigator takes a screen that is not on show off a phone's display. */
export const offShowStyle: ViewStyle = {};

/** A phone fades a view without drawing it again. */
export const fadingLayerStyle: ViewStyle = {};

/** On a phone, a picture that arrives lays nothing out. */
export const sealedStyle: ImageStyle = {};
