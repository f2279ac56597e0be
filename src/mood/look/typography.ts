import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { StyleSheet, type TextStyle } from 'react-native';
import { HAND_FONTS, TITLE_FONT, type HandFontId } from '@/constants/fonts';
import { textSizeStyle } from './platformStyle';

/** Size and line height. Lines are generous: Android clips handwriting in tight ones. */
const HAND_SIZES = {
  display: [38, 48],
  heading: [27, 33],
  hand: [21, 27],
  note: [18, 22],
} as const;

const serif = { fontFamily: TITLE_FONT.family };

const PRINTED = {
  title: { ...serif, ...textSizeStyle(26, 32) },
  cardTitle: { ...serif, ...textSizeStyle(17, 22) },
  body: textSizeStyle(16, 24),
  label: { ...textSizeStyle(14, 20), fontWeight: '600' },
  caption: textSizeStyle(13, 18),
  badge: { ...textSizeStyle(12, 16), fontWeight: '600' },
  stamp: {
    ...textSizeStyle(11, 16),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type Variant = keyof typeof HAND_SIZES | keyof typeof PRINTED;

export const typographyOf = memoize((handFont: HandFontId) => {
  const { family, scale } = HAND_FONTS[handFont];
  return StyleSheet.create({
    ...PRINTED,
    ...mapValues(HAND_SIZES, ([size, line]) => ({
      fontFamily: family,
      ...textSizeStyle(Math.round(size * scale), line),
    })),
  });
});
