// Hermes lacks Intl.PluralRules, without which i18next selects wrong plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from './languages';
import { LOCALE_LOADERS } from './locales';

/** Creates an i18next instance for one language. No other locale is evaluated. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: false,
    load: 'currentOnly',
    defaultNS: 'common',
    resources: { [language]: LOCALE_LOADERS[language]() },
    initAsync: false,
    // Text components do not interpret markup, so values need no escaping.
    interpolation: { escapeValue: false },
  });
  return instance;
}
