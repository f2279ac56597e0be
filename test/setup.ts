jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

// Hermes has none of these, so code that passes here does not lean on them.
for (const name of [
  'DisplayNames',
  'Segmenter',
  'PluralRules',
  'ListFormat',
  'RelativeTimeFormat',
]) {
  Reflect.deleteProperty(Intl, name);
}
