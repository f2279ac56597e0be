import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useLayoutEffect, useState } from 'react';
import { HAND_FONTS, TITLE_FONT, type HandFontId } from '@/constants/fonts';
import { FIRST_LIST } from '@/constants/homeLayouts';
import { ICON_FONT } from '@/mood/look/Icon';
import { findMood } from '@/mood/moods';
import { openCatalogueCache } from '@/services/catalogue/cache/database';
import type { Catalogue } from '@/services/catalogue/types';
import { claimStorage } from '@/services/device/singleTab';
import { useSettings } from '@/store/settings';
import { finishInterruptedWipe, useIsWiping } from '@/store/wipe';
import { atMost } from '@/utils/atMost';
import { seedList } from './catalogue/listQuery';
import { createQueryClient } from './catalogue/queryClient';

/** Past this, Home opens without its cached films, and they follow. */
const CACHE_WAIT_MS = 1000;

type Launch =
  { phase: 'otherTab' | 'wiping' } | { phase: 'ready'; client: QueryClient };

/** Nothing until the first frame can be drawn whole. A wipe ends in a new launch. */
export function useLaunch(catalogue: Catalogue) {
  const [launch, setLaunch] = useState<Launch>();

  useLayoutEffect(() => {
    async function standBy() {
      await loadFonts((await readSettings()).handFont);
      setLaunch(now => now ?? { phase: 'otherTab' });
    }
    async function start() {
      await claimStorage(standBy);
      await finishInterruptedWipe();
      setLaunch({ phase: 'ready', client: await prepareHome(catalogue) });
    }

    void start();
    return useIsWiping.subscribe(isWiping =>
      isWiping ? setLaunch({ phase: 'wiping' }) : start(),
    );
  }, [catalogue]);

  return launch;
}

/** Another tab may have changed them since they were last read. */
async function readSettings() {
  await useSettings.persist.rehydrate();
  return useSettings.getState();
}

async function loadFonts(handFont: HandFontId) {
  const hand = HAND_FONTS[handFont];
  // A font that fails to load leaves the system's in its place.
  await loadAsync({
    ...ICON_FONT,
    [TITLE_FONT.family]: TITLE_FONT.file,
    [hand.family]: hand.file,
  }).catch(() => undefined);
}

/** Home is built once, with its films, which is sooner than empty first and then again. */
async function prepareHome(catalogue: Catalogue) {
  if (!catalogue.isSample) openCatalogueCache();
  const { homeLayout, moodId, handFont, language, region } =
    await readSettings();
  const list = homeLayout === 'mood' ? findMood(moodId) : FIRST_LIST;
  const client = createQueryClient();
  const seeding = seedList(client, catalogue, list, { language, region });
  await Promise.all([loadFonts(handFont), atMost(CACHE_WAIT_MS, seeding)]);
  return client;
}
