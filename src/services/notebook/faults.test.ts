import { failAfter, mendDisk, type Fault } from '@test/device/disk';
import { reopenDatabases } from '@test/device/sqlite';
import { aDraft, bytesOf, somePictures } from '@test/notebook';
import { listFiles, readFile } from '@/services/device/files';
import { notebook } from './database';
import { explainFailure } from './failures';
import { sweepStrayPictures } from './pictures';
import {
  deletePoster,
  duplicatePoster,
  keepOriginal,
  listPosters,
  loadPoster,
  renamePoster,
  savePoster,
} from './posters';
import {
  copyMissingPictures,
  listSavedFilms,
  removeSavedFilm,
  saveFilm,
  writeNote,
} from './savedFilms';

jest.mock('@/services/device/pictureBytes', () => ({
  pictureBytes: async () => new Uint8Array([1, 2, 3]),
}));

const DRAFT = aDraft({ id: 'first' });
const FILM = {
  mediaType: 'movie',
  tmdbId: 348,
  title: 'Alien',
  posterPath: '/alien.jpg',
} as const;

const CHANGES: Record<string, () => Promise<unknown>> = {
  'a first save': () => savePoster(aDraft(), somePictures('new', 'new')),
  'an edit': () =>
    savePoster(
      { ...DRAFT, layers: [], picture: { path: '/egg.jpg', kind: 'poster' } },
      somePictures('egg', 'edited'),
    ),
  'the swap to the original': async () =>
    keepOriginal(await loadPoster(DRAFT.id), bytesOf('original')),
  'a rename': () => renamePoster(DRAFT.id, 'For Dad'),
  'a duplicate': () => duplicatePoster(DRAFT.id),
  'a delete': () => deletePoster(DRAFT.id),
  'saving a film': () => saveFilm({ ...FILM, tmdbId: 679 }),
  'a note': () => writeNote(FILM, 'With Sam'),
  'removing a film': () => removeSavedFilm(FILM),
};

async function startingNotebook() {
  await notebook.erase();
  await sweepStrayPictures();
  await savePoster(DRAFT, somePictures('small'));
  await saveFilm(FILM);
  await copyMissingPictures();
}

/** All that the user could see, with each file's content in place of its random name. */
async function contents() {
  const read = async (name: string | null) =>
    name && [...(await readFile(name))];
  const entries = await listPosters(0, 10);
  const posters = await Promise.all(entries.map(({ id }) => loadPoster(id)));
  const films = await listSavedFilms(0, 10);
  return Promise.all([
    ...posters.map(async ({ id, createdAt, updatedAt, ...poster }) => ({
      ...poster,
      baseImagePath: await read(poster.baseImagePath),
      thumbnailUri: await read(poster.thumbnailUri),
    })),
    ...films.map(async ({ savedAt, ...film }) => ({
      ...film,
      posterCopy: await read(film.posterCopy),
    })),
  ]);
}

async function afterRelaunch() {
  reopenDatabases();
  await sweepStrayPictures();
  return { contents: await contents(), files: (await listFiles()).length };
}

describe.each<Fault>(['full disk', 'app killed'])('%s', fault => {
  it.each(Object.entries(CHANGES))(
    'at each step of %s leaves the old notebook or the new',
    async (_, change) => {
      await startingNotebook();
      const before = await afterRelaunch();
      await change();
      const after = await afterRelaunch();
      expect(after).not.toEqual(before);

      let step = 0;
      for (let struck = true; struck; step += 1) {
        await startingNotebook();
        failAfter(step, fault);
        const [outcome] = await Promise.allSettled([change()]);
        struck = mendDisk();
        expect(await afterRelaunch()).toEqual(
          outcome.status === 'fulfilled' ? after : before,
        );
      }
      expect(step).toBeGreaterThan(3);
    },
    60_000,
  );
});

it('names a full disk, leaves no half-written file, and saves on the next try', async () => {
  await startingNotebook();
  const files = await listFiles();
  const save = () => savePoster(aDraft({ id: 'second' }), somePictures());
  failAfter(2, 'full disk');
  expect(await save().catch(explainFailure)).toMatch('out of space');
  expect(await listFiles()).toEqual(files);
  expect(await save()).toMatchObject({ name: 'Alien (2)' });
});

it('never sweeps away the pictures of a save that is under way', async () => {
  await startingNotebook();
  const [, poster] = await Promise.all([
    sweepStrayPictures(),
    savePoster(aDraft(), somePictures()),
    sweepStrayPictures(),
  ]);
  expect(await readFile(poster.thumbnailUri)).toEqual(bytesOf('thumbnail'));
});
