import { aFilm } from '@test/fakeCatalogue';
import { factsLine } from './facts';

it.each([
  [{}, 136, '1999 · 2 h 16 min · ★ 7.5'],
  [{}, 120, '1999 · 2 h · ★ 7.5'],
  [{ rating: 0 }, 45, '1999 · 45 min'],
  [{ mediaType: 'tv' }, 45, '1999 · Series · ★ 7.5'],
  [{ year: null, rating: 0 }, null, ''],
] as const)('writes %j with runtime %p as %j', (change, runtime, line) => {
  expect(factsLine(aFilm(1, change), runtime).replace(/\s/g, ' ')).toBe(line);
});
