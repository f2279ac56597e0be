import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSettings } from './settings';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-AT', regionCode: 'AT' }],
}));

const DEFAULTS = {
  homeLayout: 'magazine',
  moodId: 'cosy',
  paperTexture: true,
  handFont: 'caveat',
  reduceMotion: false,
  autoplayTrailer: true,
  region: 'AT',
  language: 'de-DE',
};
const CHOSEN = {
  homeLayout: 'ticket',
  moodId: 'spooky',
  paperTexture: false,
  handFont: 'marker',
  reduceMotion: true,
  autoplayTrailer: false,
  region: 'JP',
  language: 'fr-CA',
};

async function launchWith(stored: string) {
  useSettings.setState(useSettings.getInitialState());
  await AsyncStorage.setItem('settings', stored);
  await useSettings.persist.rehydrate();
  return useSettings.getState();
}
const storing = (state: unknown) => JSON.stringify({ state, version: 1 });

it.each([storing({}), storing(null), '{"state":{"mood'])(
  "starts from the defaults and the phone's locale given %s",
  async stored => {
    expect(await launchWith(stored)).toEqual(DEFAULTS);
  },
);

it.each(Object.entries(DEFAULTS))(
  'resets a damaged %s and no other setting',
  async (name, fallback) => {
    expect(await launchWith(storing({ ...CHOSEN, [name]: '<junk>' }))).toEqual({
      ...CHOSEN,
      [name]: fallback,
    });
  },
);
