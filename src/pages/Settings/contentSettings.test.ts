import { CONTENT_SETTINGS, findChoices } from './contentSettings';

it.each([
  ['region', '', 'JP'],
  ['region', ' TURKIYE ', 'TR'],
  ['region', "cote d'iv", 'CI'],
  ['region', 'us', 'US'],
  ['region', '(.*', undefined],
  ['language', 'deutsch', 'de-DE'],
  ['language', '日本', 'ja-JP'],
] as const)('puts the %s that fits %j first', (setting, typed, code) => {
  const [first] = findChoices(CONTENT_SETTINGS[setting].names, typed, 'JP');
  expect(first?.code).toBe(code);
});
