import type { Structure } from '../../data/kangxiTable';
import type { Element } from '../cycle';

export type Name = {
  surname: string;
  givenName: string;
  /** The form to count for each character, in order. A form that does not apply is ignored. */
  countedForms?: string;
};

export type CountedForm = { traditional: string; strokeCount: number };

/** Every nullable field is null for a character that the table lacks. */
export type NameCharacter = {
  typed: string;
  /** The counted form. The remaining fields describe it, not the typed character. */
  traditional: string;
  strokeCount: number | null;
  pinyin: string | null;
  radical: string | null;
  structure: Structure | null;
  /** The element that the radical names, if any. */
  element: Element | null;
  /** Every form that the typed character can be counted as, default first. */
  forms: CountedForm[];
};

export const GRID_KEYS = ['heaven', 'person', 'earth', 'outer', 'total'] as const;
export type GridKey = (typeof GRID_KEYS)[number];

/** Each value is from 1 to 81. */
export type Grids = Record<GridKey, number>;

export type NameAnalysis = {
  /** The typed characters, without spaces. */
  fullName: string;
  characters: NameCharacter[];
  /** The number of leading characters that form the surname. */
  surnameLength: number;
  /** null if a character is unknown, or if the surname or the given name is empty. */
  grids: Grids | null;
};
