import Constants from 'expo-constants';
import { sampleCatalogue } from './sample';
import { createTmdbCatalogue } from './tmdb';
import type { Catalogue } from './types';

/** TMDB when the app config holds a read token, else the bundled sample. */
export function createCatalogue(): Catalogue {
  const token: string | undefined = Constants.expoConfig?.extra?.tmdbReadToken;
  return token ? createTmdbCatalogue(token) : sampleCatalogue;
}
