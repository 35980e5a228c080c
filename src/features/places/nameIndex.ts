import { findFirstIndex } from './findFirstIndex';
import { readPackedItem, type PackedList } from './packedList';
import { createSearchKey } from './searchKey';

/**
 * Names sorted by search key. The keys are not stored: a binary search folds the few names that it
 * visits. targets and weights hold one UTF-16 code unit per name.
 */
export type NameIndex = {
  names: PackedList;
  /** The index of the city or area that each name refers to. */
  targets: string;
  /** Higher weights rank first. WEIGHT_PER_DECADE is a tenfold population. */
  weights: string;
  /** The highest weight of each PACKED_BLOCK_SIZE names, so that a search can skip the block. */
  blockMaxWeights: string;
};

export const WEIGHT_PER_DECADE = 10;

/** Names in [start, exactEnd) equal the key; names in [start, end) begin with it. */
type NameRange = { start: number; exactEnd: number; end: number };

export function findNameRange(index: NameIndex, key: string): NameRange {
  const readKey = (nameIndex: number): string =>
    createSearchKey(readPackedItem(index.names, nameIndex));
  const nameCount = index.targets.length;
  const start = findFirstIndex(0, nameCount, nameIndex => readKey(nameIndex) >= key);
  if (start === nameCount || !readKey(start).startsWith(key)) {
    return { start, exactEnd: start, end: start };
  }
  const end = findFirstIndex(start, nameCount, nameIndex => !readKey(nameIndex).startsWith(key));
  const exactEnd = findFirstIndex(start, end, nameIndex => readKey(nameIndex) !== key);
  return { start, exactEnd, end };
}
