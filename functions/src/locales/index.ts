import type { Language } from '../../../src/i18n/languages';
import de from './de/readings.json';
import en from './en/readings.json';
import es from './es/readings.json';
import fil from './fil/readings.json';
import fr from './fr/readings.json';
import id from './id/readings.json';
import it from './it/readings.json';
import ja from './ja/readings.json';
import ko from './ko/readings.json';
import ms from './ms/readings.json';
import ptBR from './pt-BR/readings.json';
import ru from './ru/readings.json';
import th from './th/readings.json';
import vi from './vi/readings.json';
import zhHans from './zh-Hans/readings.json';
import zhHant from './zh-Hant/readings.json';

export type ReadingTexts = typeof en;

export const READING_TEXTS: Record<Language, ReadingTexts> = {
  en,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  ja,
  ko,
  vi,
  th,
  id,
  ms,
  fil,
  es,
  'pt-BR': ptBR,
  fr,
  de,
  it,
  ru,
};
