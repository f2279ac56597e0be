import { getLocales } from 'expo-localization';

export const phoneLocale = (): {
  languageTag: string;
  regionCode: string | null;
} => getLocales()[0];
