export type ClassicalText = {
  name: string;
  judgement: string;
  image: string;
  /** Line statements, bottom first. Hexagrams 1 and 2 have a seventh, for six changing lines. */
  lines: string[];
};

export type ZhouyiEntry = { pinyin: string; traditional: ClassicalText; simplified: ClassicalText };

/** Returns the 64 entries in King Wen order. The table is evaluated on the first call. */
export function loadZhouyiTable(): ZhouyiEntry[] {
  return require('./zhouyi.json');
}
