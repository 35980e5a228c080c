import {
  formatReadingText,
  type ReadingResult,
  type ReadingSection,
} from '../../../src/features/readings';
import { selectLanguage } from '../../../src/i18n/languages';
import { READING_TEXTS, type ReadingTexts } from '../locales';
import type { Measurements, PhotoAnalysis } from './analyzePhoto';

function composeTraitSections({ traits }: Measurements, texts: ReadingTexts): ReadingSection[] {
  return traits.map(({ name, ratio, level }) => {
    const text = texts.traits[name];
    const measurement = text.measurement.replace('{{percent}}', (ratio * 100).toFixed(0));
    return { title: text.title, body: text[level], measurement };
  });
}

function composeClosingSections(measurements: Measurements, texts: ReadingTexts): ReadingSection[] {
  if (measurements.kind === 'palm') {
    return measurements.lines.map(line => texts.palm.lines[line]);
  }
  return measurements.isSmiling ? [{ body: texts.face.smileNote }] : [];
}

/** Writes the reading, or the request for a retake, in the language closest to languageTag. */
export function composeReading(analysis: PhotoAnalysis, languageTag: string): ReadingResult {
  const texts = READING_TEXTS[selectLanguage([languageTag])];
  if (!analysis.isAccepted) {
    const { retakeReason } = analysis;
    const text = formatReadingText([
      { body: texts.retake[retakeReason] },
      { body: texts.disclaimer },
    ]);
    return { status: 'failed', text, failureReason: retakeReason };
  }
  const { measurements } = analysis;
  const { introduction, elements } = texts[measurements.kind];
  const text = formatReadingText([
    elements[measurements.element],
    { body: introduction },
    ...composeTraitSections(measurements, texts),
    ...composeClosingSections(measurements, texts),
    { body: texts.disclaimer },
  ]);
  return { status: 'done', text, failureReason: null };
}
