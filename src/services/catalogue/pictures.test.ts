import { pictureUri } from './pictures';

it.each([
  ['poster', 80, 'w92'],
  ['poster', 360, 'w342'],
  ['poster', 510, 'w500'],
  ['poster', 2000, 'w780'],
  ['backdrop', 390, 'w780'],
  ['backdrop', 2400, 'w1280'],
  ['backdrop', Infinity, 'original'],
] as const)('fetches a %s shown %d pixels wide as %s', (kind, width, size) => {
  expect(pictureUri('/abc.jpg', kind, width)).toBe(
    `https://image.tmdb.org/t/p/${size}/abc.jpg`,
  );
});
