export const ENGLISH = 'en-US';

/** `de` of `de-AT`: pictures and videos are tagged with no more than this. */
export const baseLanguage = (tag: string) => tag.slice(0, 2).toLowerCase();

export const isEnglish = (tag: string) => baseLanguage(tag) === 'en';

/** TMDB takes a language and a country, where a phone may say `zh-Hans-CN` or `es-419`. */
export function tmdbLanguage(tag: string) {
  const [language, ...rest] = tag.split('-');
  return [language, ...rest.filter(part => /^[A-Z]{2}$/.test(part))].join('-');
}
