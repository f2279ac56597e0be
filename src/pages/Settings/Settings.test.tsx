import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Share } from 'react-native';
import { aFilm, createFakeCatalogue } from '@test/fakeCatalogue';
import { aDraft, somePictures } from '@test/notebook';
import { renderApp } from '@test/renderApp';
import { cosy } from '@/mood/records/cosy';
import { listFiles } from '@/services/device/files';
import { listPosters, savePoster } from '@/services/notebook/posters';
import { saveFilm } from '@/services/notebook/savedFilms';
import { changeSettings, useSettings } from '@/store/settings';

const find = (name: string | RegExp, role = 'button') =>
  screen.findByRole(role, { name });
const press = async (name: string | RegExp, role?: string) =>
  userEvent.press(await find(name, role));

const clearPictures = jest
  .spyOn(Image, 'clearDiskCache')
  .mockResolvedValue(true);
jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

async function openSettings(
  catalogue = createFakeCatalogue([aFilm(1, { posterPath: null })]),
) {
  await renderApp(catalogue);
  await press('Settings', 'tab');
  return catalogue;
}

it('sets the default layout and trailer autoplay', async () => {
  await openSettings();
  await press('Ticket', 'radio');
  await press('Trailer autoplay', 'switch');
  expect(useSettings.getState()).toMatchObject({
    homeLayout: 'ticket',
    autoplayTrailer: false,
  });
});

it('asks the catalogue again in a language chosen by name', async () => {
  const catalogue = await openSettings();
  await press(/^Language: /);
  await userEvent.paste(
    await screen.findByLabelText('Find a language'),
    'germ',
  );
  await press(/^German/, 'radio');
  await find('Language: German · Deutsch');
  await waitFor(() =>
    expect(JSON.stringify(catalogue.list.mock.lastCall)).toMatch('de-DE'),
  );
});

it('clears the cache and leaves the notebook', async () => {
  await savePoster(aDraft(), somePictures());
  await openSettings();
  await press('Clear cache');
  await screen.findByText(/^Cache cleared/);
  expect(clearPictures).toHaveBeenCalled();
  expect(await listPosters(0, 2)).toHaveLength(1);
  expect(await listFiles()).toHaveLength(2);
});

it('acceptance check 12: Wipe', async () => {
  await saveFilm(aFilm(2, { posterPath: null }));
  await savePoster(aDraft(), somePictures());
  changeSettings({ moodId: 'spooky', homeLayout: 'ticket' });
  await openSettings();
  await press('Delete all my data');
  const field = screen.getByLabelText('Type DELETE to confirm');
  await userEvent.paste(field, 'DELET');
  expect(await find('Delete')).toBeDisabled();
  await userEvent.paste(field, 'DELETE ');
  await press('Delete');

  expect(await find('Magazine', 'tab')).toBeSelected();
  await press('Notebook', 'tab');
  expect(await screen.findByText(cosy.voice.emptyFilms)).toBeOnTheScreen();
  expect(await screen.findByText(cosy.voice.emptyPosters)).toBeOnTheScreen();
});

it("shows TMDB's logo and notice on About", async () => {
  await openSettings();
  await press('About');
  expect(await find('TMDB logo', 'img')).toBeOnTheScreen();
  expect(
    screen.getByText(/not endorsed, certified, or otherwise approved by TMDB/),
  ).toBeOnTheScreen();
  expect(await screen.findByText('No crashes so far.')).toBeOnTheScreen();
});

it('turns a crash into a note with a way back, and a log to share', async () => {
  const quiet = jest
    .spyOn(console, 'error')
    .mockImplementation(() => undefined);
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const unshowable = [{ name: { secret: 'rosebud' }, character: '' }] as never;
  await renderApp(createFakeCatalogue([aFilm(1)], { cast: unshowable }));
  await press(/^Film 1/);
  await screen.findByText('This page could not be shown');
  quiet.mockRestore();

  await press('Back');
  await press('Settings', 'tab');
  await press('About');
  await press('Share crash log');
  const { message } = share.mock.lastCall![0];
  expect(message).toMatch(/^Install [\da-f-]{36} .*Error on Detail/s);
  expect(message).not.toMatch(/secret|rosebud/);
});
