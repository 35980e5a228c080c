import { foldText } from '../text';
import { getZhouyiText } from './zhouyi';

/** A hexagram's King Wen number with its names in the user's language. */
type HexagramEntry = {
  number: number;
  name: string;
  upperTrigramName: string;
  lowerTrigramName: string;
};

/** Drops spaces, so that "tongren" matches "tóng rén". */
function foldWithoutSpaces(text: string): string {
  return foldText(text).replace(/ /g, '');
}

/** The trigram names precede the Chinese name, as in the customary full name 地天泰. */
function getSearchableText({
  number,
  name,
  upperTrigramName,
  lowerTrigramName,
}: HexagramEntry): string {
  const classicalText = getZhouyiText(number, 'simplified');
  return `${name}|${classicalText.pinyin}|${upperTrigramName}${lowerTrigramName}${classicalText.name}卦`;
}

/** Filters `entries` by an exact number, or by part of a name, the pinyin or a trigram name. */
export function searchHexagrams(entries: HexagramEntry[], query: string): HexagramEntry[] {
  const queryKey = foldWithoutSpaces(query);
  if (/^\d+$/.test(queryKey)) {
    return entries.filter(entry => entry.number === Number(queryKey));
  }
  return entries.filter(entry => foldWithoutSpaces(getSearchableText(entry)).includes(queryKey));
}
