import { createBirth } from '../../../test/support/births';
import { readMessages } from '../../../test/support/locales';
import { sampleCharts } from '../../../test/support/sampleCharts';
import { computeChart } from '../chart';
import { AREAS, computeYearlyFortune, getTone, listTrendFortunes } from '../fortune';
import { composeAnnualReport, composeNatalReport } from './composeReports';

const MESSAGES = readMessages('en', 'reports');
const ADULT_OPTIONS = { loveStar: 'auto', isChild: false };
const CHILD_OPTIONS = { loveStar: 'auto', isChild: true };
/** 庚午 壬午 辛亥 癸巳: a weak Metal Day Master with 28% Fire and 4% Wood. */
const CHART = computeChart(createBirth());
const SAMPLED_CHARTS = sampleCharts(200);

const COMPOSERS = {
  natal: (chart, options) => composeNatalReport(chart, options),
  annual: (chart, options, solarYear = 2027) => composeAnnualReport(chart, solarYear, options),
};

function sampleReports(kind, options = ADULT_OPTIONS) {
  return SAMPLED_CHARTS.map((chart, index) => COMPOSERS[kind](chart, options, 2026 + (index % 60)));
}

function listParagraphs(sections) {
  return sections.flatMap(({ paragraphs, periods = [] }) => [
    ...paragraphs,
    ...periods.flatMap(period => [...period.paragraphs, period.question]),
  ]);
}

function listKeys(sections) {
  return listParagraphs(sections).map(({ key }) => key);
}

/** Counts each placeholder that is not a number as one word. Titles and terms are excluded. */
function countWords({ key, values }) {
  return MESSAGES[key]
    .replace(/\{\{(\w+)\}\}/g, (_, name) =>
      ['share', 'integer'].includes(values[name].kind) ? '' : name,
    )
    .split(' ')
    .filter(token => /[a-z]/i.test(token)).length;
}

describe.each(['natal', 'annual'])('the %s report', kind => {
  const reports = [...sampleReports(kind), ...sampleReports(kind, CHILD_OPTIONS)];

  test('has at least 900 English words', () => {
    const wordCounts = reports.map(report =>
      listParagraphs(report).reduce((sum, paragraph) => sum + countWords(paragraph), 0),
    );

    expect(Math.min(...wordCounts)).toBeGreaterThanOrEqual(900);
  });

  test('repeats no paragraph', () => {
    for (const report of reports) {
      const texts = listKeys(report).map(key => MESSAGES[key]);
      expect(new Set(texts).size).toBe(texts.length);
    }
  });

  test('provides exactly the values that its placeholders name', () => {
    const mismatchedParagraphs = reports.flatMap(listParagraphs).filter(({ key, values = {} }) => {
      const names = MESSAGES[key].match(/\w+(?=\}\})/g) ?? [];
      return names.sort().join() !== Object.keys(values).sort().join();
    });

    expect(mismatchedParagraphs).toEqual([]);
  });

  test('names at least two chart features in each section', () => {
    expect(reports.flat().filter(({ termIds }) => termIds.length < 2)).toEqual([]);
  });

  test('is unique for over 99% of charts', () => {
    const serializedReports = SAMPLED_CHARTS.map(chart =>
      JSON.stringify(listParagraphs(COMPOSERS[kind](chart, ADULT_OPTIONS))),
    );

    expect(new Set(serializedReports).size).toBeGreaterThan(0.99 * SAMPLED_CHARTS.length);
  });

  test('selects other paragraphs than any report for another Day Master', () => {
    const dayMastersBySelection = new Map();

    for (const chart of SAMPLED_CHARTS) {
      const selection = listKeys(COMPOSERS[kind](chart, ADULT_OPTIONS)).join();
      expect(dayMastersBySelection.get(selection) ?? chart.dayMaster).toBe(chart.dayMaster);
      dayMastersBySelection.set(selection, chart.dayMaster);
    }
  });
});

test('every paragraph in the namespace occurs in a sampled report', () => {
  const usedKeys = new Set(
    [...sampleReports('natal'), ...sampleReports('annual')].flatMap(listKeys),
  );
  const paragraphKeys = Object.keys(MESSAGES).filter(key => /^(natal|annual|stages)\./.test(key));

  expect(paragraphKeys.filter(key => !usedKeys.has(key))).toEqual([]);
});

describe('composeNatalReport', () => {
  const [character, , career, wealth, relationships, , cycles] = composeNatalReport(
    CHART,
    ADULT_OPTIONS,
  );

  test('selects character from the Day Master, the month branch and the strength', () => {
    expect(listKeys([character])).toEqual([
      'natal.intro',
      'natal.dayMaster.metal',
      'natal.motive.officer',
      'natal.strength.weak',
    ]);
  });

  test('selects career and wealth from the share and the effect of their elements', () => {
    expect(listKeys([career])).toContain('natal.officer.prominent.taxing');
    expect(listKeys([wealth])).toContain('natal.wealth.quiet.taxing');
  });

  test('names the 巳亥 clash behind the relationships section', () => {
    expect(listKeys([relationships])).toContain('natal.dayBranch.friction');
    expect(relationships.termIds).toContain('relation.clash');
  });

  test('has a period for each luck cycle', () => {
    expect(cycles.periods.map(period => period.luckCycle)).toEqual(CHART.luckCycles);
  });
});

describe('composeAnnualReport', () => {
  const reports = sampleReports('annual');
  const areaSections = reports.flat().filter(({ titleKey }) => AREAS.includes(titleKey));

  test.each(['auto', 'wealth'])(
    'has the scores of the yearly fortune for loveStar %s',
    loveStar => {
      const { total, areaScores } = computeYearlyFortune(CHART, 2027, loveStar);

      const sections = composeAnnualReport(CHART, 2027, { loveStar, isChild: false });

      expect(sections.slice(0, -1).map(({ score }) => score)).toEqual([
        total,
        ...AREAS.map(area => areaScores[area]),
      ]);
    },
  );

  test('has the twelve monthly fortunes from Lichun', () => {
    const { periods } = composeAnnualReport(CHART, 2027, ADULT_OPTIONS).at(-1);

    expect(periods.map(period => period.fortune)).toEqual(listTrendFortunes(CHART, '2027-02-10'));
  });

  test('describes each area in the tone of its score', () => {
    for (const section of areaSections) {
      expect(listKeys([section])).toContain(`annual.${section.titleKey}.${getTone(section.score)}`);
    }
  });

  test.each([
    ['harmony', 'low'],
    ['friction', 'high'],
  ])('omits %s from an area with a %s score', (topic, tone) => {
    const keys = listKeys(areaSections.filter(({ score }) => getTone(score) === tone));

    expect(keys.filter(key => key.endsWith(topic))).toEqual([]);
  });

  test.each([
    ['gentle', 'low'],
    ['active', 'high'],
  ])('selects the %s suggestion for a month with a %s score', (expectedSuffix, tone) => {
    const suffixes = reports
      .flatMap(report => report.at(-1).periods)
      .filter(({ fortune }) => getTone(fortune.total) === tone)
      .map(({ paragraphs }) => paragraphs.at(-1).key.split('.').at(-1));

    expect(new Set(suffixes)).toEqual(new Set([expectedSuffix]));
  });
});

describe("a child's report", () => {
  const sections = ['natal', 'annual'].flatMap(kind => sampleReports(kind, CHILD_OPTIONS)).flat();

  test('has no title about love, career or wealth', () => {
    const titleKeys = sections.flatMap(({ titleKey, periods = [] }) => [
      titleKey,
      ...periods.map(period => period.bestArea?.titleKey),
    ]);

    expect(titleKeys.filter(key => ['love', 'career', 'wealth'].includes(key))).toEqual([]);
  });

  test('names no romance star', () => {
    const termIds = new Set(sections.flatMap(section => section.termIds));

    expect([...termIds].join()).not.toMatch(/peach_blossom|red_phoenix/);
  });

  test('has no text about romance or employment', () => {
    const texts = [...new Set(listKeys(sections))].map(key => MESSAGES[key]);

    expect(texts.join(' ')).not.toMatch(/romanc|marri|spouse|partner|salary|boss|colleague/i);
  });
});
