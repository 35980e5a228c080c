import { getPageIndex, loadKangxiTable, STRUCTURES } from '../../data/kangxiTable';
import { ELEMENTS, type Element } from '../cycle';
import type { CountedForm, NameCharacter } from './types';

type FormRecord = Omit<NameCharacter, 'typed' | 'forms'> & CountedForm;

const ELEMENT_RADICALS: Record<Element, string> = {
  wood: '木艸竹禾',
  fire: '火日',
  earth: '土山石田',
  metal: '金',
  water: '水雨冫巛',
};

export function isIdeograph(character: string): boolean {
  return /[\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}]/u.test(character);
}

function findFormRecord(traditional: string): FormRecord | null {
  const { pages, radicals } = loadKangxiTable();
  const page = pages[getPageIndex(traditional)] ?? '';
  const startIndex = page.indexOf(`${traditional},`);
  if (startIndex < 0) {
    return null;
  }
  const [, radicalNumber, strokeCount, structureIndex, pinyin] = page
    .slice(startIndex, page.indexOf(';', startIndex))
    .split(',');
  const radical = radicals[Number(radicalNumber) - 1];
  return {
    traditional,
    strokeCount: Number(strokeCount),
    pinyin: pinyin || null,
    radical,
    structure: structureIndex === '' ? null : STRUCTURES[Number(structureIndex)],
    element: ELEMENTS.find(element => ELEMENT_RADICALS[element].includes(radical)) ?? null,
  };
}

function createUnknownCharacter(typed: string): NameCharacter {
  return {
    typed,
    traditional: typed,
    strokeCount: null,
    pinyin: null,
    radical: null,
    structure: null,
    element: null,
    forms: [],
  };
}

/** The form and reading that a character has in a surname, where they differ from its usual ones. */
type SurnameUsage = { form: string; reading: string };

/** Looks up the surname whole, then the character alone: 尉 reads yù only in 尉迟. */
export function findSurnameUsage(surname: string[], index: number): SurnameUsage | undefined {
  const { surnames } = loadKangxiTable();
  if (!surname.every(isIdeograph)) {
    return undefined;
  }
  const entry = surnames[surname.join('')];
  if (entry) {
    return { form: entry.forms[index], reading: entry.readings[index] };
  }
  return surname.length > 1 ? findSurnameUsage([surname[index]], 0) : undefined;
}

export function describeCharacter(
  typed: string,
  selectedForm: string | undefined,
  surnameUsage?: SurnameUsage,
): NameCharacter {
  const forms = (surnameUsage?.form ?? '') + (loadKangxiTable().forms[typed] ?? typed);
  const records = [...new Set(forms)].map(findFormRecord).filter(record => record !== null);
  if (records.length === 0) {
    return createUnknownCharacter(typed);
  }
  const counted = records.find(record => record.traditional === selectedForm) ?? records[0];
  return {
    ...counted,
    typed,
    pinyin: surnameUsage?.reading ?? counted.pinyin,
    forms: records.map(({ traditional, strokeCount }) => ({ traditional, strokeCount })),
  };
}
