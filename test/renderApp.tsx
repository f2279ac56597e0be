import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen } from '@testing-library/react-native';
import { App } from '@/index';
import type { Catalogue } from '@/services/catalogue/types';
import { useOverlays } from '@/store/overlays';
import { useSettings } from '@/store/settings';
import { createFakeCatalogue } from './fakeCatalogue';

// Room for a slow machine. A passing test never waits this long.
jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  useSettings.setState(useSettings.getInitialState());
  useOverlays.setState(useOverlays.getInitialState());
  await AsyncStorage.clear();
});

/** Renders the whole app, with the phone's own files, and waits for Home. */
export async function renderApp(catalogue: Catalogue = createFakeCatalogue()) {
  render(<App catalogue={catalogue} />);
  await screen.findByRole('tab', { name: 'Home' });
}
