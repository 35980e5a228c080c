/** Each supported language's name in that language, keyed by BCP 47 tag. */
export const LANGUAGE_NAMES = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  ko: '한국어',
  vi: 'Tiếng Việt',
  th: 'ไทย',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  fil: 'Filipino',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ru: 'Русский',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Primary subtags that differ from the supported tag. Older Android versions report 'in' for 'id'. */
const LANGUAGE_ALIASES: Record<string, Language> = { pt: 'pt-BR', tl: 'fil', in: 'id' };
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo', 'yue'];

/** Returns the supported language that serves a BCP 47 tag: 'zh-HK' gives 'zh-Hant'. */
export function matchLanguage(languageTag: string): Language | undefined {
  const subtags = languageTag.toLowerCase().split(/[-_]/);
  const [primarySubtag] = subtags;
  if (primarySubtag === 'zh' || primarySubtag === 'yue') {
    const isTraditional =
      !subtags.includes('hans') &&
      subtags.some(subtag => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_ALIASES[primarySubtag] ?? LANGUAGES.find(language => language === primarySubtag);
}

/** Returns the supported language of the first matching tag, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(matchLanguage).find(language => language !== undefined) ?? 'en';
}

/** Returns true for languages whose readers know Chinese characters in their traditional forms. */
export function usesTraditionalCharacters(language: Language): boolean {
  return ['zh-Hant', 'ja', 'ko', 'vi'].includes(language);
}
