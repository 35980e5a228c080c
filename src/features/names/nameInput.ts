import { loadKangxiTable } from '../../data/kangxiTable';
import { isIdeograph } from './characters';
import type { Name } from './types';

export type NameInputError = {
  reason: 'too_short' | 'too_long' | 'not_chinese' | 'mixed_script';
  /** The distinct characters of the input that are not ideographs. */
  invalidCharacters: string[];
};

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 6;
const COMPOUND_SURNAME_LENGTH = 2;

/** White space, middle dots, zero-width and directional marks, and variation selectors. */
const IGNORED_CHARACTER =
  /[\s\u00b7\u2022\u2027\u30fb\u200b-\u200f\u202a-\u202e\u2060]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;

/** An ideograph followed by the Japanese iteration mark, as in 佐々木. */
const ITERATED_IDEOGRAPH = /([\u4e00-\u9fff])\u3005/g;

/** Splits text into code points. NFKC maps look-alike radicals and compatibility forms to ideographs. */
export function splitCharacters(text: string): string[] {
  return [
    ...text.normalize('NFKC').replace(IGNORED_CHARACTER, '').replace(ITERATED_IDEOGRAPH, '$1$1'),
  ];
}

export function validateNameInput(text: string): NameInputError | null {
  const characters = splitCharacters(text);
  const invalidCharacters = [...new Set(characters.filter(character => !isIdeograph(character)))];
  if (invalidCharacters.length > 0) {
    const reason = characters.some(isIdeograph) ? 'mixed_script' : 'not_chinese';
    return { reason, invalidCharacters };
  }
  if (characters.length < MIN_NAME_LENGTH) {
    return { reason: 'too_short', invalidCharacters };
  }
  return characters.length > MAX_NAME_LENGTH ? { reason: 'too_long', invalidCharacters } : null;
}

function detectSurnameLength(characters: string[]): number {
  const hasCompoundSurname =
    characters.length > COMPOUND_SURNAME_LENGTH &&
    characters.slice(0, COMPOUND_SURNAME_LENGTH).join('') in loadKangxiTable().surnames;
  return hasCompoundSurname ? COMPOUND_SURNAME_LENGTH : 1;
}

/** Splits a full name after surnameLength characters, by default after the detected surname. */
export function splitName(text: string, surnameLength?: number): Name {
  const characters = splitCharacters(text);
  const splitIndex = surnameLength ?? detectSurnameLength(characters);
  return {
    surname: characters.slice(0, splitIndex).join(''),
    givenName: characters.slice(splitIndex).join(''),
  };
}

/** Returns the surname lengths that leave text a given name. */
export function listSurnameLengths(text: string): number[] {
  return [1, COMPOUND_SURNAME_LENGTH].filter(length => length < splitCharacters(text).length);
}
