type CountryNames = Record<string, string>;

const COUNTRY_NAME_LOADERS: Record<string, () => CountryNames> = {
  en: () => require('../../data/places/countries/en.json'),
  'zh-Hans': () => require('../../data/places/countries/zh-Hans.json'),
  'zh-Hant': () => require('../../data/places/countries/zh-Hant.json'),
  ja: () => require('../../data/places/countries/ja.json'),
  ko: () => require('../../data/places/countries/ko.json'),
  vi: () => require('../../data/places/countries/vi.json'),
  th: () => require('../../data/places/countries/th.json'),
  id: () => require('../../data/places/countries/id.json'),
  ms: () => require('../../data/places/countries/ms.json'),
  fil: () => require('../../data/places/countries/fil.json'),
  es: () => require('../../data/places/countries/es.json'),
  'pt-BR': () => require('../../data/places/countries/pt-BR.json'),
  fr: () => require('../../data/places/countries/fr.json'),
  de: () => require('../../data/places/countries/de.json'),
  it: () => require('../../data/places/countries/it.json'),
  ru: () => require('../../data/places/countries/ru.json'),
};

/** Returns the CLDR name of countryCode in language, which is one of the app's BCP 47 tags. */
export function getCountryName(countryCode: string, language: string): string {
  return COUNTRY_NAME_LOADERS[language]()[countryCode];
}
