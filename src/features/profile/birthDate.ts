import {
  convertLunarToSolar,
  countWholeYears,
  getLunarDate,
  isValidDate,
  joinDate,
  listLunarMonths,
  MAX_YEAR,
  MIN_YEAR,
  parseDayNumber,
  splitDate,
} from '../calendar';
import { foldText } from '../text';

export type CalendarKind = 'gregorian' | 'lunar';

/** The date fields of the form, as typed. */
export type DateDraft = {
  calendar: CalendarKind;
  year: string;
  month: string;
  day: string;
  isLeapMonth: boolean;
};

export type DateError =
  'date_incomplete' | 'date_impossible' | 'date_future' | 'date_too_early' | 'date_under_age';

/** date is the Gregorian YYYY-MM-DD date. */
type DateResult = { date: string; error: null } | { date: null; error: DateError };

const MIN_ACCOUNT_AGE_YEARS = 18;
/** January 1900 belongs to lunar year 1899. */
const MIN_LUNAR_YEAR = MIN_YEAR - 1;

export const MIN_BIRTH_DATE = `${MIN_YEAR}-01-01`;

/** Returns NaN unless text is an unsigned integer. */
function parseInteger(text: string): number {
  const digits = foldText(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Returns the draft's month number if its lunar year repeats that month, otherwise null. */
export function findRepeatedMonth(draft: DateDraft): number | null {
  const year = parseInteger(draft.year);
  const month = parseInteger(draft.month);
  const isRepeated =
    draft.calendar === 'lunar' &&
    year >= MIN_LUNAR_YEAR &&
    year <= MAX_YEAR &&
    listLunarMonths(year).some(candidate => candidate.isLeapMonth && candidate.month === month);
  return isRepeated ? month : null;
}

function findGregorianDate(
  draft: DateDraft,
  year: number,
  month: number,
  day: number,
): string | null {
  if (draft.calendar === 'gregorian') {
    const date = joinDate({ year, month, day });
    return isValidDate(date) ? date : null;
  }
  const isLeapMonth = draft.isLeapMonth && findRepeatedMonth(draft) !== null;
  const lunarMonth = listLunarMonths(year).find(
    candidate => candidate.month === month && candidate.isLeapMonth === isLeapMonth,
  );
  return lunarMonth && day >= 1 && day <= lunarMonth.dayCount
    ? convertLunarToSolar({ year, month, day, isLeapMonth })
    : null;
}

export function parseDateDraft(draft: DateDraft): DateResult {
  const [year, month, day] = [draft.year, draft.month, draft.day].map(parseInteger);
  if ([year, month, day].some(Number.isNaN) || year < 1000) {
    return { date: null, error: 'date_incomplete' };
  }
  if (year < MIN_LUNAR_YEAR || year > MAX_YEAR) {
    return { date: null, error: year > MAX_YEAR ? 'date_future' : 'date_too_early' };
  }
  const date = findGregorianDate(draft, year, month, day);
  if (date === null) {
    return { date, error: 'date_impossible' };
  }
  return date < MIN_BIRTH_DATE ? { date: null, error: 'date_too_early' } : { date, error: null };
}

/** The account holder (isSelf) must be an adult; a saved person can be any age. */
export function validateBirthDate(draft: DateDraft, today: string, isSelf: boolean): DateResult {
  const result = parseDateDraft(draft);
  if (result.date === null) {
    return result;
  }
  if (result.date > today) {
    return { date: null, error: 'date_future' };
  }
  if (isSelf && countWholeYears(result.date, today) < MIN_ACCOUNT_AGE_YEARS) {
    return { date: null, error: 'date_under_age' };
  }
  return result;
}

/** Returns the fields that show a Gregorian date in calendar. */
export function createDateDraft(date: string, calendar: CalendarKind): DateDraft {
  const { year, month, day, isLeapMonth } =
    calendar === 'lunar'
      ? getLunarDate(parseDayNumber(date))
      : { ...splitDate(date), isLeapMonth: false };
  return { calendar, year: String(year), month: String(month), day: String(day), isLeapMonth };
}
