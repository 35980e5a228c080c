import { loadZhouyiTable, type ClassicalText } from '../../data/zhouyiTable';

export type ZhouyiText = ClassicalText & { pinyin: string };

/** Returns the classical text of the hexagram whose King Wen number is `hexagramNumber`. */
export function getZhouyiText(
  hexagramNumber: number,
  script: 'simplified' | 'traditional',
): ZhouyiText {
  const entry = loadZhouyiTable()[hexagramNumber - 1];
  return { ...entry[script], pinyin: entry.pinyin };
}
