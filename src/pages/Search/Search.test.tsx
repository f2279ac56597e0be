import { act, fireEvent, screen } from '@testing-library/react-native';
import { setConnected } from '@test/device/network';
import { createFakeCatalogue } from '@test/fakeCatalogue';
import { renderApp } from '@test/renderApp';

async function searchFor(text: string) {
  fireEvent.press(screen.getByRole('tab', { name: 'Search' }));
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

it('finds a title and opens it', async () => {
  await renderApp();
  await searchFor('film 42');
  fireEvent.press(
    await screen.findByRole('button', { name: /^Film 42, 1999/ }),
  );
  await screen.findByText('First Actor');
  expect(screen.getByText('The story of film 42.')).toBeOnTheScreen();
});

it('asks for a second character, then says when nothing matches', async () => {
  await renderApp();
  await searchFor('z');
  expect(screen.getByText('Type at least 2 characters.')).toBeOnTheScreen();
  await searchFor('zz');
  expect(await screen.findByText('no matches')).toBeOnTheScreen();
});

it('tells an error from being offline, and neither from no matches', async () => {
  const catalogue = createFakeCatalogue();
  await renderApp(catalogue);
  catalogue.failWith('unreachable');
  await searchFor('film');
  expect(await screen.findByText('error – retry')).toBeOnTheScreen();
  act(() => setConnected(false));
  expect(await screen.findByText('offline')).toBeOnTheScreen();
  expect(screen.queryByText('no matches')).toBeNull();
});
