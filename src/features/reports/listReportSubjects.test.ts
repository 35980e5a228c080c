import { createReportKey } from '../points';
import { listReportSubjects } from './listReportSubjects';

test.each([
  ['2027-02-03', ['natal_self', 'annual_self_2026', 'annual_self_2027']],
  ['2027-02-04', ['natal_self', 'annual_self_2027', 'annual_self_2028']],
])('on %s, lists the natal report, the current solar year and the next', (today, expectedKeys) => {
  expect(listReportSubjects('self', today, []).map(createReportKey)).toEqual(expectedKeys);
});

test('appends the past years that were unlocked for the same profile', () => {
  const unlockedKeys = [
    'annual_self_2026',
    'annual_aunt_2027',
    'annual_self_2028',
    'annual_self_2030',
    'natal_self',
  ];

  const [, ...annualSubjects] = listReportSubjects('self', '2030-06-01', unlockedKeys);

  expect(annualSubjects.map(({ year }) => year)).toEqual([2030, 2031, 2028, 2026]);
});
