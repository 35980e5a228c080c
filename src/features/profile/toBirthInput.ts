import type { BirthInput } from '../chart';
import type { BirthData } from '../records';

type ChartConventions = Pick<BirthInput, 'dayBoundary' | 'timeBasis'>;

/**
 * Returns the chart input of a stored birth. It carries the stored offset, which the user saw and
 * confirmed, so that every device computes the same chart whatever its time zone table.
 */
export function toBirthInput(birth: BirthData, conventions: ChartConventions = {}): BirthInput {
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
