import sortBy from 'lodash/sortBy';
import { TITLES } from './lists';

const plainWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Titles that hold every word of the query, whatever its case, spacing, accents
 * and punctuation. Those that start with it come first.
 */
export function searchTitles(query: string) {
  const words = plainWords(query);
  if (words.length === 0) return [];
  const matches = TITLES.map(title => ({
    title,
    letters: plainWords(title.title).join(''),
  })).filter(({ letters }) => words.every(word => letters.includes(word)));
  return sortBy(
    matches,
    ({ letters }) => !letters.startsWith(words.join('')),
  ).map(({ title }) => title);
}
