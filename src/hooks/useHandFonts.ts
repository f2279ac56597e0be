import { useFonts } from 'expo-font';
import { HAND_FONTS } from '@/constants/fonts';

const FILES = Object.fromEntries(
  Object.values(HAND_FONTS).map(({ family, file }) => [family, file]),
);

/** Start-up loads only the chosen handwriting. This loads the others, and says when that has ended. */
export function useHandFonts() {
  const [isLoaded, error] = useFonts(FILES);
  return isLoaded || error !== null;
}
