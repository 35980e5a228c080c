import { MAX_YEAR } from '../calendar';
import { parseHeading, type HeadingMeasurement } from '../compass';
import type { HomeData, RoomKind } from '../records';
import { hasReplacementChart } from './chart';
import type { Palace } from './flight';
import { getPeriod } from './periods';

export const MIN_BUILD_YEAR = 1000;
export const MAX_BUILD_YEAR = MAX_YEAR;

export type RoomPalaces = Partial<Record<RoomKind, Palace>>;

/** A home as it is being edited, with its numbers still as typed. */
export type HomeDraft = {
  name: string;
  buildYearText: string;
  facingText: string;
  /** The spread of the compass measurement; null for a typed facing. */
  headingErrorDegrees: number | null;
  /** null derives the period from the build year. */
  periodOverride: number | null;
  usesReplacementChart: boolean;
  rooms: RoomPalaces;
};

export type ResolvedHome = Required<HomeData>;

/** Returns null unless text is a year from MIN_BUILD_YEAR to MAX_BUILD_YEAR. */
export function parseBuildYear(text: string): number | null {
  const match = /^(\d{4})年?$/.exec(text.normalize('NFKC').trim());
  const year = Number(match?.[1]);
  return year >= MIN_BUILD_YEAR && year <= MAX_BUILD_YEAR ? year : null;
}

export function createHomeDraft(measurement?: HeadingMeasurement): HomeDraft {
  return {
    name: '',
    buildYearText: '',
    facingText: measurement ? String(measurement.headingDegrees) : '',
    headingErrorDegrees: measurement?.spreadDegrees ?? null,
    periodOverride: null,
    usesReplacementChart: false,
    rooms: {},
  };
}

export function convertHomeToDraft(home: HomeData): HomeDraft {
  return {
    name: home.name,
    buildYearText: String(home.buildYear),
    facingText: String(home.facingDegrees),
    headingErrorDegrees: home.headingErrorDegrees ?? null,
    periodOverride: home.period === getPeriod(home.buildYear) ? null : home.period,
    usesReplacementChart: home.usesReplacementChart ?? false,
    rooms: home.rooms ?? {},
  };
}

/** Returns null until the build year and the facing are both valid. The name may be empty. */
export function resolveHomeDraft(draft: HomeDraft): ResolvedHome | null {
  const buildYear = parseBuildYear(draft.buildYearText);
  const facingDegrees = parseHeading(draft.facingText);
  if (buildYear === null || facingDegrees === null) {
    return null;
  }
  return {
    name: draft.name.trim(),
    buildYear,
    period: draft.periodOverride ?? getPeriod(buildYear),
    facingDegrees,
    headingErrorDegrees: draft.headingErrorDegrees,
    usesReplacementChart: draft.usesReplacementChart && hasReplacementChart(facingDegrees),
    rooms: draft.rooms,
  };
}

/** Moves room to palace, or unassigns it if it is already there. */
export function toggleRoom(rooms: RoomPalaces, room: RoomKind, palace: Palace): RoomPalaces {
  const { [room]: currentPalace, ...otherRooms } = rooms;
  return currentPalace === palace ? otherRooms : { ...rooms, [room]: palace };
}
