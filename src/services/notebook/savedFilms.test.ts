import { bytesOf } from '@test/notebook';
import { listFiles, readFile } from '@/services/device/files';
import { pictureBytes } from '@/services/device/pictureBytes';
import {
  copyMissingPictures,
  findSavedFilm,
  listSavedFilms,
  removeSavedFilm,
  saveFilm,
  writeNote,
} from './savedFilms';

jest.mock('@/services/device/pictureBytes');
const download = jest.mocked(pictureBytes);
beforeEach(() => download.mockReset().mockResolvedValue(bytesOf('picture')));

const FILM = {
  mediaType: 'movie',
  tmdbId: 605,
  title: 'The Matrix Revolutions',
  posterPath: '/matrix.jpg',
} as const;
const SERIES = {
  mediaType: 'tv',
  tmdbId: 605,
  title: 'Sabrina',
  posterPath: '/sabrina.jpg',
} as const;

const titles = async (offset = 0) =>
  (await listSavedFilms(offset, 10)).map(({ title }) => title);

it('keeps a film and a series with one id apart, newest first', async () => {
  await saveFilm(FILM);
  await saveFilm(SERIES);
  expect(await titles()).toEqual([SERIES.title, FILM.title]);
  expect(await titles(1)).toEqual([FILM.title]);
  await removeSavedFilm(SERIES);
  expect(await titles()).toEqual([FILM.title]);
});

it('does nothing when a film is saved again', async () => {
  await saveFilm(FILM);
  await writeNote(FILM, 'With Sam');
  const before = await listSavedFilms(0, 10);
  await Promise.all([saveFilm(FILM), saveFilm(FILM)]);
  expect(await listSavedFilms(0, 10)).toEqual(before);
});

it('trims a note, and holds it to 280 characters as people see them', async () => {
  const full = '👨‍👩‍👧'.repeat(280);
  await saveFilm(FILM);
  await writeNote(FILM, `  ${full}\n`);
  await expect(writeNote(FILM, `${full}!`)).rejects.toThrow('280 characters');
  expect(await findSavedFilm(FILM)).toMatchObject({ note: full });
});

it('says so when a note has no film to go to', async () => {
  await expect(writeNote(FILM, 'Late')).rejects.toThrow('no longer');
});

describe("a saved film's picture", () => {
  it('is copied once, and leaves with the film', async () => {
    await saveFilm(FILM);
    await Promise.all([copyMissingPictures(), copyMissingPictures()]);
    const { posterCopy } = (await findSavedFilm(FILM))!;
    expect(await listFiles()).toEqual([posterCopy]);
    expect(await readFile(posterCopy!)).toEqual(bytesOf('picture'));
    await removeSavedFilm(FILM);
    expect(await listFiles()).toEqual([]);
  });

  it('is fetched later when its download fails, and holds up no other', async () => {
    await saveFilm(FILM);
    await saveFilm(SERIES);
    download.mockRejectedValueOnce(new Error('Network Error'));
    await copyMissingPictures();
    expect(await listFiles()).toHaveLength(1);
    await copyMissingPictures();
    expect(await listFiles()).toHaveLength(2);
    expect(download).toHaveBeenCalledTimes(3);
  });

  it('is dropped when the film goes during the download', async () => {
    await saveFilm(FILM);
    download.mockImplementation(async () => {
      await removeSavedFilm(FILM);
      return bytesOf('picture');
    });
    await copyMissingPictures();
    expect([await titles(), await listFiles()]).toEqual([[], []]);
  });
});
