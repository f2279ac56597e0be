import { cutToCharacters, foldCase, tidySpaces } from '@/utils/text';

export const MAX_NAME_LENGTH = 40;

/** Up to three digits, so that the year in "Dune (2021)" stays. */
const COPY_NUMBER = / \(\d{1,3}\)$/;

const fit = (text: string, suffix = '') =>
  cutToCharacters(text, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;

export function uniquePosterName(wanted: string, others: readonly string[]) {
  const taken = new Set(others.map(foldCase));
  let name = fit(tidySpaces(wanted) || 'Untitled');
  const stem = name.replace(COPY_NUMBER, '');
  for (let copy = 2; taken.has(foldCase(name)); copy += 1) {
    name = fit(stem, ` (${copy})`);
  }
  return name;
}
