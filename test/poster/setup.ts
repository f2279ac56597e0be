import { pathToFileURL as mockFileUrl } from 'node:url';

jest.mock('@shopify/react-native-skia', () => jest.requireActual('./skia'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));

// Jest turns every asset into the number 1, but Skia needs the fonts themselves.
function mockFont(folder: string, name: string) {
  const path = require.resolve(`@expo-google-fonts/${folder}/${name}.ttf`);
  return { [name]: mockFileUrl(path).href };
}

jest.mock('@expo-google-fonts/caveat/700Bold', () =>
  mockFont('caveat/700Bold', 'Caveat_700Bold'),
);
jest.mock('@expo-google-fonts/patrick-hand/400Regular', () =>
  mockFont('patrick-hand/400Regular', 'PatrickHand_400Regular'),
);
jest.mock('@expo-google-fonts/permanent-marker/400Regular', () =>
  mockFont('permanent-marker/400Regular', 'PermanentMarker_400Regular'),
);
