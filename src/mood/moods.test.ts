import uniqBy from 'lodash/uniqBy';
import { GENRE } from '@/constants/genres';
import { fitsGenres } from './fitsGenres';
import { findMood, MOODS } from './moods';

const FIRST_SIX = MOODS.slice(0, 6);

it('keeps the colours that the six moods were given', () => {
  expect(
    FIRST_SIX.map(({ name, background, ink, accent }) =>
      [name, background, ink, accent].join(' '),
    ),
  ).toEqual([
    'Cosy #F6ECD6 #3A2A1C #9C3D16',
    'Thrilled #0F2238 #F2F5FA #FF9A62',
    'Melancholy #CBD5DE #1A2532 #27486E',
    'Romantic #FADBDB #47131F #9E1A42',
    'Spooky #15101C #E8EAD9 #9BE564',
    'Dreamy #E3DBFA #261D59 #5232B8',
  ]);
});

it('gives every mood its own id and greeting', () => {
  expect(uniqBy(MOODS, 'id')).toEqual(MOODS);
  expect(uniqBy(MOODS, 'voice.greeting')).toEqual(MOODS);
});

it('falls back to Cosy for an id that it does not know', () => {
  expect(findMood('furious').name).toBe('Cosy');
});

describe('the film rule', () => {
  const moodsFor = (genreIds: number[], mediaType: 'movie' | 'tv' = 'movie') =>
    FIRST_SIX.filter(mood => fitsGenres({ mediaType, genreIds }, mood)).map(
      mood => mood.name,
    );

  it.each([
    ['an action drama', [GENRE.action, GENRE.drama, GENRE.crime], ['Thrilled']],
    ['a horror comedy', [GENRE.horror, GENRE.comedy], []],
    ['an action fantasy', [GENRE.action, GENRE.fantasy], ['Thrilled']],
    ['a romantic comedy', [GENRE.romance, GENRE.comedy], ['Cosy', 'Romantic']],
    ['a horror in space', [GENRE.horror, GENRE.scienceFiction], ['Spooky']],
    ['a film with no genres', [], []],
  ])('files %s', (_, genreIds, moods) => {
    expect(moodsFor(genreIds)).toEqual(moods);
  });

  it('leaves out series, whose genre ids mean other things', () => {
    expect(moodsFor([GENRE.drama], 'tv')).toEqual([]);
  });
});
