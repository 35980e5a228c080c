import { resolveCasting, selectPassages } from '.';

const getJudgement = (hexagramNumber: number) => ({ hexagramNumber, lineIndex: null });
const getLine = (hexagramNumber: number, lineIndex: number) => ({ hexagramNumber, lineIndex });

test.each([
  {
    title: 'no changing line selects the primary judgement',
    lines: [7, 7, 7, 8, 8, 8],
    rule: 'no_lines',
    passages: [getJudgement(11)],
  },
  {
    title: 'one changing line selects that line',
    lines: [7, 7, 7, 9, 7, 7],
    rule: 'one_line',
    passages: [getLine(1, 3)],
  },
  {
    title: 'two changing lines select both, upper first',
    lines: [9, 7, 7, 8, 6, 8],
    rule: 'two_lines',
    passages: [getLine(11, 4), getLine(11, 0)],
  },
  {
    title: 'three changing lines select both judgements',
    lines: [9, 9, 9, 7, 7, 7],
    rule: 'three_lines',
    passages: [getJudgement(1), getJudgement(12)],
  },
  {
    title: 'four changing lines select the unchanged transformed lines, lower first',
    lines: [9, 9, 9, 9, 7, 7],
    rule: 'four_lines',
    passages: [getLine(20, 4), getLine(20, 5)],
  },
  {
    title: 'five changing lines select the unchanged transformed line',
    lines: [7, 9, 9, 9, 9, 9],
    rule: 'five_lines',
    passages: [getLine(24, 0)],
  },
  {
    title: 'six changing lines select the transformed judgement',
    lines: [9, 9, 9, 6, 6, 6],
    rule: 'six_lines',
    passages: [getJudgement(12)],
  },
  {
    title: 'six changing yang lines select 用九',
    lines: [9, 9, 9, 9, 9, 9],
    rule: 'six_lines_special',
    passages: [getLine(1, 6)],
  },
  {
    title: 'six changing yin lines select 用六',
    lines: [6, 6, 6, 6, 6, 6],
    rule: 'six_lines_special',
    passages: [getLine(2, 6)],
  },
])('$title', ({ lines, rule, passages }) => {
  expect(selectPassages(resolveCasting(lines))).toEqual({ rule, passages });
});
