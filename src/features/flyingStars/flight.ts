import type { Direction } from '../compass';
import { reduceToDigit, wrapIndex } from '../cycle';

export type Palace = Direction | 'C';

export type Star = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;

/** 1 counts up along FLIGHT_PATH (forward) and -1 counts down (backward). */
export type FlightStep = 1 | -1;

/** The order in which stars visit the palaces. With 5 in the centre it gives the Luo Shu square. */
export const FLIGHT_PATH: readonly Palace[] = ['C', 'NW', 'W', 'NE', 'S', 'N', 'SW', 'E', 'SE'];

const LUO_SHU_CENTER_STAR = 5;

/** Returns the star that lands in palace: 8 in the centre, flying forward, puts 9 in NW. */
export function flyStar(centerStar: number, step: FlightStep, palace: Palace): Star {
  return reduceToDigit(centerStar + step * FLIGHT_PATH.indexOf(palace)) as Star;
}

/** Returns the palace that star occupies in the Luo Shu square: N for 1, C for 5, S for 9. */
export function getHomePalace(star: number): Palace {
  return FLIGHT_PATH[wrapIndex(star - LUO_SHU_CENTER_STAR, FLIGHT_PATH.length)];
}

/** solarYear starts at Lichun. The centre star is 1 in 2026 and 9 in 2027. */
export function getAnnualStar(solarYear: number, palace: Palace): Star {
  return flyStar(11 - reduceToDigit(solarYear), 1, palace);
}
