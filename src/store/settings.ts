import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { HAND_FONT_IDS } from '@/constants/fonts';
import { DEFAULT_MOOD, findMood } from '@/mood/moods';
import { phoneLocale } from '@/services/device/phoneLocale';
import { nearestLanguage, nearestRegion } from '@/utils/contentLocale';

/** Each field falls back alone, so one damaged setting never resets the others. */
const settingsSchema = z.object({
  homeLayout: z.enum(['magazine', 'ticket', 'mood']).catch('magazine'),
  moodId: z
    .string()
    .transform(id => findMood(id).id)
    .catch(DEFAULT_MOOD.id),
  paperTexture: z.boolean().catch(true),
  handFont: z.enum(HAND_FONT_IDS).catch('caveat'),
  reduceMotion: z.boolean().catch(false),
  autoplayTrailer: z.boolean().catch(true),
  region: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .catch(() => nearestRegion(phoneLocale())),
  language: z
    .string()
    .regex(/^[a-z]{2}-[A-Z]{2}$/)
    .catch(() => nearestLanguage(phoneLocale())),
});

export type Settings = z.infer<typeof settingsSchema>;

const readSettings = (stored: unknown) =>
  settingsSchema.parse({ ...Object(stored) });

/** Text that is not JSON counts as none, or `persist` would skip `merge`. */
async function readIfWhole(key: string) {
  try {
    const text = await AsyncStorage.getItem(key);
    JSON.parse(text ?? '');
    return text;
  } catch {
    return null;
  }
}

export const useSettings = create<Settings>()(
  persist(() => readSettings({}), {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => ({
      ...AsyncStorage,
      getItem: readIfWhole,
    })),
    merge: readSettings,
  }),
);

export const changeSettings = (change: Partial<Settings>) =>
  useSettings.setState(change);
