import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'app.movietrailerbrowser';

const config: ExpoConfig = {
  name: 'Movie Trailer Browser',
  slug: 'movie-trailer-browser',
  version: '1.0.0',
  ios: { bundleIdentifier: BUNDLE_ID, supportsTablet: true },
  android: { package: BUNDLE_ID },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  extra: { tmdbReadToken: process.env.TMDB_READ_TOKEN?.trim() ?? '' },
};

export default config;
