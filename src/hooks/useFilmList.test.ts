import { act } from '@testing-library/react-native';
import range from 'lodash/range';
import { after, HOUR, launch, pass, skip } from '@test/catalogueHooks';
import { setConnected } from '@test/device/network';
import { aFilm, createFakeCatalogue } from '@test/fakeCatalogue';
import { GENRE } from '@/constants/genres';
import type { FilmList } from '@/types/film';
import { useFilmList } from './useFilmList';

let catalogue = createFakeCatalogue();

beforeEach(() => {
  jest.useFakeTimers();
  catalogue = createFakeCatalogue();
});

async function open(list: FilmList = 'trending') {
  const { result, unmount } = await launch(catalogue, () => useFilmList(list));
  return {
    now: () => result.current,
    ids: () => result.current.films.map(film => film.tmdbId),
    quit: unmount,
    async use(action: 'loadMore' | 'refresh' | 'retry' | 'holdOrder') {
      act(() => result.current[action]());
      await pass();
    },
  };
}

const page = (ids: number[], nextPage: number | null = null) => ({
  films: ids.map(id => aFilm(id)),
  nextPage,
});

/** Leaves two pages in the cache, too old to use as they are. */
async function leaveStalePages() {
  const earlier = await open();
  await earlier.use('loadMore');
  earlier.quit();
  skip(6 * HOUR);
}

describe('paging', () => {
  it('goes on to a clean end', async () => {
    const list = await open();
    expect(list.ids()).toEqual(range(1, 21));
    for (let asks = 0; asks < 4; asks++) await list.use('loadMore');

    expect(list.ids()).toEqual(range(1, 51));
    expect(list.now()).toMatchObject({ isComplete: true });
    expect(catalogue.list).toHaveBeenCalledTimes(3);
  });

  it('shows no title twice, and reads past pages that add nothing', async () => {
    catalogue.list
      .mockResolvedValueOnce(page([], 2))
      .mockResolvedValueOnce(page([1, 2], 3))
      .mockResolvedValueOnce(page([2], 4))
      .mockResolvedValueOnce(page([1, 3], 5));
    const list = await open();
    await list.use('loadMore');
    expect(list.ids()).toEqual([1, 2, 3]);
  });

  it('keeps its titles when the next page fails, and waits for Retry', async () => {
    const list = await open();
    catalogue.failWith('server');
    await list.use('loadMore');
    await list.use('loadMore');
    expect(list.now().failure?.kind).toBe('server');
    expect(catalogue.list).toHaveBeenCalledTimes(2);

    catalogue.failWith(null);
    await list.use('retry');
    expect(list.ids()).toEqual(range(1, 41));
    expect(list.now().failure).toBeNull();
  });
});

describe('after a relaunch', () => {
  it('makes no request for six hours', async () => {
    (await open()).quit();
    skip(6 * HOUR - 1000);
    expect((await open()).ids()).toHaveLength(20);
    expect(catalogue.list).toHaveBeenCalledTimes(1);
  });

  it('shows a stale list at once, then the new one', async () => {
    await leaveStalePages();
    catalogue.list.mockImplementation(() => after(500, page([99, 1])));
    const list = await open();
    expect(list.ids()).toEqual(range(1, 21));
    await pass(500);
    expect(list.ids()).toEqual([99, 1]);
  });

  it('moves nothing once the reader has started to scroll', async () => {
    await leaveStalePages();
    catalogue.list.mockImplementation(() => after(500, page([99, 1])));
    const list = await open();
    await list.use('holdOrder');
    await pass(500);
    expect(list.ids()).toEqual([...range(1, 21), 99]);

    await list.use('refresh');
    await pass(500);
    expect(list.ids()).toEqual([99, 1]);
  });

  it('pages through a stale list offline, and recovers by itself', async () => {
    await leaveStalePages();
    catalogue.failWith('unreachable');
    setConnected(false);
    const list = await open();
    await list.use('loadMore');
    expect(list.ids()).toEqual(range(1, 41));
    expect(list.now().failure?.kind).toBe('offline');

    catalogue.failWith(null);
    act(() => setConnected(true));
    await pass();
    expect(list.now().failure).toBeNull();
  });

  it("stands in the cached films that fit while a mood's list fails", async () => {
    (await open()).quit();
    catalogue.failWith('server');
    const list = await open({ genreIds: [GENRE.horror], excludedGenreIds: [] });
    expect(list.ids()).toEqual([4, 10, 16]);
    expect(list.now().failure?.kind).toBe('server');
  });
});

describe('pulling to refresh', () => {
  it('asks for the first page alone, however fresh the cache', async () => {
    const list = await open();
    await list.use('loadMore');
    catalogue.list.mockClear().mockResolvedValueOnce(page([99], 2));
    await list.use('refresh');
    expect(list.ids()).toEqual([99]);
    expect(catalogue.list).toHaveBeenCalledTimes(1);
  });

  it('is not undone by a scroll that began on the old list', async () => {
    const list = await open();
    const { holdOrder } = list.now();
    catalogue.list.mockResolvedValueOnce(page([99]));
    await list.use('refresh');
    act(holdOrder);
    expect(list.ids()).toEqual([99]);
  });

  it('loses nothing when it fails', async () => {
    const list = await open();
    await list.use('loadMore');
    catalogue.failWith('timeout');
    await list.use('refresh');
    expect(list.ids()).toEqual(range(1, 41));
    expect(list.now()).toMatchObject({
      failure: { kind: 'timeout' },
      isRefreshing: false,
    });
  });

  it('is what Retry repeats, when it was what failed', async () => {
    const list = await open();
    catalogue.failWith('timeout');
    await list.use('refresh');
    catalogue.list.mockResolvedValueOnce(page([99]));
    await list.use('retry');
    expect(list.ids()).toEqual([99]);
  });
});

describe('failing', () => {
  it('waits 2 s, then 4 s, then gives up on a 429', async () => {
    catalogue.failWith('rateLimited');
    const list = await open();
    const tries = [];
    for (const wait of [1999, 1, 3999, 1, 60_000]) {
      await pass(wait);
      tries.push(catalogue.list.mock.calls.length);
    }
    expect(tries).toEqual([1, 2, 2, 3, 3]);
    expect(list.now().failure?.kind).toBe('rateLimited');
  });

  it.each(['unauthorised', 'unreachable'] as const)(
    'reports %s at once, and not as an empty list',
    async kind => {
      catalogue.failWith(kind);
      expect((await open()).now()).toMatchObject({
        failure: { kind },
        isLoading: false,
        isComplete: false,
      });
    },
  );
});
