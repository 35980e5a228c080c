import type { BirthData, ReportUnlockData } from '../records';

export const FREE_REPORT_REFRESH_COUNT = 2;

/** The birth fields that a report depends on. Renaming a person or a place changes no report. */
const REPORT_INPUT_FIELDS = [
  'gender',
  'birthDate',
  'birthTime',
  'timeUnknown',
  'lat',
  'lng',
  'utcOffsetMin',
] as const;

/**
 * unlocked: the stored unlock matches the profile. free_refresh: the profile was edited and a free
 * refresh remains. membership: included in the membership. paid: costs REPORT_PRICE_POINTS.
 */
export type ReportAccess = 'unlocked' | 'free_refresh' | 'membership' | 'paid';

type ReportAccessInput = {
  unlock: Pick<ReportUnlockData, 'birth' | 'refreshCount'> | undefined;
  profile: BirthData;
  isMember: boolean;
};

/** Returns the profile fields that an unlock stores. An absent birthTime becomes null. */
export function selectReportBirth(profile: BirthData): BirthData {
  const { gender, birthDate, timeUnknown, placeName, lat, lng, tzName, utcOffsetMin } = profile;
  const birthTime = profile.birthTime ?? null;
  return { gender, birthDate, birthTime, timeUnknown, placeName, lat, lng, tzName, utcOffsetMin };
}

/** Checks the existing unlock, then the membership. The app and spendPoints share this rule. */
export function getReportAccess({ unlock, profile, isMember }: ReportAccessInput): ReportAccess {
  if (unlock && REPORT_INPUT_FIELDS.every(field => unlock.birth[field] === profile[field])) {
    return 'unlocked';
  }
  if (unlock && unlock.refreshCount < FREE_REPORT_REFRESH_COUNT) {
    return 'free_refresh';
  }
  return isMember ? 'membership' : 'paid';
}
