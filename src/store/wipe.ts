import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { create, type StoreApi } from 'zustand';
import { clearCatalogueCache } from '@/services/catalogue/cache/database';
import { eraseCrashLog } from '@/services/crashLog/crashLog';
import { deleteAllFiles } from '@/services/device/files';
import { notebook } from '@/services/notebook/database';
import { notify } from './overlays';
import { useRecentQueries } from './recentQueries';
import { useSettings } from './settings';

/** Stored while a wipe is under way, so that the next launch can finish it. */
const UNFINISHED = 'unfinishedWipe';

/** No screen is mounted meanwhile, so nothing in memory outlives the wipe. */
export const useIsWiping = create(() => false);

export async function wipeEverything() {
  useIsWiping.setState(true);
  // A disk too full for the mark is no reason to keep the data.
  await AsyncStorage.setItem(UNFINISHED, 'true').catch(() => undefined);
  await finishWipe();
  useIsWiping.setState(false);
}

export async function finishInterruptedWipe() {
  const mark = await AsyncStorage.getItem(UNFINISHED).catch(() => null);
  if (mark) await finishWipe();
}

async function finishWipe() {
  const steps = await Promise.allSettled([
    // Files go second: a save that is under way ends before the database does.
    notebook.erase().then(deleteAllFiles),
    clearCatalogueCache(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
    eraseCrashLog(),
    forget(useRecentQueries, 'recentQueries'),
    forget(useSettings, 'settings'),
  ]);
  // Even after a failure: a mark left behind would take tomorrow's work too.
  steps.push(
    ...(await Promise.allSettled([AsyncStorage.removeItem(UNFINISHED)])),
  );
  notify(
    steps.every(({ status }) => status === 'fulfilled')
      ? 'All your data has been deleted.'
      : 'Some of your data could not be deleted. Try again from Settings.',
  );
}

async function forget<State>(store: StoreApi<State>, key: string) {
  // The store writes its new state out, and that must end before the key goes.
  await Promise.allSettled([store.setState(store.getInitialState())]);
  await AsyncStorage.removeItem(key);
}
