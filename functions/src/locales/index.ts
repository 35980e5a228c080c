import type { Language } from '../../../src/i18n/languages';
import en from './en/readings.json';
import zhHans from './zh-Hans/readings.json';

export type ReadingTexts = typeof en;

export const READING_TEXTS: Partial<Record<Language, ReadingTexts>> & { en: ReadingTexts } = {
  en,
  'zh-Hans': zhHans,
};
