import { readFileSync, writeFileSync } from 'node:fs';
import { databasePath } from '@test/device/sqlite';
import { aDraft, bytesOf, placeNotebook, somePictures } from '@test/notebook';
import { STICKERS } from '@/poster/stickers';
import { listFiles, writeFile } from '@/services/device/files';
import { notebook } from './database';
import { explainFailure } from './failures';
import { sweepStrayPictures } from './pictures';
import { listPosters, loadPoster, savePoster } from './posters';
import { listSavedFilms } from './savedFilms';

const FORMAT_1 = readFileSync('test/fixtures/notebookFormat1.sql', 'utf8');
const PICTURES = [
  'base',
  'film-copy',
  'shared-thumbnail',
  'small-base',
  'thumbnail',
];

beforeEach(() =>
  Promise.all(
    [...PICTURES, 'stray'].map(name => writeFile(name, bytesOf(name))),
  ),
);

describe('a notebook in format 1', () => {
  beforeEach(() => placeNotebook(FORMAT_1));

  it('keeps its films and notes', async () => {
    expect(await listSavedFilms(0, 10)).toMatchObject([
      { tmdbId: -1, title: '千と千尋の神隠し' },
      { mediaType: 'tv', tmdbId: 605, posterPath: null, note: '' },
      {
        mediaType: 'movie',
        tmdbId: 605,
        posterCopy: 'film-copy',
        note: "Sam's pick 🍿\nRained all night.",
      },
    ]);
  });

  it('opens every poster with its filter', async () => {
    const entries = await listPosters(0, 20);
    const posters = await Promise.all(entries.map(({ id }) => loadPoster(id)));
    expect(posters.map(({ filter }) => filter.preset).join(' ')).toBe(
      'sepia dreamy spooky romantic melancholy thrilled cosy none noir',
    );
  });

  it('keeps every kind of layer, and has art for each sticker', async () => {
    const { layers, ...poster } = await loadPoster('full');
    expect(poster).toMatchObject({
      baseImagePath: 'base',
      hasOriginal: true,
      crop: 0.25,
    });
    expect(layers.slice(0, 5)).toMatchObject([
      { points: [20, 30, 80.5, 90, 140, 60], width: 12, color: '#9C3D16' },
      { points: [50, 50], color: null },
      { text: 'Amélie 🎬', font: 'caveat', size: 12, x: 180, rotation: -8 },
      { text: 'Two\nlines', font: 'patrickHand' },
      { font: 'marker', size: 96 },
    ]);
    const drawable = layers.filter(
      layer =>
        layer.type === 'sticker' &&
        STICKERS.some(({ id }) => id === layer.stickerId),
    );
    expect(drawable).toHaveLength(16);
  });

  it('takes a new poster', async () => {
    const poster = await savePoster(
      aDraft({ name: 'Sabrina' }),
      somePictures(),
    );
    expect(poster.name).toBe('Sabrina (9)');
  });

  it('loses only stray files to a sweep', async () => {
    await sweepStrayPictures();
    expect((await listFiles()).sort()).toEqual(PICTURES);
  });
});

it('leaves a notebook from a newer version untouched, and says why', async () => {
  await placeNotebook(`${FORMAT_1} PRAGMA user_version = 99`);
  const file = readFileSync(databasePath('notebook.db'));
  for (const attempt of [
    listPosters(0, 1),
    savePoster(aDraft(), somePictures()),
    sweepStrayPictures(),
  ].map(each => each.catch(explainFailure))) {
    expect(await attempt).toMatch('a newer version');
  }
  expect(readFileSync(databasePath('notebook.db'))).toEqual(file);
  expect(await listFiles()).toHaveLength(PICTURES.length + 1);
});

it('leaves a file that is no database untouched, until it is erased', async () => {
  const scribble = 'Not a database. '.repeat(99);
  await notebook.erase();
  writeFileSync(databasePath('notebook.db'), scribble);
  expect(await sweepStrayPictures().catch(explainFailure)).toMatch('damaged');
  expect(readFileSync(databasePath('notebook.db'), 'utf8')).toBe(scribble);
  expect(await listFiles()).toHaveLength(PICTURES.length + 1);
  await notebook.erase();
  expect(await listPosters(0, 1)).toEqual([]);
});
