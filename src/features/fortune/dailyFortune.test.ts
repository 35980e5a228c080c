import { execFileSync } from 'node:child_process';

import { createBirth } from '../../../test/support/births';
import { computeChart } from '../chart';
import { formatPillar, parseBranches } from '../cycle';
import { findBestByArea } from './areas';
import { computeDailyFortune, listPlannerFortunes } from './dailyFortune';
import { listTrendFortunes } from './periodFortunes';
import { AREAS } from './types';

/** The day branch is 亥, and the favourable elements are Earth, then Metal. */
const chart = computeChart(createBirth());

test('a date is scored by its day pillar', () => {
  expect(formatPillar(computeDailyFortune(chart, '2027-01-07').pillar)).toBe('丙戌');
});

test('a cached fortune carries the requested date', () => {
  const fortune = computeDailyFortune(chart, '2027-01-07');

  expect(computeDailyFortune(chart, '2027-03-08')).toEqual({ ...fortune, date: '2027-03-08' });
});

test('a fortune cached for one loveStar is not returned for another', () => {
  const officerFortune = computeDailyFortune(chart, '2027-01-07', 'officer');

  const wealthFortune = computeDailyFortune(chart, '2027-01-07', 'wealth');

  expect(wealthFortune.areaScores.love).toBeLessThan(officerFortune.areaScores.love);
});

test('a date that does not exist is rejected', () => {
  expect(() => computeDailyFortune(chart, '2027-02-30')).toThrow(RangeError);
});

test.each([
  ["a yang stem's own element", '2027-01-11', 'white', 4, 'W'],
  ["a yin stem's own element", '2027-01-12', 'gold', 9, 'W'],
  ['the element that drains a yang stem', '2027-01-07', 'yellow', 5, 'NE'],
  ['the element that drains a yin stem', '2027-01-08', 'brown', 10, 'SW'],
  ['the element that controls the stem', '2027-01-15', 'white', 4, 'W'],
])('the lucky items can belong to %s', (_, date, luckyColour, luckyNumber, luckyDirection) => {
  expect(computeDailyFortune(chart, date)).toMatchObject({
    luckyColour,
    luckyNumber,
    luckyDirection,
  });
});

test('the best hours omit the auspicious hour that clashes with the natal day branch', () => {
  const { bestHours } = computeDailyFortune(chart, '2027-01-07');

  expect(bestHours.map(hour => hour.branch)).toEqual(parseBranches('寅辰申酉亥'));
});

test('the planner covers consecutive days across a year boundary', () => {
  const dates = listPlannerFortunes(chart, '2026-12-25').map(fortune => fortune.date);

  expect(dates).toHaveLength(15);
  expect([dates[0], dates[14]]).toEqual(['2026-12-25', '2027-01-08']);
});

test.each(AREAS)('the best day for %s is the first with the highest score', area => {
  const fortunes = listPlannerFortunes(chart, '2027-01-07');
  const scores = fortunes.map(fortune => fortune.areaScores[area]);

  expect(findBestByArea(fortunes)[area]).toBe(fortunes[scores.indexOf(Math.max(...scores))]);
});

// Node reads TZ from the real environment, which Jest hides, so each zone needs a child process.
test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])(
  'results are the same on a device in %s',
  timeZone => {
    const script = `
    const { computeChart } = require('../chart');
    const { listPlannerFortunes, listTrendFortunes } = require('./index');
    const chart = computeChart(${JSON.stringify(createBirth())});
    JSON.stringify([listPlannerFortunes(chart, '2027-03-06'), listTrendFortunes(chart, '2027-03-06')]);
  `;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual([
      listPlannerFortunes(chart, '2027-03-06'),
      listTrendFortunes(chart, '2027-03-06'),
    ]);
  },
);
