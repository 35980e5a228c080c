import {
  findHeadingAcrossBoundary,
  findMountain,
  getMountain,
  getMountainOffsetDegrees,
  getOppositeMountain,
  type Direction,
  type Mountain,
} from '../compass';
import type { TermKey } from '../glossary';
import {
  FLIGHT_PATH,
  flyStar,
  getHomePalace,
  type FlightStep,
  type Palace,
  type Star,
} from './flight';
import { PERIODS } from './periods';

export type PalaceStars = { baseStar: Star; mountainStar: Star; waterStar: Star };

type FlyingStarInput = {
  period: number;
  facingDegrees: number;
  /** Ignored unless hasReplacementChart(facingDegrees). */
  usesReplacementChart?: boolean;
};

export type FlyingStarChart = {
  facing: Mountain;
  sitting: Mountain;
  palaces: Record<Palace, PalaceStars>;
  /** null only for a replacement chart that forms none of the four patterns. */
  pattern: TermKey<'pattern'> | null;
};

type AdjacentChart = {
  facingDegrees: number;
  chart: FlyingStarChart;
  /** The second and third mountains of a direction share their standard chart. */
  hasSameStars: boolean;
};

const MAX_STANDARD_OFFSET_DEGREES = 4.5;

/** The replacement star of each mountain, by direction and position. */
const REPLACEMENT_STARS: Record<Direction, readonly number[]> = {
  N: [2, 1, 1], // 壬子癸
  NE: [7, 7, 9], // 丑艮寅
  E: [1, 2, 2], // 甲卯乙
  SE: [6, 6, 6], // 辰巽巳
  S: [7, 9, 9], // 丙午丁
  SW: [2, 2, 1], // 未坤申
  W: [9, 7, 7], // 庚酉辛
  NW: [6, 6, 6], // 戌乾亥
};

export function hasReplacementChart(facingDegrees: number): boolean {
  return Math.abs(getMountainOffsetDegrees(facingDegrees)) > MAX_STANDARD_OFFSET_DEGREES;
}

function getFlightStep(mountain: Mountain): FlightStep {
  return mountain.isYang ? 1 : -1;
}

/**
 * Moves the base star of mountain's palace to the centre. The mountain at the same position in that
 * star's home palace sets the flight direction. In period 8, 丙 (S1) has base star 3, whose home is
 * E; 甲 (E1) is yang, so 3 flies forward. Star 5 has no home mountain and uses mountain itself.
 */
function getFlight(
  { period, facingDegrees, usesReplacementChart }: FlyingStarInput,
  mountain: Mountain,
): { centerStar: number; step: FlightStep } {
  const star = flyStar(period, 1, mountain.direction);
  const homePalace = getHomePalace(star);
  if (homePalace === 'C') {
    return { centerStar: star, step: getFlightStep(mountain) };
  }
  const isReplaced = usesReplacementChart && hasReplacementChart(facingDegrees);
  return {
    centerStar: isReplaced ? REPLACEMENT_STARS[homePalace][mountain.positionIndex] : star,
    step: getFlightStep(getMountain(homePalace, mountain.positionIndex)),
  };
}

function findPattern(
  period: number,
  facing: PalaceStars,
  sitting: PalaceStars,
): FlyingStarChart['pattern'] {
  if (sitting.mountainStar === period && facing.waterStar === period) return 'prosperous';
  if (facing.mountainStar === period && sitting.waterStar === period) return 'reversed';
  if (facing.mountainStar === period && facing.waterStar === period) return 'double_facing';
  if (sitting.mountainStar === period && sitting.waterStar === period) return 'double_sitting';
  return null;
}

export function computeFlyingStarChart(input: FlyingStarInput): FlyingStarChart {
  const { period, facingDegrees } = input;
  if (!PERIODS.includes(period)) {
    throw new RangeError(`period must be an integer between 1 and 9, received ${period}`);
  }
  if (!Number.isFinite(facingDegrees)) {
    throw new RangeError(`facingDegrees must be finite, received ${facingDegrees}`);
  }
  const facing = findMountain(facingDegrees);
  const sitting = getOppositeMountain(facing);
  const mountainFlight = getFlight(input, sitting);
  const waterFlight = getFlight(input, facing);

  const palaces = {} as FlyingStarChart['palaces'];
  for (const palace of FLIGHT_PATH) {
    palaces[palace] = {
      baseStar: flyStar(period, 1, palace),
      mountainStar: flyStar(mountainFlight.centerStar, mountainFlight.step, palace),
      waterStar: flyStar(waterFlight.centerStar, waterFlight.step, palace),
    };
  }
  const pattern = findPattern(period, palaces[facing.direction], palaces[sitting.direction]);
  return { facing, sitting, palaces, pattern };
}

/** Returns the chart across a mountain boundary that the facing may be on the wrong side of. */
export function findAdjacentChart(
  input: FlyingStarInput,
  errorDegrees: number,
): AdjacentChart | null {
  const facingDegrees = findHeadingAcrossBoundary(input.facingDegrees, errorDegrees);
  if (facingDegrees === null) {
    return null;
  }
  const chart = computeFlyingStarChart({ ...input, facingDegrees });
  const { palaces } = computeFlyingStarChart(input);
  const hasSameStars = JSON.stringify(chart.palaces) === JSON.stringify(palaces);
  return { facingDegrees, chart, hasSameStars };
}
