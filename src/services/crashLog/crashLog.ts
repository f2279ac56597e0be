import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { createQueue } from '@/utils/createQueue';
import { newId } from '@/utils/newId';
import { describeCrash } from './describeCrash';

const KEY = 'crashLog';
const MAX_CRASHES = 10;

const logSchema = z.object({
  installId: z.string(),
  crashes: z.array(z.string()),
});

const inTurn = createQueue();

async function readLog() {
  const stored = await AsyncStorage.getItem(KEY);
  try {
    return logSchema.parse(JSON.parse(stored ?? ''));
  } catch {
    return null;
  }
}

/** The install id is random, and is made at the first crash. */
export const logCrash = (screen: string, error: unknown) =>
  inTurn(async () => {
    const log = (await readLog()) ?? { installId: newId(), crashes: [] };
    const { kind, frames } = describeCrash(error);
    const crash = [
      `${new Date().toISOString()} ${kind} on ${screen}, version ${Constants.expoConfig?.version}`,
      ...frames,
    ].join('\n  ');
    const crashes = [crash, ...log.crashes].slice(0, MAX_CRASHES);
    await AsyncStorage.setItem(KEY, JSON.stringify({ ...log, crashes }));
  });

/** The log as text to share, or null when nothing has crashed. */
export const crashReport = () =>
  inTurn(async () => {
    const log = await readLog();
    return (
      log &&
      [`Install ${log.installId} (${Platform.OS})`, ...log.crashes].join('\n\n')
    );
  });

export const eraseCrashLog = () => inTurn(() => AsyncStorage.removeItem(KEY));
