import { Converter } from 'opencc-js';
import { parseCodePoint, readUnihanField } from './unihan';

/** Traditional name characters that OpenCC would replace with another word, such as 郁 with 鬱. */
const UNCONVERTED_CHARACTERS = '郁采里斗征咸丑于樑幺';

/** The forms that names use, where OpenCC selects the form of a more common word. */
const NAME_FORMS: Record<string, string> = { 冲: '沖', 仑: '崙' };

const convertToTraditional = Converter({ from: 'cn', to: 'tw' });
const convertFromJapanese = Converter({ from: 'jp', to: 'tw' });
const mainlandIndexes = readUnihanField('OtherMappings', 'kTGH');
const traditionalVariants = readUnihanField('Variants', 'kTraditionalVariant');
const big5Codes = readUnihanField('OtherMappings', 'kBigFive');

export function getDefaultForm(character: string): string {
  if (UNCONVERTED_CHARACTERS.includes(character)) {
    return character;
  }
  const form = NAME_FORMS[character] ?? convertToTraditional(character);
  const isStandardInChinese = big5Codes.has(form) || mainlandIndexes.has(character);
  return isStandardInChinese ? form : convertFromJapanese(form);
}

/** Returns the traditional forms of character, default first: 发 gives 發 and 髮. */
export function listForms(character: string): string[] {
  // Unihan lists many simplified characters as their own variant, so Big5 decides that case.
  const variants = (traditionalVariants.get(character) ?? [])
    .map(parseCodePoint)
    .filter(variant => variant !== character);
  const ownForm = big5Codes.has(character) ? [character] : [];
  return [
    ...new Set([
      getDefaultForm(character),
      convertToTraditional(character),
      ...ownForm,
      ...variants,
    ]),
  ];
}
