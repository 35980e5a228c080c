import { foldText } from '../text';

/** ASCII punctuation and spaces, modifier apostrophes, and general and CJK punctuation. */
const SEPARATOR = /[ -/:-@[-`{-~\u00b7\u02b9-\u02bf\u2010-\u2027\u3001-\u3003\u30fb]/g;

/** Returns folded text without spaces or punctuation: "Xi’an" and "xi an" both give "xian". */
export function createSearchKey(text: string): string {
  return foldText(text).replace(SEPARATOR, '');
}

export function isChineseText(text: string): boolean {
  return /^[\u3400-\u9fff]+$/.test(text);
}
