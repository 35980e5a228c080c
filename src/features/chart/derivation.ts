import { findSolarMonth, formatDateTime } from '../calendar';
import { isDstOffset, isKnownTimeZone } from '../places';
import { resolveBirthMoment } from './birthMoment';
import type { BirthInput } from './types';

const HALF_DAY_MIN = 720;

/** The steps from the clock to true solar time. Date-times are YYYY-MM-DDTHH:mm:ss. */
export type Derivation = {
  clockDateTime: string;
  utcOffsetMin: number;
  isDst: boolean;
  longitudeCorrectionMin: number;
  equationOfTimeMin: number;
  solarDateTime: string;
  /** The zone's calendar is a day apart from its longitude's, as in Samoa or the Chatham Islands. */
  isAcrossDateLine: boolean;
  hemisphere: 'northern' | 'southern';
  /** The 节 that started the birth month, and its time at the birth's UTC offset. */
  monthTermIndex: number;
  monthStartDateTime: string;
};

export function getDerivation(birth: BirthInput): Derivation {
  const moment = resolveBirthMoment(birth);
  const { utcOffsetMin, longitudeCorrectionMin } = moment;
  const month = findSolarMonth(moment.instantMs);
  return {
    clockDateTime: formatDateTime(moment.clockMs),
    utcOffsetMin,
    isDst:
      isKnownTimeZone(birth.tzName) &&
      isDstOffset(birth.tzName, birth.birthDate, moment.clockTime, utcOffsetMin),
    longitudeCorrectionMin,
    equationOfTimeMin: moment.equationOfTimeMin,
    solarDateTime: formatDateTime(moment.solarMs),
    isAcrossDateLine: Math.abs(longitudeCorrectionMin) > HALF_DAY_MIN,
    hemisphere: birth.lat < 0 ? 'southern' : 'northern',
    monthTermIndex: month.termIndex,
    monthStartDateTime: formatDateTime(month.startMs, utcOffsetMin),
  };
}
