import type { CastingResult } from './casting';

/** The line statement at `lineIndex`, or the judgement when `lineIndex` is null. */
export type Passage = { hexagramNumber: number; lineIndex: number | null };

type SelectionRule =
  | 'no_lines'
  | 'one_line'
  | 'two_lines'
  | 'three_lines'
  | 'four_lines'
  | 'five_lines'
  | 'six_lines'
  | 'six_lines_special';

/** `passages` starts with the leading passage. */
type PassageSelection = { rule: SelectionRule; passages: Passage[] };

const LINE_INDEXES = [0, 1, 2, 3, 4, 5];
/** The index of 用九 in hexagram 1 and of 用六 in hexagram 2. */
const ALL_LINES_INDEX = 6;

function listLinePassages(hexagramNumber: number, lineIndexes: number[]): Passage[] {
  return lineIndexes.map(lineIndex => ({ hexagramNumber, lineIndex }));
}

function listJudgements(hexagramNumbers: number[]): Passage[] {
  return hexagramNumbers.map(hexagramNumber => ({ hexagramNumber, lineIndex: null }));
}

/** Selects the passages to read by Zhu Xi's rules, which depend on the count of changing lines. */
export function selectPassages({
  primary,
  transformed,
  changingLineIndexes,
}: CastingResult): PassageSelection {
  if (transformed === null) {
    return { rule: 'no_lines', passages: listJudgements([primary]) };
  }
  const changingLines = listLinePassages(primary, changingLineIndexes).reverse();
  const unchangedLines = listLinePassages(
    transformed,
    LINE_INDEXES.filter(index => !changingLineIndexes.includes(index)),
  );
  switch (changingLineIndexes.length) {
    case 1:
      return { rule: 'one_line', passages: changingLines };
    case 2:
      return { rule: 'two_lines', passages: changingLines };
    case 3:
      return { rule: 'three_lines', passages: listJudgements([primary, transformed]) };
    case 4:
      return { rule: 'four_lines', passages: unchangedLines };
    case 5:
      return { rule: 'five_lines', passages: unchangedLines };
    default:
      return primary === 1 || primary === 2
        ? { rule: 'six_lines_special', passages: listLinePassages(primary, [ALL_LINES_INDEX]) }
        : { rule: 'six_lines', passages: listJudgements([transformed]) };
  }
}
