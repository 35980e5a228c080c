import { findUtcOffsets, formatUtcOffset, isKnownTimeZone, type City } from '../places';
import type { Gender, ProfileData } from '../records';
import { ASSUMED_BIRTH_TIME } from '../chart';
import { createDateDraft, parseDateDraft, type CalendarKind, type DateDraft } from './birthDate';
import { parseClockTime } from './parseClockTime';

export type BirthPlace = Pick<ProfileData, 'placeName' | 'lat' | 'lng' | 'tzName'> & {
  /** The search result. A stored place has none. */
  city?: City;
};

/** The state of the profile form. */
export type ProfileDraft = {
  name: string;
  gender: Gender | null;
  date: DateDraft;
  /** False while date holds a stored or picked date. */
  isDateTyped: boolean;
  timeText: string;
  timeUnknown: boolean;
  /** The city that was selected or stored. */
  place: BirthPlace | null;
  /** Typed coordinates. They take precedence over place. */
  coordinates: { latText: string; lngText: string } | null;
  /** Replaces the zone of the place. */
  selectedTzName: string | null;
  /** The answer for a clock time in a DST gap or fold. */
  selectedOffsetMin: number | null;
  /** Replaces the offset of the zone. */
  offsetOverrideText: string | null;
};

const EMPTY_DRAFT: ProfileDraft = {
  name: '',
  gender: null,
  date: { calendar: 'gregorian', year: '', month: '', day: '', isLeapMonth: false },
  isDateTyped: false,
  timeText: '',
  timeUnknown: false,
  place: null,
  coordinates: null,
  selectedTzName: null,
  selectedOffsetMin: null,
  offsetOverrideText: null,
};

/** Returns the form for profile, or an empty one. Saving it unchanged keeps the stored offset. */
export function createProfileDraft(profile?: ProfileData): ProfileDraft {
  if (!profile) {
    return EMPTY_DRAFT;
  }
  const { birthDate, birthTime, placeName, lat, lng, tzName, utcOffsetMin } = profile;
  const hasKnownZone = isKnownTimeZone(tzName);
  const isZoneOffset =
    hasKnownZone &&
    typeof profile.utcOffsetOverrideMin !== 'number' &&
    findUtcOffsets(tzName, birthDate, birthTime ?? ASSUMED_BIRTH_TIME).candidateOffsetsMin.includes(
      utcOffsetMin,
    );
  return {
    ...EMPTY_DRAFT,
    name: profile.name,
    gender: profile.gender,
    date: createDateDraft(birthDate, 'gregorian'),
    timeText: birthTime ?? '',
    timeUnknown: profile.timeUnknown,
    place: hasKnownZone ? { placeName, lat, lng, tzName } : null,
    selectedOffsetMin: isZoneOffset ? utcOffsetMin : null,
    offsetOverrideText: isZoneOffset ? null : formatUtcOffset(utcOffsetMin),
  };
}

/**
 * Applies changes. A new place clears the selected zone, and a new place, zone, date or time clears
 * the selected or overridden offset, which described the previous birth.
 */
export function updateProfileDraft(
  draft: ProfileDraft,
  changes: Partial<ProfileDraft>,
): ProfileDraft {
  const next = { ...draft, ...changes };
  const hasNewPlace = next.place !== draft.place || next.coordinates !== draft.coordinates;
  const hasNewMoment =
    next.selectedTzName !== draft.selectedTzName ||
    next.timeUnknown !== draft.timeUnknown ||
    parseClockTime(next.timeText) !== parseClockTime(draft.timeText) ||
    parseDateDraft(next.date).date !== parseDateDraft(draft.date).date;
  if (hasNewPlace) {
    next.selectedTzName = null;
  }
  if (hasNewPlace || hasNewMoment) {
    next.selectedOffsetMin = null;
    next.offsetOverrideText = null;
  }
  return next;
}

/**
 * Returns the date fields after a switch to calendar. Typed numbers stay, because the user is saying
 * which calendar they are in. A stored or picked date is converted, so that it remains the same day.
 */
export function switchCalendar(draft: ProfileDraft, calendar: CalendarKind): DateDraft {
  const { date } = parseDateDraft(draft.date);
  return date === null || draft.isDateTyped
    ? { ...draft.date, calendar }
    : createDateDraft(date, calendar);
}
