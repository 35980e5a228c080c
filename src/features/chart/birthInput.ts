import {
  DAY_BOUNDARIES,
  DEFAULT_PREFERENCES,
  TIME_BASES,
  type BirthData,
  type Preferences,
} from '../records';
import type { BirthInput } from './types';

export type ChartConventions = Pick<Preferences, 'dayBoundary' | 'timeBasis'>;

export const MAX_UTC_OFFSET_MIN = 16 * 60;

/** Combines stored birth data with the user's conventions. */
export function createBirthInput(birth: BirthData, conventions: ChartConventions): BirthInput {
  return {
    birthDate: birth.birthDate,
    birthTime: birth.timeUnknown ? null : birth.birthTime,
    gender: birth.gender,
    lat: birth.lat,
    lng: birth.lng,
    tzName: birth.tzName,
    utcOffsetMin: birth.utcOffsetMin,
    dayBoundary: conventions.dayBoundary,
    timeBasis: conventions.timeBasis,
  };
}

export function getConventions(birth: BirthInput): ChartConventions {
  return {
    dayBoundary: birth.dayBoundary ?? DEFAULT_PREFERENCES.dayBoundary,
    timeBasis: birth.timeBasis ?? DEFAULT_PREFERENCES.timeBasis,
  };
}

function assertInRange(name: string, value: number, minimum: number, maximum: number): void {
  if (!Number.isFinite(value) || value < minimum || value > maximum) {
    throw new RangeError(`${name} must be between ${minimum} and ${maximum}, received ${value}`);
  }
}

function assertOneOf(name: string, value: string, options: readonly string[]): void {
  if (!options.includes(value)) {
    throw new RangeError(`${name} must be ${options.join(' or ')}, received ${value}`);
  }
}

/** Throws a RangeError that names the first invalid field. The date and time parsers check their own. */
export function assertValidBirth(birth: BirthInput): void {
  const { dayBoundary, timeBasis } = getConventions(birth);
  assertInRange('lat', birth.lat, -90, 90);
  assertInRange('lng', birth.lng, -180, 180);
  assertInRange('utcOffsetMin', birth.utcOffsetMin ?? 0, -MAX_UTC_OFFSET_MIN, MAX_UTC_OFFSET_MIN);
  assertOneOf('gender', birth.gender, ['male', 'female']);
  assertOneOf('dayBoundary', dayBoundary, DAY_BOUNDARIES);
  assertOneOf('timeBasis', timeBasis, TIME_BASES);
}
