import { act } from '@testing-library/react-native';
import range from 'lodash/range';
import { after, launch, pass } from '@test/catalogueHooks';
import { aFilm, createFakeCatalogue } from '@test/fakeCatalogue';
import { useFilmSearch } from './useFilmSearch';

let catalogue = createFakeCatalogue();

beforeEach(() => {
  jest.useFakeTimers();
  catalogue = createFakeCatalogue();
});

async function openSearch() {
  const { result, rerender } = await launch(catalogue, useFilmSearch, {
    initialProps: '',
  });
  return {
    now: () => result.current,
    async type(text: string, pause = 300) {
      rerender(text);
      await pass(pause);
    },
  };
}

const asked = () => catalogue.search.mock.calls.map(([query]) => query);

it('asks only after a pause of 300 ms', async () => {
  const search = await openSearch();
  await search.type('fi', 299);
  await search.type('film', 299);
  expect(asked()).toEqual([]);
  await pass(1);
  expect(asked()).toEqual(['film']);
});

it.each(['a', ' a  ', '👨‍👩‍👧', 'e\u0301'])(
  'does not search for the single character %j',
  async text => {
    await (await openSearch()).type(text);
    expect(asked()).toEqual([]);
  },
);

it('takes other spacing and case for the same search', async () => {
  const search = await openSearch();
  await search.type('  Film   1 ');
  await search.type('FILM 1');
  expect(asked()).toEqual(['Film 1']);
  expect(search.now().films).toHaveLength(11);
});

it('never lets a slow old answer replace a newer one', async () => {
  const search = await openSearch();
  catalogue.search.mockImplementationOnce(() =>
    after(2000, { films: [aFilm(999)], nextPage: null }),
  );
  await search.type('old');
  await search.type('film 50');
  await pass(2000);
  expect(search.now().films).toMatchObject([{ tmdbId: 50 }]);
});

it('makes pages of twenty out of short ones', async () => {
  catalogue.search.mockImplementation(async (_, page) => ({
    films: range(15).map(row => aFilm(page * 100 + row)),
    nextPage: page < 3 ? page + 1 : null,
  }));
  const search = await openSearch();
  await search.type('any');

  const counts = [];
  for (let asks = 0; asks < 3; asks++) {
    counts.push(search.now().films.length);
    act(() => search.now().loadMore());
    await pass();
  }
  expect(counts).toEqual([20, 40, 45]);
});
