import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { GENRE } from '@/constants/genres';
import { cosy } from '@/mood/records/cosy';
import { aFilm, createFakeCatalogue } from '@test/fakeCatalogue';
import { renderApp } from '@test/renderApp';

const choose = (name: string) =>
  userEvent.press(screen.getByRole('tab', { name }));

it("fetches the cover's tagline and no other detail", async () => {
  const catalogue = createFakeCatalogue();
  await renderApp(catalogue);

  expect(await screen.findByText('Tagline 1')).toBeOnTheScreen();
  expect(screen.getByText('The story of film 2.')).toBeOnTheScreen();
  expect(catalogue.detail).toHaveBeenCalledTimes(1);
});

it('shows title, year and rating on a ticket, and leaves out what is unknown', async () => {
  await renderApp(
    createFakeCatalogue([aFilm(1), aFilm(2, { year: null, rating: 0 })]),
  );
  await choose('Ticket');

  expect(
    await screen.findByRole('button', { name: 'Film 1, 1999, rated 7.5' }),
  ).toHaveTextContent(/1999.*Film 1.*7\.5/);
  expect(screen.getByRole('button', { name: 'Film 2' })).not.toHaveTextContent(
    /null|0\.0/,
  );
});

it("says so in the mood's voice when no film fits it", async () => {
  await renderApp(
    createFakeCatalogue([aFilm(1, { genreIds: [GENRE.horror] })]),
  );
  await choose('Mood');
  expect(await screen.findByText(cosy.voice.emptyList)).toBeOnTheScreen();
});

it('refreshes on a pull', async () => {
  const catalogue = createFakeCatalogue([aFilm(1)]);
  await renderApp(catalogue);
  await screen.findByText('Tagline 1');

  await act(async () =>
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  );
  await waitFor(() => expect(catalogue.list).toHaveBeenCalledTimes(2));
});
