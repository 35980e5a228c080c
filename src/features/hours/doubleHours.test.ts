import { parseBranches } from '../cycle';
import { listAuspiciousHours } from './doubleHours';

test.each([
  ['子午', '子丑卯午申酉'],
  ['丑未', '寅卯巳申戌亥'],
  ['寅申', '子丑辰巳未戌'],
  ['卯酉', '子寅卯午未酉'],
  ['辰戌', '寅辰巳申酉亥'],
  ['巳亥', '丑辰午未戌亥'],
])('%s days have the auspicious hours %s', (dayGlyphs, expectedGlyphs) => {
  for (const dayBranch of parseBranches(dayGlyphs)) {
    const hourBranches = listAuspiciousHours(dayBranch).map(hour => hour.branch);

    expect(hourBranches).toEqual(parseBranches(expectedGlyphs));
  }
});

test('the first hour is limited to its own date and the next spans two clock hours', () => {
  const [firstHour, secondHour] = listAuspiciousHours(0);

  expect(firstHour).toMatchObject({ startTime: '00:00', endTime: '01:00' });
  expect(secondHour).toMatchObject({ startTime: '01:00', endTime: '03:00' });
});
