import { countWholeYears } from '../calendar';
import type { TermId } from '../glossary';
import type { ReportPeriod, ReportSection, TitleKey } from './types';

const ADULT_AGE = 18;

const CHILD_TITLE_KEYS: Partial<Record<TitleKey, TitleKey>> = {
  career: 'learning',
  wealth: 'belongings',
  love: 'family',
  relationships: 'family',
};

const ROMANCE_TERM_IDS: TermId[] = ['star.peach_blossom', 'star.red_phoenix'];

export function isChildOnDate(birthDate: string, date: string): boolean {
  return countWholeYears(birthDate, date) < ADULT_AGE;
}

function getChildTitleKey(titleKey: TitleKey): TitleKey {
  return CHILD_TITLE_KEYS[titleKey] ?? titleKey;
}

function adaptPeriodToChild(period: ReportPeriod): ReportPeriod {
  if (period.kind === 'cycle') {
    return period;
  }
  const { titleKey, score } = period.bestArea;
  return { ...period, bestArea: { titleKey: getChildTitleKey(titleKey), score } };
}

/** Paragraphs suit every age, so only the titles and the terms change. */
export function adaptSectionToChild(section: ReportSection): ReportSection {
  return {
    ...section,
    titleKey: getChildTitleKey(section.titleKey),
    periods: section.periods?.map(adaptPeriodToChild),
    termIds: section.termIds.filter(termId => !ROMANCE_TERM_IDS.includes(termId)),
  };
}
