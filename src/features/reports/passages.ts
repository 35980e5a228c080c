import type { TermId } from '../glossary';
import type { Paragraph, Passage, ReportSection, TitleKey } from './types';

export function createPassage(
  key: string,
  termIds: TermId[],
  values?: Paragraph['values'],
): Passage {
  return { paragraphs: [{ key, values }], termIds };
}

/** Concatenates the paragraphs of passages and deduplicates their terms. */
export function createSection(titleKey: TitleKey, passages: Passage[]): ReportSection {
  return {
    titleKey,
    paragraphs: passages.flatMap(passage => passage.paragraphs),
    termIds: Array.from(new Set(passages.flatMap(passage => passage.termIds))),
  };
}
