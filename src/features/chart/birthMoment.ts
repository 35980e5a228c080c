import { MS_PER_DAY, MS_PER_MINUTE, parseMinuteOfDay, parseSupportedDate } from '../calendar';
import { findUtcOffsets } from '../places';
import { assertValidBirth } from './birthInput';
import { getEquationOfTimeMin, MINUTES_PER_DEGREE } from './equationOfTime';
import type { BirthInput } from './types';

export const ASSUMED_BIRTH_TIME = '12:00';

/** A birth on each time scale. clockMs and solarMs are local readings encoded as if they were UTC. */
export type BirthMoment = {
  /** HH:mm; noon when the birth time is unknown. */
  clockTime: string;
  utcOffsetMin: number;
  /** Local mean time minus clock time. */
  longitudeCorrectionMin: number;
  equationOfTimeMin: number;
  instantMs: number;
  clockMs: number;
  solarMs: number;
};

export function resolveBirthMoment(birth: BirthInput): BirthMoment {
  assertValidBirth(birth);
  const clockTime = birth.birthTime ?? ASSUMED_BIRTH_TIME;
  const clockMs =
    parseSupportedDate(birth.birthDate, 'birthDate') * MS_PER_DAY +
    parseMinuteOfDay(clockTime, 'birthTime') * MS_PER_MINUTE;
  const utcOffsetMin =
    birth.utcOffsetMin ??
    findUtcOffsets(birth.tzName, birth.birthDate, clockTime).candidateOffsetsMin[0];
  const instantMs = clockMs - utcOffsetMin * MS_PER_MINUTE;
  const longitudeCorrectionMin = birth.lng * MINUTES_PER_DEGREE - utcOffsetMin;
  const equationOfTimeMin = getEquationOfTimeMin(instantMs);
  const solarMs =
    clockMs + Math.round((longitudeCorrectionMin + equationOfTimeMin) * MS_PER_MINUTE);
  return {
    clockTime,
    utcOffsetMin,
    longitudeCorrectionMin,
    equationOfTimeMin,
    instantMs,
    clockMs,
    solarMs,
  };
}
