/** expo-localization also works out number formats here, which is a twentieth of start-up. */
export const phoneLocale = () => ({
  languageTag: navigator.language,
  regionCode: new Intl.Locale(navigator.language).region ?? null,
});
