import { render, screen } from '@testing-library/react-native';
import { App } from '@/index';
import type { Catalogue } from '@/services/catalogue/types';
import { createFakeCatalogue } from './fakeCatalogue';

/** Renders the whole app, with the phone's own files, and waits for Home. */
export async function renderApp(catalogue: Catalogue = createFakeCatalogue()) {
  render(<App catalogue={catalogue} />);
  await screen.findByRole('tab', { name: 'Home' });
}
