import { renderHook } from '@testing-library/react-native';
import { HOUR, launch, pass, skip } from '@test/catalogueHooks';
import { aFilm, createFakeCatalogue } from '@test/fakeCatalogue';
import { spooky } from '@/mood/records/spooky';
import * as cache from '@/services/catalogue/load';
import { changeSettings, useSettings } from '@/store/settings';
import type { FilmList } from '@/types/film';
import { useFilmList } from './useFilmList';
import { useLaunch } from './useLaunch';

let catalogue = createFakeCatalogue();

beforeEach(() => {
  jest.useFakeTimers();
  changeSettings(useSettings.getInitialState());
  catalogue = createFakeCatalogue([aFilm(4)]);
});
afterEach(() => jest.restoreAllMocks());

async function leaveInCache(list: FilmList) {
  (await launch(catalogue, () => useFilmList(list))).unmount();
  catalogue.list.mockClear();
}

/** The ids that Home's list holds at each of its renders. */
async function relaunch(list: FilmList) {
  const { result } = renderHook(() => useLaunch(catalogue));
  await pass();
  if (result.current?.phase !== 'ready') throw new Error('It did not open.');
  const renders: number[][] = [];
  await launch(
    catalogue,
    () => renders.push(useFilmList(list).films.map(film => film.tmdbId)),
    { client: result.current.client },
  );
  return renders;
}

it.each([
  ['magazine', 'trending'],
  ['mood', spooky],
] as const)(
  'has the cached films in the first render of the %s layout',
  async (homeLayout, list) => {
    changeSettings({ homeLayout, moodId: spooky.id });
    await leaveInCache(list);

    expect((await relaunch(list))[0]).toEqual([4]);
    expect(catalogue.list).not.toHaveBeenCalled();
  },
);

it.each([
  ['have expired', 7 * HOUR],
  ['are dated in the future', -HOUR],
])('opens on films that %s, then refreshes them', async (_, age) => {
  await leaveInCache('trending');
  skip(age);
  catalogue.list.mockResolvedValue({ films: [aFilm(9)], nextPage: null });

  const renders = await relaunch('trending');
  expect([renders[0], renders.at(-1)]).toEqual([[4], [9]]);
});

it('opens without a cache that does not answer', async () => {
  jest.spyOn(cache, 'readPage').mockReturnValue(new Promise(() => {}));
  const { result } = renderHook(() => useLaunch(catalogue));
  await pass(999);
  expect(result.current).toBeUndefined();
  await pass(1);
  expect(result.current?.phase).toBe('ready');
});
