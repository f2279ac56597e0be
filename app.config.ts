import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'app.movietrailerbrowser';
const BRAND = './src/assets/brand';

/** The icon's ground. The splash shows before the saved mood is known, so it wears no mood's paper. */
const BRAND_YELLOW = '#FFC53D';

const config: ExpoConfig = {
  name: 'Movie Trailer Browser',
  slug: 'movie-trailer-browser',
  version: '1.0.0',
  icon: `${BRAND}/icon.png`,
  // The trailer lifts this while it plays.
  orientation: 'portrait',
  // The mood decides between light and dark, never the phone.
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    // An iPad that can split its screen ignores orientation locks.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    // Each screen sets the status bar, through native-stack.
    infoPlist: { UIViewControllerBasedStatusBarAppearance: true },
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: `${BRAND}/adaptive-icon.png`,
      backgroundColor: BRAND_YELLOW,
    },
    // Libraries and Expo's template ask for these. The app only ever adds a photo.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: `${BRAND}/favicon.png` },
  plugins: [
    // Without scenes, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The interface is in English, so a right-to-left phone must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-media-library',
      {
        granularPermissions: [],
        savePhotosPermission: 'Lets you save the posters that you export.',
        photosPermission:
          'Lets you save the posters that you export. Your photos are never read.',
      },
    ],
    // With contrast enforced, Android paints its own scrim over the mood.
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: `${BRAND}/splash.png`,
        imageWidth: 160,
        backgroundColor: BRAND_YELLOW,
      },
    ],
    './plugins/withWholeWords',
  ],
  experiments: { reactCompiler: true },
  extra: { tmdbReadToken: process.env.TMDB_READ_TOKEN?.trim() ?? '' },
};

export default config;
