import LANGUAGES from '@/constants/languages.json';
import REGIONS from '@/constants/regions.json';

interface PhoneLocale {
  languageTag: string;
  regionCode: string | null;
}

const LANGUAGE_TAGS = Object.keys(LANGUAGES);

/** Codes that phones use where the catalogue has another. */
const ALIASES: Record<string, string> = {
  nb: 'no',
  nn: 'no',
  fil: 'tl',
  iw: 'he',
  in: 'id',
};

/** Which of a language's variants serves the places that have none of their own. */
const WIDEST = ['en-US', 'es-MX', 'fr-FR', 'pt-PT', 'zh-CN'];

export const nearestRegion = ({ regionCode }: PhoneLocale) =>
  regionCode && regionCode in REGIONS ? regionCode : 'US';

/** The listed language closest to the phone's, such as zh-TW for zh-Hant-US. */
export function nearestLanguage({ languageTag, regionCode }: PhoneLocale) {
  const [code = '', ...rest] = languageTag.split('-');
  const variants = LANGUAGE_TAGS.filter(tag =>
    tag.startsWith(`${ALIASES[code] ?? code}-`),
  );
  const places = rest.includes('Hans')
    ? ['CN']
    : [...rest, ...(rest.includes('Hant') ? ['TW'] : []), regionCode];
  const inPlace = places.flatMap(place =>
    variants.filter(tag => tag.endsWith(`-${place}`)),
  );
  return (
    inPlace[0] ??
    variants.find(tag => WIDEST.includes(tag)) ??
    variants[0] ??
    'en-US'
  );
}
