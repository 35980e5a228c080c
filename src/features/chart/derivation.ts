import { findSolarMonth, getClockReading, type ClockReading } from '../calendar';
import { isDstOffset, isKnownTimeZone } from '../places';
import { getConventions, type ChartConventions } from './birthInput';
import { resolveBirthMoment } from './birthMoment';
import type { BirthInput } from './types';

const HALF_DAY_MIN = 720;

/** The steps from the clock to true solar time. */
export type Derivation = {
  conventions: ChartConventions;
  clock: ClockReading;
  utcOffsetMin: number;
  isDst: boolean;
  longitudeCorrectionMin: number;
  equationOfTimeMin: number;
  solar: ClockReading;
  /** The zone's calendar is a day apart from its longitude's, as in Samoa or the Chatham Islands. */
  isAcrossDateLine: boolean;
  hemisphere: 'northern' | 'southern';
  /** The 节 that started the birth month, and its time at the birth's UTC offset. */
  monthTermIndex: number;
  monthStart: ClockReading;
};

export function getDerivation(birth: BirthInput): Derivation {
  const moment = resolveBirthMoment(birth);
  const { utcOffsetMin, longitudeCorrectionMin } = moment;
  const month = findSolarMonth(moment.instantMs);
  return {
    conventions: getConventions(birth),
    clock: getClockReading(moment.clockMs),
    utcOffsetMin,
    isDst:
      isKnownTimeZone(birth.tzName) &&
      isDstOffset(birth.tzName, birth.birthDate, moment.clockTime, utcOffsetMin),
    longitudeCorrectionMin,
    equationOfTimeMin: moment.equationOfTimeMin,
    solar: getClockReading(moment.solarMs),
    isAcrossDateLine: Math.abs(longitudeCorrectionMin) > HALF_DAY_MIN,
    hemisphere: birth.lat < 0 ? 'southern' : 'northern',
    monthTermIndex: month.termIndex,
    monthStart: getClockReading(month.startMs, utcOffsetMin),
  };
}
