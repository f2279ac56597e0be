import { nearestLanguage, nearestRegion } from './contentLocale';

it.each([
  ['en-GB', 'GB', 'en-GB', 'GB'],
  ['en-US', 'GB', 'en-US', 'GB'],
  ['en-IN', 'IN', 'en-US', 'IN'],
  ['de-AT', 'AT', 'de-DE', 'AT'],
  ['de', null, 'de-DE', 'US'],
  ['es-419', '419', 'es-MX', 'US'],
  ['es', 'ES', 'es-ES', 'ES'],
  ['nb-NO', 'NO', 'no-NO', 'NO'],
  ['zh-Hans-HK', 'HK', 'zh-CN', 'HK'],
  ['zh-Hant-HK', 'HK', 'zh-HK', 'HK'],
  ['zh-Hant-US', 'US', 'zh-TW', 'US'],
  ['haw-US', 'US', 'en-US', 'US'],
])(
  'starts a phone set to %s in %s',
  (languageTag, regionCode, language, region) => {
    const phone = { languageTag, regionCode };
    expect([nearestLanguage(phone), nearestRegion(phone)]).toEqual([
      language,
      region,
    ]);
  },
);
