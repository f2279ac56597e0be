import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { failAfter } from '@test/device/disk';
import { aFilm, createFakeCatalogue } from '@test/fakeCatalogue';
import { aDraft, placeNotebook, somePictures } from '@test/notebook';
import { renderApp } from '@test/renderApp';
import { cosy } from '@/mood/records/cosy';
import { notebook } from '@/services/notebook/database';
import { savePoster } from '@/services/notebook/posters';
import {
  findSavedFilm,
  saveFilm,
  writeNote,
} from '@/services/notebook/savedFilms';

jest.mock('@/services/device/pictureBytes', () => ({
  pictureBytes: async () => Uint8Array.of(1),
}));

const FILM = aFilm(1);

const find = (name: string | RegExp, role = 'button') =>
  screen.findByRole(role, { name });
const press = async (name: string | RegExp, role?: string) =>
  userEvent.press(await find(name, role));
const write = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);

async function openNotebook() {
  await renderApp(createFakeCatalogue([FILM]));
  await press('Notebook', 'tab');
}

it('prompts in both sections on a fresh install', async () => {
  await openNotebook();
  expect(await screen.findByText(cosy.voice.emptyFilms)).toBeOnTheScreen();
  expect(await screen.findByText(cosy.voice.emptyPosters)).toBeOnTheScreen();
});

it('saves a film from Detail with its picture, and asks before its note is lost', async () => {
  await renderApp(createFakeCatalogue([FILM]));
  await press(/^Film 1/);
  await press('Save to notebook', 'switch');
  await press('Add a note');
  await write('Note', '  With Sam ');
  await press('Save');
  await find('Edit note: With Sam');
  expect(await findSavedFilm(FILM)).toMatchObject({
    note: 'With Sam',
    posterCopy: expect.any(String),
  });

  await press('Save to notebook', 'switch');
  expect(
    await screen.findByText(/your note will go with it/),
  ).toBeOnTheScreen();
  await press('Remove');
  await waitFor(() =>
    expect(
      screen.getByRole('switch', { name: 'Save to notebook' }),
    ).not.toBeChecked(),
  );
});

it('keeps what was typed through a long note, a failed save and a slip of the finger', async () => {
  await saveFilm(FILM);
  await openNotebook();
  await press('Menu for Film 1');
  await press('Add a note', 'menuitem');
  await write('Note', 'x'.repeat(281));
  expect(
    screen.getByText('281 characters. Shorten it to 280.'),
  ).toBeOnTheScreen();
  expect(await find('Save')).toBeDisabled();

  await write('Note', 'With Sam');
  failAfter(1, 'full disk');
  await press('Save');
  await screen.findByText(/out of space/);
  await press('Cancel');
  await press('Keep writing');
  await press('Save');
  expect(await find('Film 1. With Sam')).toBeOnTheScreen();
});

it('opens a saved film with its note when the catalogue cannot be reached', async () => {
  await saveFilm(aFilm(7));
  await writeNote(aFilm(7), 'With Sam');
  const catalogue = createFakeCatalogue();
  catalogue.failWith('unreachable');
  await renderApp(catalogue);
  await press('Notebook', 'tab');
  await press('Film 7. With Sam');
  expect(await find('Edit note: With Sam')).toBeOnTheScreen();
});

it('duplicates, renames and deletes a poster from a long press', async () => {
  await savePoster(aDraft(), somePictures());
  await openNotebook();
  await userEvent.longPress(await find('Alien, poster'));
  await press('Duplicate', 'menuitem');
  await press('Duplicate');

  await press('Menu for Alien (2)');
  await press('Rename', 'menuitem');
  await write('Name', ' ');
  expect(await find('Save')).toBeDisabled();
  await write('Name', 'For Dad');
  await press('Save');
  await find('For Dad, poster');

  await press('Menu for Alien');
  await press('Delete', 'menuitem');
  await press('Delete');
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /, poster$/ })).toHaveLength(
      1,
    ),
  );
  expect(await find('For Dad, poster')).toBeOnTheScreen();
});

it('keeps the posters in reach behind many films', async () => {
  for (let id = 101; id <= 150; id++) await saveFilm(aFilm(id));
  await savePoster(aDraft(), somePictures());
  await openNotebook();
  await find('Alien, poster');
  expect(
    screen.getAllByRole('button', { name: /^Menu for Film/ }),
  ).toHaveLength(4);
  await press('Show all saved films');
  expect(await find('Menu for Film 145')).toBeOnTheScreen();
});

it('never shows a notebook from a newer version as empty', async () => {
  await placeNotebook('PRAGMA user_version = 99');
  await openNotebook();
  await screen.findByText(/made by a newer version/);
  expect(screen.queryByText(cosy.voice.emptyFilms)).toBeNull();

  await notebook.erase();
  await press('Retry');
  expect(await screen.findByText(cosy.voice.emptyFilms)).toBeOnTheScreen();
});
