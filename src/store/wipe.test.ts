import AsyncStorage from '@react-native-async-storage/async-storage';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Directory, File, Paths } from 'expo-file-system';
import { beforeChange, DISK, failAfter, mendDisk } from '@test/device/disk';
import { aFilm } from '@test/fakeCatalogue';
import { aDraft, bytesOf, placeNotebook, somePictures } from '@test/notebook';
import { cacheWriter } from '@/services/catalogue/cache/database';
import { logCrash } from '@/services/crashLog/crashLog';
import { pictureBytes } from '@/services/device/pictureBytes';
import {
  keepOriginal,
  loadPoster,
  listPosters,
  savePoster,
} from '@/services/notebook/posters';
import {
  copyMissingPictures,
  saveFilm,
  writeNote,
} from '@/services/notebook/savedFilms';
import { useOverlays } from './overlays';
import { rememberQuery, useRecentQueries } from './recentQueries';
import { changeSettings, useSettings } from './settings';
import { finishInterruptedWipe, wipeEverything } from './wipe';

jest.mock('@/services/device/pictureBytes');
jest.mock('expo-image', () => ({
  Image: {
    clearDiskCache: async () => true,
    clearMemoryCache: async () => true,
  },
}));

// Keys live on the same disk, so a killed app removes none of them either.
jest.mocked(AsyncStorage.removeItem).mockImplementation(async key => {
  beforeChange();
  await AsyncStorage.multiRemove([key]);
});

const SECRET = 'rosebud';
const FILM = aFilm(15, { title: SECRET });

const cacheSecret = (write = cacheWriter()) =>
  write(sql =>
    sql.runAsync(
      "INSERT OR REPLACE INTO lists VALUES ('en', ?, 1, '[]', NULL, '2027')",
      SECRET,
    ),
  );

async function fillDevice() {
  await saveFilm(FILM);
  await writeNote(FILM, SECRET);
  await savePoster(
    aDraft({ id: 'poster', name: SECRET }),
    somePictures(SECRET, SECRET),
  );
  await cacheSecret();
  await logCrash('Home', new Error());
  rememberQuery(SECRET);
  changeSettings({ moodId: 'spooky', homeLayout: 'ticket' });
  const exports = new Directory(Paths.cache, 'exports');
  exports.create({ idempotent: true });
  new File(exports, 'poster.png').write(bytesOf(SECRET));
}

/** Every stored key, and every file that still holds the secret. */
async function traces() {
  const files = readdirSync(DISK, { recursive: true, withFileTypes: true })
    .filter(
      entry =>
        entry.isFile() &&
        readFileSync(join(entry.parentPath, entry.name)).includes(SECRET),
    )
    .map(entry => entry.name);
  return [...files, ...(await AsyncStorage.getAllKeys())];
}

const notice = () => useOverlays.getState().notice?.text;

it('leaves nothing readable on the device', async () => {
  await fillDevice();
  expect(await traces()).toEqual(
    expect.arrayContaining([
      'notebook.db',
      'catalogue.db',
      'poster.png',
      'crashLog',
      'recentQueries',
      'settings',
    ]),
  );
  await wipeEverything();
  expect(await traces()).toEqual([]);
  expect(useRecentQueries.getState().queries).toEqual([]);
  expect(useSettings.getState()).toMatchObject({
    moodId: 'cosy',
    homeLayout: 'magazine',
  });
  expect(notice()).toBe('All your data has been deleted.');
});

it('finishes at the next launch, wherever the app was killed', async () => {
  let step = 0;
  for (let struck = true; struck; step += 1) {
    await fillDevice();
    failAfter(step, 'app killed');
    await wipeEverything();
    struck = mendDisk();
    await finishInterruptedWipe();
    expect(await traces()).toEqual([]);
  }
  expect(step).toBeGreaterThan(7);
}, 60_000);

it('deletes nothing at an ordinary launch', async () => {
  await fillDevice();
  await finishInterruptedWipe();
  expect(await listPosters(0, 1)).toHaveLength(1);
});

it('says when it failed, and does not take later work at the next launch', async () => {
  await fillDevice();
  failAfter(0, 'full disk');
  await wipeEverything();
  expect(notice()).toMatch('could not be deleted');
  await savePoster(aDraft({ name: 'Later' }), somePictures());
  await finishInterruptedWipe();
  expect(await listPosters(0, 1)).toMatchObject([{ name: 'Later' }]);
});

it('lets no request in flight write anything back', async () => {
  await fillDevice();
  const poster = await loadPoster('poster');
  const lateAnswer = cacheWriter();
  jest.mocked(pictureBytes).mockImplementation(async () => {
    await wipeEverything();
    return bytesOf(SECRET);
  });
  await copyMissingPictures();
  await keepOriginal(poster, bytesOf(SECRET));
  await cacheSecret(lateAnswer);
  expect(await traces()).toEqual([]);
});

it('removes a notebook from a newer version too', async () => {
  await placeNotebook(`CREATE TABLE ${SECRET} (x); PRAGMA user_version = 99`);
  await wipeEverything();
  expect([await traces(), await listPosters(0, 1)]).toEqual([[], []]);
});
