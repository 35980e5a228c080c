import librarySurnames from 'pinyin-pro/dist/esm/data/surname.mjs';
import type { SurnameEntry } from '../../../src/data/kangxiTable';
import { getDefaultForm } from './forms';
import { getReading } from './readings';

/** Surnames that are written alike in both scripts, although OpenCC converts the character. */
const UNCONVERTED_SURNAMES = [...'于余范干涂游岳郁朴占后咸台种云'];

/** Compound surnames whose traditional form is not that of their separate characters. */
const COMPOUND_FORMS: Record<string, string> = { 万俟: '万俟', 澹台: '澹臺', 谷梁: '穀梁' };

/** pinyin-pro's surnames, followed by model-labelled additions. */
// prettier-ignore
const SURNAME_READINGS: Record<string, string> = {
  ...librarySurnames,
  单于: 'chán yú', 谷梁: 'gǔ liáng', 独孤: 'dú gū', 完颜: 'wán yán', 张简: 'zhāng jiǎn',
  范姜: 'fàn jiāng', 涂: 'tú', 岳: 'yuè', 占: 'zhàn', 台: 'tái', 种: 'chóng',
};

function listSurnameForms(surname: string): string[] {
  if (surname in COMPOUND_FORMS) {
    return [...COMPOUND_FORMS[surname]];
  }
  return [...surname].map(character =>
    UNCONVERTED_SURNAMES.includes(character) ? character : getDefaultForm(character),
  );
}

/** Returns every mix of the two scripts: 欧阳, 欧陽, 歐阳 and 歐陽. */
function listSpellings(surname: string, forms: string[]): string[] {
  return [...surname].reduce(
    (prefixes, character, index) =>
      prefixes.flatMap(prefix => [prefix + character, prefix + forms[index]]),
    [''],
  );
}

function isRegularSurname(surname: string, { forms, readings }: SurnameEntry): boolean {
  return (
    forms.length === 1 &&
    forms[0] === getDefaultForm(surname) &&
    readings[0] === getReading(forms[0])
  );
}

export function createSurnameTable(): Record<string, SurnameEntry> {
  return Object.fromEntries(
    Object.entries(SURNAME_READINGS).flatMap(([surname, reading]) => {
      const entry = { forms: listSurnameForms(surname), readings: reading.split(' ') };
      return isRegularSurname(surname, entry)
        ? []
        : listSpellings(surname, entry.forms).map(spelling => [spelling, entry]);
    }),
  );
}
