import { countCharacters } from '@/utils/text';
import { wrapLines } from './wrapLines';

const wrap = (text: string) =>
  wrapLines(text, line => countCharacters(line) <= 5);

test('lines break at spaces, and where the writer broke them', () => {
  expect(wrap('to be or not\n\nto be')).toEqual([
    'to be',
    'or',
    'not',
    '',
    'to be',
  ]);
});

test('a script with no spaces breaks between whole characters', () => {
  expect(wrap('千と千尋👨‍👩‍👧の神隠し')).toEqual(['千と千尋👨‍👩‍👧', 'の神隠し']);
});
