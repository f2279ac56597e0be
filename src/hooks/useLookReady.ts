import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { HAND_FONTS, TITLE_FONT } from '@/constants/fonts';
import { ICON_FONT } from '@/mood/look/Icon';
import { useSettings } from '@/store/settings';

async function loadLook() {
  await useSettings.persist.rehydrate();
  const hand = HAND_FONTS[useSettings.getState().handFont];
  await loadAsync({
    ...ICON_FONT,
    [TITLE_FONT.family]: TITLE_FONT.file,
    [hand.family]: hand.file,
  });
}

/** True once the first frame can be drawn in the saved mood and handwriting. */
export function useLookReady() {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A font that fails to load leaves the system's in its place.
    const proceed = () => setIsReady(true);
    loadLook().then(proceed, proceed);
  }, []);

  return isReady;
}
