import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { FormattersContext } from '../hooks/useFormatters';
import { LanguageContext } from '../hooks/useLanguage';
import { useServices } from '../hooks/useServices';
import { createI18n } from '../i18n/createI18n';
import { createFormatters } from '../i18n/formatters';
import type { Language } from '../i18n/languages';
import { createTheme, ThemeContext } from '../theme';

type Props = {
  language: Language;
  themePreference: 'system' | 'light' | 'dark';
  children: ReactNode;
};

/** Provides the translations, formatters and theme. */
export function PresentationProvider({ language, themePreference, children }: Props): ReactElement {
  const { getDeviceLanguageTags } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters(language, getDeviceLanguageTags()),
    [language, getDeviceLanguageTags],
  );
  const theme = useMemo(() => createTheme(scheme, language), [scheme, language]);
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>
        <FormattersContext value={formatters}>
          <ThemeContext value={theme}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            {children}
          </ThemeContext>
        </FormattersContext>
      </LanguageContext>
    </I18nextProvider>
  );
}
