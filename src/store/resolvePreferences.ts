import { DEFAULT_PREFERENCES, type Preferences } from '../features/records';
import { selectLanguage, type Language } from '../i18n/languages';

export type ResolvedPreferences = Preferences & { language: Language };

/** Merges sources over the defaults and the device's language. A later source takes precedence. */
export function resolvePreferences(
  deviceLanguageTags: string[],
  ...sources: (Partial<Preferences> | null | undefined)[]
): ResolvedPreferences {
  const { language, openingHiddenUntil, theme, dayBoundary, timeBasis, loveStar }: Preferences =
    Object.assign({ ...DEFAULT_PREFERENCES, language: '' }, ...sources);
  return {
    language: selectLanguage([language, ...deviceLanguageTags]),
    openingHiddenUntil,
    theme,
    dayBoundary,
    timeBasis,
    loveStar,
  };
}
