import { useTranslation } from 'react-i18next';
import type english from '../../../i18n/locales/en/names.json';

type NumberKey = keyof typeof english.numbers;

/** Returns a function that gives the title and meaning of a number from 1 to 81. */
export function useNumberTexts(): (number: number) => { title: string; meaning: string } {
  const { t } = useTranslation('names');
  return number => {
    const key = String(number) as NumberKey;
    return { title: t(`numbers.${key}.title`), meaning: t(`numbers.${key}.meaning`) };
  };
}
