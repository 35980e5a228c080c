/**
 * Binary search: returns the first index in [start, end) that satisfies predicate, or end.
 * predicate must be false for every index before the result and true from it.
 */
export function findFirstIndex(
  start: number,
  end: number,
  predicate: (index: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
