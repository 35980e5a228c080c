import { getCalendarDay, parseDayNumber } from '../calendar';
import { parseReportKey, type ReportSubject } from '../points';

/** Returns the natal report, this solar year's and the next, then other unlocked years, newest first. */
export function listReportSubjects(
  profileId: string,
  today: string,
  unlockedReportKeys: string[],
): ReportSubject[] {
  const { solarYear } = getCalendarDay(parseDayNumber(today));
  const unlockedYears = unlockedReportKeys
    .map(parseReportKey)
    .flatMap(subject =>
      subject?.kind === 'annual' && subject.profileId === profileId ? [subject.year] : [],
    )
    .sort((first, second) => second - first);
  const years = new Set([solarYear, solarYear + 1, ...unlockedYears]);
  return [
    { kind: 'natal', profileId },
    ...Array.from(years, (year): ReportSubject => ({ kind: 'annual', profileId, year })),
  ];
}
