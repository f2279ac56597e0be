import { act } from '@testing-library/react-native';
import { after, HOUR, launch, pass, skip } from '@test/catalogueHooks';
import { failAfter } from '@test/device/disk';
import { aFilm, createFakeCatalogue } from '@test/fakeCatalogue';
import {
  cacheWriter,
  clearCatalogueCache,
  readCache,
} from '@/services/catalogue/cache/database';
import { sampleCatalogue } from '@/services/catalogue/sample';
import { changeSettings, useSettings } from '@/store/settings';
import type { FilmRef } from '@/types/film';
import { useFilmDetail } from '../useFilmDetail';
import { useFilmList } from '../useFilmList';

const FILM = aFilm(605);
const SERIES = aFilm(605, { mediaType: 'tv', title: 'Series 605' });
let catalogue = createFakeCatalogue();

beforeEach(() => {
  jest.useFakeTimers();
  useSettings.setState(useSettings.getInitialState());
  catalogue = createFakeCatalogue([FILM, SERIES]);
});

async function visit<Result>(useHook: () => Result) {
  const { result, unmount } = await launch(catalogue, useHook);
  unmount();
  return result.current;
}
const visitList = () => visit(() => useFilmList('popular'));
const visitDetail = (film: FilmRef) => visit(() => useFilmDetail(film));

const storedFilms = () =>
  readCache(sql => sql.getAllAsync('SELECT key FROM films'));

it('stores each title once, with film 605 and series 605 apart', async () => {
  await visitList();
  await visit(() => useFilmList('trending'));
  await visitDetail(FILM);
  expect((await visitDetail(SERIES)).detail?.title).toBe('Series 605');
  expect((await visitDetail(FILM)).detail?.title).toBe('Film 605');
  expect(await storedFilms()).toHaveLength(2);
});

it('reuses a detail for 24 hours, then shows it while it fails to refresh', async () => {
  const { detail } = await visitDetail(FILM);
  catalogue.failWith('server');
  skip(24 * HOUR - 1000);
  expect(await visitDetail(FILM)).toMatchObject({ detail, failure: null });
  skip(1000);
  expect(await visitDetail(FILM)).toMatchObject({
    detail,
    failure: { kind: 'server' },
  });
});

it('lets no list row erase what a detail filled in', async () => {
  const { detail } = await visitDetail(FILM);
  const bareRow = { ...FILM, overview: '', posterPath: null, rating: 9 };
  catalogue.list.mockResolvedValue({ films: [bareRow], nextPage: null });

  expect((await visitList()).films).toEqual([
    { ...FILM, tagline: 'Tagline 605', rating: 9 },
  ]);
  expect((await visitDetail(FILM)).detail).toEqual({ ...detail, rating: 9 });
});

it('gives a card on show its tagline when the detail arrives', async () => {
  const { result } = await launch(catalogue, () => {
    useFilmDetail(FILM);
    return useFilmList('popular');
  });
  expect(result.current.films.map(film => film.tagline)).toEqual([
    'Tagline 605',
    '',
  ]);
});

it.each([{ language: 'de-DE' }, { region: 'DE' }])(
  'asks again at once after a change to %j',
  async change => {
    await launch(catalogue, () => useFilmList('popular'));
    await act(async () => changeSettings(change));
    await pass();
    expect(catalogue.list).toHaveBeenLastCalledWith(
      'popular',
      1,
      expect.objectContaining(change),
    );
  },
);

it('asks again when the clock has been put back', async () => {
  await visitList();
  skip(-HOUR);
  await visitList();
  expect(catalogue.list).toHaveBeenCalledTimes(2);
});

it('neither shows nor keeps anything after 180 days', async () => {
  await visitList();
  catalogue.failWith('unreachable');
  skip(180 * 24 * HOUR - 1000);
  expect((await visitList()).films).toHaveLength(2);

  skip(2000);
  const { result } = await launch(catalogue, () => useFilmList('popular'));
  expect(result.current.films).toEqual([]);
  await pass(5000);
  expect(await storedFilms()).toEqual([]);
});

it('still shows films when the disk is full', async () => {
  failAfter(0, 'full disk');
  expect((await visitList()).films).toHaveLength(2);
});

it('replaces a damaged record', async () => {
  await visitList();
  await cacheWriter()(sql => sql.runAsync("UPDATE films SET summary = '{'"));
  expect((await visitList()).films).toHaveLength(2);
  await visitList();
  expect(catalogue.list).toHaveBeenCalledTimes(2);
});

it('lets no request in flight write back after a clear', async () => {
  const answer = { films: [FILM], nextPage: null };
  catalogue.list.mockImplementation(() => after(500, answer));
  await launch(catalogue, () => useFilmList('popular'));
  await clearCatalogueCache();
  await pass(500);
  expect(await storedFilms()).toEqual([]);
});

it('keeps the sample out, and opens its titles beside another catalogue', async () => {
  const { result } = await launch(sampleCatalogue, () =>
    useFilmList('popular'),
  );
  const [sampleFilm = FILM] = result.current.films;

  expect((await visitDetail(sampleFilm)).detail?.title).toBe(sampleFilm.title);
  expect(catalogue.detail).not.toHaveBeenCalled();
  expect(await storedFilms()).toEqual([]);
});
