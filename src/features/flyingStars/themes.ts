import { DIRECTIONS, type Direction } from '../compass';
import { wrapIndex } from '../cycle';
import type { RoomKind } from '../records';
import type { FlyingStarChart, PalaceStars } from './chart';
import { PERIODS } from './periods';

export type PalaceTheme = 'thriving' | 'restful' | 'lively' | 'neutral' | 'quiet';

/** The stars of the current period and of the next two are timely. */
const TIMELY_PERIOD_COUNT = 3;

/** Tradition treats these as adverse in every period but their own. */
const ADVERSE_STARS = [2, 5];

const SUITABLE_ROOMS: Record<PalaceTheme, readonly RoomKind[]> = {
  thriving: ['entrance', 'living_room', 'main_bedroom', 'bedroom', 'dining_room', 'study'],
  restful: ['main_bedroom', 'bedroom', 'study'],
  lively: ['entrance', 'living_room', 'dining_room'],
  neutral: ['kitchen', 'dining_room', 'bathroom', 'storage'],
  quiet: ['bathroom', 'storage'],
};

export function isAdverseStar(star: number, currentPeriod: number): boolean {
  return ADVERSE_STARS.includes(star) && star !== currentPeriod;
}

export function isTimelyStar(star: number, currentPeriod: number): boolean {
  const periodsAhead = wrapIndex(star - currentPeriod, PERIODS.length);
  return periodsAhead < TIMELY_PERIOD_COUNT && !isAdverseStar(star, currentPeriod);
}

/** A timely mountain star favours rest, and a timely water star favours activity. */
export function getPalaceTheme(
  { mountainStar, waterStar }: PalaceStars,
  currentPeriod: number,
): PalaceTheme {
  const favorsRest = isTimelyStar(mountainStar, currentPeriod);
  const favorsActivity = isTimelyStar(waterStar, currentPeriod);
  if (favorsRest && favorsActivity) return 'thriving';
  if (favorsRest) return 'restful';
  if (favorsActivity) return 'lively';
  const hasAdverseStar = [mountainStar, waterStar].some(star => isAdverseStar(star, currentPeriod));
  return hasAdverseStar ? 'quiet' : 'neutral';
}

export function listSuitableRooms(stars: PalaceStars, currentPeriod: number): readonly RoomKind[] {
  return SUITABLE_ROOMS[getPalaceTheme(stars, currentPeriod)];
}

/** Returns the outer palaces that suit room, clockwise from north. */
export function listSuitableDirections(
  chart: FlyingStarChart,
  room: RoomKind,
  currentPeriod: number,
): Direction[] {
  return DIRECTIONS.filter(direction =>
    listSuitableRooms(chart.palaces[direction], currentPeriod).includes(room),
  );
}
