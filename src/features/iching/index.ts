export {
  findChangingLineIndexes,
  getLinePolarity,
  resolveCasting,
  type CastingResult,
} from './casting';
export { getCoinFaces, getLineValue, tossCoins, type CoinFace } from './coins';
export {
  getHexagram,
  getTrigramLines,
  HEXAGRAM_LINE_COUNT,
  HEXAGRAM_NUMBERS,
  type LinePolarity,
  type Trigram,
} from './hexagrams';
export { selectPassages, type Passage } from './passages';
export { searchHexagrams } from './search';
export { getZhouyiText, type ZhouyiText } from './zhouyi';
