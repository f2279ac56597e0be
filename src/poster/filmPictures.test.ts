import { filmPictures } from './filmPictures';

test('backdrops come before posters, each once, with the poster’s own among them', () => {
  const pictures = filmPictures(
    {
      backdropPath: '/b2',
      posterPath: '/p1',
      backdropPaths: ['/b1', '/b2'],
      posterPaths: ['/p1'],
    },
    { path: '/own', kind: 'backdrop' },
  );
  expect(pictures.map(({ path }) => path)).toEqual([
    '/b2',
    '/b1',
    '/own',
    '/p1',
  ]);
});

test('a film can have none', () => {
  expect(filmPictures({ backdropPath: null, posterPath: null })).toEqual([]);
});
