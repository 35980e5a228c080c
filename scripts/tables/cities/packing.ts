import { KEY_SAMPLE_INTERVAL, type NameIndex } from '../../../src/features/places/nameIndex';
import {
  PACKED_BLOCK_SIZE,
  PACKED_ITEM_TERMINATOR,
  type PackedList,
} from '../../../src/features/places/packedList';
import { createSearchKey } from '../../../src/features/places/searchKey';

export type NameEntry = { name: string; target: number; weight: number };

const FIRST_SURROGATE = 0xd800;

export function packList(items: string[]): PackedList {
  const list: PackedList = { text: '', blockOffsets: [] };
  items.forEach((item, index) => {
    if (item.includes(PACKED_ITEM_TERMINATOR)) {
      throw new RangeError(`items must not contain ${PACKED_ITEM_TERMINATOR}, received ${item}`);
    }
    if (index % PACKED_BLOCK_SIZE === 0) {
      list.blockOffsets.push(list.text.length);
    }
    list.text += item + PACKED_ITEM_TERMINATOR;
  });
  return list;
}

/** Returns one UTF-16 code unit per value, which takes half the bytecode of a number array. */
export function packIntegers(values: number[]): string {
  return values
    .map(value => {
      if (value < 0 || value >= FIRST_SURROGATE) {
        throw new RangeError(`values must be in [0, ${FIRST_SURROGATE}), received ${value}`);
      }
      return String.fromCharCode(value);
    })
    .join('');
}

export function sortNameEntries(entries: NameEntry[]): NameEntry[] {
  return entries
    .map(entry => ({ ...entry, key: createSearchKey(entry.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key));
}

export function packNameIndex(sortedEntries: NameEntry[]): NameIndex {
  const weights = sortedEntries.map(entry => entry.weight);
  const blockMaxWeights: number[] = [];
  for (let start = 0; start < weights.length; start += PACKED_BLOCK_SIZE) {
    blockMaxWeights.push(Math.max(...weights.slice(start, start + PACKED_BLOCK_SIZE)));
  }
  return {
    names: packList(sortedEntries.map(entry => entry.name)),
    sampledKeys: sortedEntries
      .filter((_, index) => index % KEY_SAMPLE_INTERVAL === 0)
      .map(entry => createSearchKey(entry.name)),
    targets: packIntegers(sortedEntries.map(entry => entry.target)),
    weights: packIntegers(weights),
    blockMaxWeights: packIntegers(blockMaxWeights),
  };
}
