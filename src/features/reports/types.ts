import type { SolarMonth } from '../calendar';
import type { LuckCycle, Transit } from '../chart';
import type { Area, LoveStar, MonthlyFortune } from '../fortune';
import type { TermId } from '../glossary';

/** The value of a placeholder, before it is formatted for a language. */
export type ParagraphValue =
  | { kind: 'term'; termId: TermId }
  | { kind: 'share'; ratio: number }
  | { kind: 'integer'; integer: number }
  | { kind: 'date'; date: string }
  | { kind: 'month'; month: SolarMonth };

/** key is relative to the reports namespace. */
export type Paragraph = { key: string; values?: Record<string, ParagraphValue> };

/** Text with the chart features that selected it. */
export type Passage = { paragraphs: Paragraph[]; termIds: TermId[] };

export type CyclePeriod = Passage & {
  kind: 'cycle';
  luckCycle: LuckCycle;
  tone: Transit['tone'];
  bestYear: number;
  question: Paragraph;
};

export type MonthPeriod = Passage & {
  kind: 'month';
  fortune: MonthlyFortune;
  bestArea: { titleKey: TitleKey; score: number };
  question: Paragraph;
};

export type ReportPeriod = CyclePeriod | MonthPeriod;

type NatalTitleKey = 'character' | 'strengths' | 'relationships' | 'wellBeing' | 'cycles';
type ChildTitleKey = 'learning' | 'belongings' | 'family';
export type TitleKey = NatalTitleKey | 'theme' | Area | 'months' | ChildTitleKey;

export type ReportSection = Passage & {
  titleKey: TitleKey;
  /** The annual total, or the annual score of an area. */
  score?: number;
  periods?: ReportPeriod[];
};

export type ReportOptions = { loveStar: LoveStar; isChild: boolean };
