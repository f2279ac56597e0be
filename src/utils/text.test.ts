import { countCharacters, cutAtWord, cutToCharacters, foldCase } from './text';

const FAMILY = '👨‍👩‍👧';

it('counts characters as people see them', () => {
  expect(countCharacters(`e\u0301${FAMILY}🇫🇷`)).toBe(3);
});

it('never splits an emoji', () => {
  expect(cutToCharacters(`a${FAMILY}b`, 2)).toBe(`a${FAMILY}`);
});

it('folds case, spacing and the two spellings of an accent', () => {
  expect(foldCase('  AME\u0301LIE\n Poulain ')).toBe('amélie poulain');
});

it.each([
  ['Short enough.', 'Short enough.'],
  ['A conductor, on her final shift', 'A conductor…'],
  ['千と千尋の神隠しは宮崎駿の長編映画です', '千と千尋の神隠しは宮崎駿の…'],
])('cuts %j at a word', (text, cut) => {
  expect(cutAtWord(text, 14)).toBe(cut);
});
