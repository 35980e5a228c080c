import { analyzeTransit, type Chart, type LuckCycle } from '../chart';
import { getLifeStageIndex, STEM_COUNT, type Pillar } from '../cycle';
import {
  AREAS,
  computeYearlyTotal,
  getTone,
  groupYearsByLuckCycle,
  type MonthlyFortune,
} from '../fortune';
import { getTermId, getTermKeys } from '../glossary';
import { findExtremes } from './findExtremes';
import { createPassage, createSection } from './passages';
import type { CyclePeriod, MonthPeriod, Paragraph, ReportSection } from './types';
import { createTimingValues } from './values';

/** The last two months repeat the stems of the first two, so they have their own text. */
const REPRISE_KEYS = ['firstReprise', 'secondReprise'];

/** Consecutive pillars have distinct branches, so no question occurs twice in a report. */
function selectQuestion(chart: Chart, { branch }: Pillar): Paragraph {
  return { key: `stages.${getTermKeys('lifeStage')[getLifeStageIndex(chart.dayMaster, branch)]}` };
}

function composeCycle(chart: Chart, luckCycle: LuckCycle, solarYears: number[]): CyclePeriod {
  const { pillar, tone } = analyzeTransit(chart, luckCycle);
  return {
    kind: 'cycle',
    luckCycle,
    tone,
    bestYear: findExtremes(solarYears, year => computeYearlyTotal(chart, year)).highest,
    paragraphs: [{ key: `natal.cycles.${pillar.tenGod}` }],
    question: selectQuestion(chart, pillar),
    termIds: [`tenGod.${pillar.tenGod}`, getTermId('branch', pillar.branch)],
  };
}

function composeMonth(chart: Chart, fortune: MonthlyFortune): MonthPeriod {
  const { monthIndex } = fortune.month;
  const topic = monthIndex < STEM_COUNT ? fortune.theme : REPRISE_KEYS[monthIndex - STEM_COUNT];
  const bestArea = findExtremes(AREAS, area => fortune.areaScores[area]).highest;
  return {
    kind: 'month',
    fortune,
    bestArea: { titleKey: bestArea, score: fortune.areaScores[bestArea] },
    paragraphs: [
      { key: `annual.months.${topic}.text` },
      { key: `annual.months.${topic}.${getTone(fortune.total) === 'low' ? 'gentle' : 'active'}` },
    ],
    question: selectQuestion(chart, fortune.pillar),
    termIds: [`tenGod.${fortune.theme}`, getTermId('branch', fortune.pillar.branch)],
  };
}

export function composeCycleSection(chart: Chart): ReportSection {
  const intro = createPassage('natal.cycles.intro', ['concept.luck_cycle', 'concept.life_stages'], {
    date: { kind: 'date', date: chart.luckCycles[0].startDate },
  });
  return {
    ...createSection('cycles', [intro]),
    periods: groupYearsByLuckCycle(chart).flatMap(({ luckCycle, solarYears }) =>
      luckCycle ? [composeCycle(chart, luckCycle, solarYears)] : [],
    ),
  };
}

export function composeMonthSection(chart: Chart, fortunes: MonthlyFortune[]): ReportSection {
  const intro = createPassage(
    'annual.months.intro',
    ['concept.monthly_pillar', 'concept.life_stages'],
    createTimingValues(fortunes, 'total'),
  );
  return {
    ...createSection('months', [intro]),
    periods: fortunes.map(fortune => composeMonth(chart, fortune)),
  };
}
