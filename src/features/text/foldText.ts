/** Parallel strings: traditional[i] folds to simplified[i]. */
type CharacterTable = { traditional: string; simplified: string };

/** Letters that Unicode decomposition does not reduce to a base letter. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ə: 'e',
  ς: 'σ',
};
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const DIACRITIC = /[\u0300-\u036f]/g;
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const IDEOGRAPH = /[\u3400-\u9fff]/g;

function simplifyCharacter(character: string): string {
  const table: CharacterTable = require('../../data/text/simplifiedCharacters.json');
  return table.simplified[table.traditional.indexOf(character)] ?? character;
}

/**
 * Returns a comparison key that ignores case, diacritics, character width, repeated spaces, the kana
 * script and the Chinese script: " Hà  Nội" gives "ha noi" and "臺北" gives "台北". Hangul is
 * decomposed, so a syllable that is still being composed is a prefix of the finished one.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC, '')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(UNDECOMPOSED_LETTER, letter => BASE_LETTERS[letter])
    .replace(HIRAGANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(IDEOGRAPH, simplifyCharacter)
    .replace(/\s+/g, ' ')
    .trim();
}
