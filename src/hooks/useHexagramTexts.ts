import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getZhouyiText, type Passage, type ZhouyiText } from '../features/iching';
import { usesTraditionalCharacters } from '../i18n/languages';
import { useLanguage } from './useLanguage';

type HexagramTexts = {
  getName: (hexagramNumber: number) => string;
  /** Returns the name after its King Wen number: "11 · Harmony". */
  getNumberedName: (hexagramNumber: number) => string;
  /** Returns the plain-language reading of a judgement or a line. */
  getReading: (passage: Passage) => string;
  /** Returns the translation of the classical Image (大象). */
  getImageText: (hexagramNumber: number) => string;
  getClassicalText: (hexagramNumber: number) => ZhouyiText;
};

/** Types a 1-based number as a resource key. Entry '1' has every key that another entry has. */
function toResourceKey(ordinal: number): '1' {
  return String(ordinal) as '1';
}

/** Returns the texts of the 64 hexagrams in the active language and its Chinese script. */
export function useHexagramTexts(): HexagramTexts {
  const { t } = useTranslation(['hexagrams', 'iching']);
  const script = usesTraditionalCharacters(useLanguage()) ? 'traditional' : 'simplified';
  return useMemo(() => {
    const getName = (hexagramNumber: number): string => t(`${toResourceKey(hexagramNumber)}.name`);
    return {
      getName,
      getNumberedName: number =>
        t('iching:hexagram.numberedName', { number, name: getName(number) }),
      getReading: ({ hexagramNumber, lineIndex }) =>
        lineIndex === null
          ? t(`${toResourceKey(hexagramNumber)}.reading`)
          : t(`${toResourceKey(hexagramNumber)}.lines.${toResourceKey(lineIndex + 1)}`),
      getImageText: hexagramNumber => t(`${toResourceKey(hexagramNumber)}.image`),
      getClassicalText: hexagramNumber => getZhouyiText(hexagramNumber, script),
    };
  }, [t, script]);
}
