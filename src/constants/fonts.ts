import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import { PermanentMarker_400Regular } from '@expo-google-fonts/permanent-marker/400Regular';

/** Stored in settings and in posters, so an id never changes. */
export const HAND_FONT_IDS = ['caveat', 'patrickHand', 'marker'] as const;
export type HandFontId = (typeof HAND_FONT_IDS)[number];

interface Font {
  name: string;
  /** One family for each weight: Android cannot pick a weight within one. */
  family: string;
  file: number;
}

/** `scale` evens out the fonts' very different widths in the interface. */
export const HAND_FONTS: Record<HandFontId, Font & { scale: number }> = {
  caveat: {
    name: 'Caveat',
    family: 'Caveat-Bold',
    file: Caveat_700Bold,
    scale: 1,
  },
  patrickHand: {
    name: 'Patrick Hand',
    family: 'PatrickHand-Regular',
    file: PatrickHand_400Regular,
    scale: 0.9,
  },
  marker: {
    name: 'Permanent Marker',
    family: 'PermanentMarker-Regular',
    file: PermanentMarker_400Regular,
    scale: 0.68,
  },
};

export const TITLE_FONT: Font = {
  name: 'DM Serif Display',
  family: 'DMSerifDisplay-Regular',
  file: DMSerifDisplay_400Regular,
};
