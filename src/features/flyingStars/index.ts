export { computeFlyingStarChart, findAdjacentChart, hasReplacementChart } from './chart';
export type { FlyingStarChart, PalaceStars } from './chart';
export { FLIGHT_PATH, getAnnualStar, getHomePalace } from './flight';
export type { Palace, Star } from './flight';
export {
  convertHomeToDraft,
  createHomeDraft,
  MAX_BUILD_YEAR,
  MIN_BUILD_YEAR,
  parseBuildYear,
  resolveHomeDraft,
  toggleRoom,
} from './homeDraft';
export type { HomeDraft, ResolvedHome, RoomPalaces } from './homeDraft';
export { getPalaceRows } from './layout';
export { findPeriodChange, getPeriod, PERIODS } from './periods';
export {
  getPalaceTheme,
  isAdverseStar,
  isTimelyStar,
  listSuitableDirections,
  listSuitableRooms,
} from './themes';
export type { PalaceTheme } from './themes';
