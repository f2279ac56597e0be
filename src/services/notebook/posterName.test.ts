import { uniquePosterName } from './posterName';

const LONG = 'The Assassination of Jesse James by the Coward Robert Ford';
const FAMILY = '👨‍👩‍👧';

it.each([
  ['Alien', [], 'Alien'],
  ['  Alien \n Nation ', [], 'Alien Nation'],
  ['   ', [], 'Untitled'],
  ['Alien', ['ALIEN'], 'Alien (2)'],
  ['Ame\u0301lie', ['amélie'], 'Ame\u0301lie (2)'],
  ['Alien', ['Alien', 'alien (2)'], 'Alien (3)'],
  ['Alien (2)', ['Alien', 'Alien (2)'], 'Alien (3)'],
  ['Dune (2021)', ['Dune (2021)'], 'Dune (2021) (2)'],
  [LONG, [], 'The Assassination of Jesse James by the'],
  [
    LONG,
    ['The Assassination of Jesse James by the'],
    'The Assassination of Jesse James by (2)',
  ],
  [FAMILY.repeat(41), [FAMILY.repeat(40)], `${FAMILY.repeat(36)} (2)`],
])('names %j beside %j', (wanted, others, name) => {
  expect(uniquePosterName(wanted, others)).toBe(name);
});
