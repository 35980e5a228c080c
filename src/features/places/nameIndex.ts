import { findFirstIndex } from './findFirstIndex';
import { readPackedItem, type PackedList } from './packedList';
import { createSearchKey } from './searchKey';

/**
 * Names sorted by search key. Only a sample of the keys is stored: a binary search folds the few
 * names that it visits between two samples. targets and weights hold one UTF-16 code unit per name.
 */
export type NameIndex = {
  names: PackedList;
  /** The search key of every KEY_SAMPLE_INTERVAL-th name. */
  sampledKeys: string[];
  /** The index of the city or area that each name refers to. */
  targets: string;
  /** Higher weights rank first. WEIGHT_PER_DECADE is a tenfold population. */
  weights: string;
  /** The highest weight of each PACKED_BLOCK_SIZE names, so that a search can skip the block. */
  blockMaxWeights: string;
};

export const WEIGHT_PER_DECADE = 10;
export const KEY_SAMPLE_INTERVAL = 32;

/** Names in [start, exactEnd) equal the key; names in [start, end) begin with it. */
type NameRange = { start: number; exactEnd: number; end: number };

function readSearchKey(index: NameIndex, nameIndex: number): string {
  return createSearchKey(readPackedItem(index.names, nameIndex));
}

/** isPastBound must be false for the keys before some name and true from that name on. */
function findBound(index: NameIndex, isPastBound: (nameKey: string) => boolean): number {
  const { sampledKeys, targets } = index;
  const sampleIndex = findFirstIndex(0, sampledKeys.length, candidate =>
    isPastBound(sampledKeys[candidate]),
  );
  return findFirstIndex(
    Math.max(0, (sampleIndex - 1) * KEY_SAMPLE_INTERVAL + 1),
    Math.min(targets.length, sampleIndex * KEY_SAMPLE_INTERVAL),
    nameIndex => isPastBound(readSearchKey(index, nameIndex)),
  );
}

export function findNameRange(index: NameIndex, key: string): NameRange {
  const start = findBound(index, nameKey => nameKey >= key);
  if (start === index.targets.length || !readSearchKey(index, start).startsWith(key)) {
    return { start, exactEnd: start, end: start };
  }
  return {
    start,
    exactEnd: findBound(index, nameKey => nameKey > key),
    end: findBound(index, nameKey => nameKey > key && !nameKey.startsWith(key)),
  };
}
