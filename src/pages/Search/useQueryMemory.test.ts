import { renderHook } from '@testing-library/react-native';
import range from 'lodash/range';
import { forgetRecentQueries, useRecentQueries } from '@/store/recentQueries';
import { useQueryMemory } from './useQueryMemory';

beforeEach(() => {
  forgetRecentQueries();
});

/** Each text stays in the field long enough to find something. */
function recentAfterTyping(texts: string[]) {
  const { rerender } = renderHook(
    (text: string) => useQueryMemory(text, text.length > 1 ? text : ''),
    { initialProps: '' },
  );
  texts.forEach(rerender);
  return useRecentQueries.getState().queries.map(query => query.text);
}

it.each([
  ['half-typed words', ['al', 'ali', 'alien'], ['alien']],
  ['a word being rubbed out', ['alien', 'alie', 'al', ''], ['alien']],
  ['a change of case', ['alien', '', 'jaws', '', 'ALIEN'], ['ALIEN', 'jaws']],
  ['Korean syllables being built', ['기새', '기생', '기생충'], ['기생충']],
  ['a longer title, typed anew', ['alien', '', 'aliens'], ['aliens', 'alien']],
  [
    'another word from the same letter',
    ['alien', 'a', 'amelie'],
    ['amelie', 'alien'],
  ],
])('handles %s', (_, texts, recent) => {
  expect(recentAfterTyping(texts)).toEqual(recent);
});

it('keeps the ten newest', () => {
  const texts = range(12).map(number => `${number} films`);
  expect(recentAfterTyping(texts)).toEqual(texts.slice(2).reverse());
});
