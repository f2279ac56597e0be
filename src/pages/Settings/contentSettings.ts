import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import LANGUAGES from '@/constants/languages.json';
import REGIONS from '@/constants/regions.json';
import type { ContentSetting } from '@/types/routes';
import { foldCase } from '@/utils/text';

/** Names by code. They are bundled, as phones have no `Intl.DisplayNames`. */
type Names = Record<string, string>;

export const CONTENT_SETTINGS: Record<
  ContentSetting,
  { title: string; purpose: string; names: Names }
> = {
  region: {
    title: 'Region',
    purpose: 'Decides what is now playing, popular and upcoming.',
    names: REGIONS,
  },
  language: {
    title: 'Language',
    purpose:
      'For titles, overviews and trailers. What has no translation appears in English.',
    names: LANGUAGES,
  },
};

const plain = (text: string) => deburr(foldCase(text)).replaceAll('’', "'");

/** The choices that fit what was typed. The current one leads, or one whose code was typed. */
export function findChoices(names: Names, typed: string, current: string) {
  const words = plain(typed);
  const fitting = Object.entries(names)
    .map(([code, name]) => ({ code, name, isTyped: plain(code) === words }))
    .filter(({ name, isTyped }) => isTyped || plain(name).includes(words));
  return sortBy(fitting, ({ code, isTyped }) => !isTyped && code !== current);
}
