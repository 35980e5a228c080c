import { foldText } from '../text';

/** Folds text, and gives every kind of minus sign and decimal separator its ASCII form. */
export function foldNumberText(text: string): string {
  return foldText(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[,。]/g, '.');
}
