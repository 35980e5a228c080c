/**
 * A long list of strings kept as one string, so that loading it allocates one value instead of
 * thousands. blockOffsets[i] is the offset in text of item i * PACKED_BLOCK_SIZE.
 */
export type PackedList = { text: string; blockOffsets: number[] };

export const PACKED_BLOCK_SIZE = 16;
export const PACKED_ITEM_TERMINATOR = '|';

export function readPackedItem({ text, blockOffsets }: PackedList, index: number): string {
  let start = blockOffsets[Math.floor(index / PACKED_BLOCK_SIZE)];
  for (let skipCount = index % PACKED_BLOCK_SIZE; skipCount > 0; skipCount--) {
    start = text.indexOf(PACKED_ITEM_TERMINATOR, start) + 1;
  }
  return text.slice(start, text.indexOf(PACKED_ITEM_TERMINATOR, start));
}
