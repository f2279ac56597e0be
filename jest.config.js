const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@gorhom',
  '@shopify',
  'immer',
  'marked',
  'uuid',
];

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: testMatch.map(pattern => `<rootDir>/${pattern}`),
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup.ts',
    '<rootDir>/test/queryTimers.ts',
    '<rootDir>/test/nativeViews.ts',
    '<rootDir>/test/device/setup.ts',
    '<rootDir>/test/poster/setup.ts',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

// Plain rules run once. Screens and device code run as each phone.
module.exports = {
  projects: [
    phone('ios', ['{src,test}/**/*.test.{ts,tsx}']),
    phone('android', [
      '{src,test}/**/*.test.tsx',
      'src/services/device/**/*.test.ts',
    ]),
  ],
};
