const COLUMN_STEPS = [0, -1, 1];

/**
 * Returns one column index per row of scores, such that the sum of the scores is highest. The
 * column changes by at most one per row, at a cost of stepPenalty (dynamic programming).
 */
export function findBestPath(scores: number[][], stepPenalty: number): number[] {
  let totals = scores[0];
  const previousColumnsByRow: number[][] = [];
  for (const row of scores.slice(1)) {
    const getTotal = (from: number, to: number): number =>
      (totals[from] ?? -Infinity) - (from === to ? 0 : stepPenalty);
    const previousColumns = row.map((_, column) =>
      COLUMN_STEPS.map(step => column + step).reduce((best, from) =>
        getTotal(from, column) > getTotal(best, column) ? from : best,
      ),
    );
    totals = row.map((score, column) => score + getTotal(previousColumns[column], column));
    previousColumnsByRow.push(previousColumns);
  }

  const path = [totals.indexOf(Math.max(...totals))];
  for (const previousColumns of previousColumnsByRow.reverse()) {
    path.unshift(previousColumns[path[0]]);
  }
  return path;
}

/** Returns the contiguous range of values with the highest sum (Kadane's algorithm). */
export function findBestRange(values: number[]): { start: number; end: number } {
  let best = { start: 0, end: 0, sum: 0 };
  let start = 0;
  let sum = 0;
  values.forEach((value, index) => {
    if (sum <= 0) {
      start = index;
      sum = 0;
    }
    sum += value;
    if (sum > best.sum) {
      best = { start, end: index + 1, sum };
    }
  });
  return { start: best.start, end: best.end };
}
