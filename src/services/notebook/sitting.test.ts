import { aFilm } from '@test/fakeCatalogue';
import { aSticker } from '@test/poster/designs';
import { hostPictures, ORIGINAL, SMALL } from '@test/poster/pictureHost';
import { waitFor } from '@testing-library/react-native';
import { addLayer } from '@/poster/edits';
import { deleteFile, readFile, writeFile } from '@/services/device/files';
import { pictureBytes } from '@/services/device/pictureBytes';
import { loadPoster } from './posters';
import { reopenPoster, saveSitting, startPoster } from './sitting';

jest.mock('@/services/device/pictureBytes');
jest.setTimeout(30_000);

const film = aFilm(1, { backdropPath: '/wide.jpg', posterPath: '/tall.jpg' });

async function aSavedPoster() {
  const sitting = await startPoster(film);
  return saveSitting(sitting, addLayer(aSticker())(sitting.start));
}

async function storedBase(id: string) {
  const { baseImagePath } = await loadPoster(id);
  return readFile(baseImagePath!);
}

const untilOriginal = (id: string) =>
  waitFor(async () => expect(await storedBase(id)).toEqual(ORIGINAL), {
    timeout: 10_000,
  });

test('saving does not wait for the original, which replaces the small copy byte for byte', async () => {
  let arrive = () => {};
  hostPictures({ original: new Promise(resolve => (arrive = resolve)) });
  const { id } = await aSavedPoster();
  expect(await storedBase(id)).toEqual(SMALL);
  arrive();
  await untilOriginal(id);
});

test.each(['offline', 'not a picture'] as const)(
  'when the original is %s, the small copy stays until a later sitting',
  async original => {
    hostPictures({ original });
    const { id } = await aSavedPoster();
    const { pictures, start } = await reopenPoster(id);
    await pictures.fetchOriginal(start.picture!);
    expect(await storedBase(id)).toEqual(SMALL);

    hostPictures();
    await reopenPoster(id);
    await untilOriginal(id);
  },
);

test('a saved poster opens with no network', async () => {
  hostPictures();
  const { id, layers } = await aSavedPoster();
  await untilOriginal(id);
  hostPictures({ small: 'offline' });
  const { start, pictures } = await reopenPoster(id);
  expect(start.layers).toEqual(layers);
  expect(pictures.imageOf(start.picture)?.width()).toBe(64);
  expect(pictureBytes).not.toHaveBeenCalled();
});

test('a poster whose stored picture is gone keeps its layers, and fetches the picture again', async () => {
  hostPictures({ original: 'offline' });
  const { id, layers, baseImagePath } = await aSavedPoster();
  await deleteFile(baseImagePath!);
  expect(await reopenPoster(id)).toMatchObject({ lacksPicture: false });
  hostPictures({ small: 'offline' });
  expect(await reopenPoster(id)).toMatchObject({
    lacksPicture: true,
    start: { layers },
  });
});

test.each([
  ['gone', deleteFile],
  ['damaged', (name: string) => writeFile(name, new Uint8Array(9))],
])('a stored original that is %s is replaced', async (_, spoil) => {
  hostPictures();
  const { id } = await aSavedPoster();
  await untilOriginal(id);
  await spoil((await loadPoster(id)).baseImagePath!);

  await reopenPoster(id);
  await untilOriginal(id);
});

test('a film with no pictures starts on paper, and so does one whose picture will not come', async () => {
  hostPictures({ small: 'offline' });
  const bare = { ...film, backdropPath: null, posterPath: null };
  expect(await startPoster(bare)).toMatchObject({
    start: { picture: null },
    lacksPicture: false,
  });
  expect(await startPoster(film)).toMatchObject({
    start: { picture: null },
    lacksPicture: true,
  });
});

test('choosing another picture stops the download of the last one', async () => {
  hostPictures({ original: 'never' });
  const { pictures, start } = await startPoster(film);
  const first = pictures.fetchOriginal(start.picture!);
  void pictures.fetchOriginal({ path: '/tall.jpg', kind: 'poster' });
  await first;
  const signals = jest
    .mocked(pictureBytes)
    .mock.calls.map(([, signal]) => signal?.aborted);
  expect(signals).toEqual([false, true, false]);
});
