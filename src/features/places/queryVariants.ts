import { foldText } from '../text';

/** As in "Campinas/SP", "Torino (TO)", "Natal - RN" and "Recife-PE". */
const QUALIFIER_SEPARATOR = / ?[,、/(] ?| [-–] |-(?=[a-z]{2}$)/g;

/** Removed in this order. Each pattern is folded as the query is, which decomposes its Hangul. */
const OPTIONAL_PARTS = [
  // "City", "province" or "district" before the name: "г. Москва", "Kab. Bogor".
  '^(city of|comune di|lungsod ng|kota|kab|kabupaten|tp|thành phố|tỉnh|г|город)[. ]+',
  '^(จังหวัด|อำเภอ|[จอ][.])',
  // The same after the name: "Ipoh City", "서울특별시".
  '(city|[市县区镇町]|특별시|광역시|시|군)(?=,|$)',
  // The last part of an East Asian address: "台北市大安区", "서울 강남구".
  '(?<=..[市县区都府])[^市县区都府]+$|(특별시|광역시|시)? [^ ]+(구|동|읍|면)$',
  // A code or district number: "Paris 15e".
  ' [a-z0-9]{1,3}$',
  // Every qualifier.
  ',.*',
].map(pattern => new RegExp(pattern.split(' ').map(foldText).join(' ')));

/**
 * Returns the folded query, then ever less specific forms of it. "Kab. Bogor / Jabar" gives
 * "kab. bogor,jabar", "bogor,jabar" and "bogor".
 */
export function listQueryVariants(query: string): string[] {
  const variants = [foldText(query).replace(QUALIFIER_SEPARATOR, ',')];
  for (const optionalPart of OPTIONAL_PARTS) {
    variants.push(variants[variants.length - 1].replace(optionalPart, ''));
  }
  return [...new Set(variants)];
}
