import { readSourceFile } from './geoNames';

const CLDR_LOCALES: Record<string, string> = { 'pt-BR': 'pt' };
const SHORT_NAME_COUNTRY_CODES = ['HK', 'MO'];

/** Returns the CLDR name in language of each ISO 3166-1 alpha-2 code. */
export function readCountryNames(language: string): Record<string, string> {
  const locale = CLDR_LOCALES[language] ?? language;
  const document = JSON.parse(
    readSourceFile(`cldr-localenames-full/main/${locale}/territories.json`),
  );
  const names: Record<string, string> = document.main[locale].localeDisplayNames.territories;
  return Object.fromEntries(
    Object.keys(names)
      .filter(code => /^[A-Z]{2}$/.test(code))
      .map(code => [
        code,
        (SHORT_NAME_COUNTRY_CODES.includes(code) && names[`${code}-alt-short`]) || names[code],
      ]),
  );
}
