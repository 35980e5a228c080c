import type { TermId } from '../glossary';
import { FULL_TURN_DEGREES, getShortestArcDegrees, normalizeDegrees } from './angles';

/** Clockwise from north. */
export const DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type Direction = (typeof DIRECTIONS)[number];

export type Mountain = {
  termId: TermId;
  romanizedName: string;
  direction: Direction;
  /** 0 to 2, clockwise within the direction. */
  positionIndex: number;
  centerDegrees: number;
  isYang: boolean;
};

export const DIRECTION_SPAN_DEGREES = FULL_TURN_DEGREES / DIRECTIONS.length;
export const MOUNTAIN_SPAN_DEGREES = 15;
const MOUNTAINS_PER_DIRECTION = 3;
const BOUNDARY_MARGIN_DEGREES = 1.5;

type MountainRow = [termId: TermId, romanizedName: string, polarity: 'yang' | 'yin'];

// prettier-ignore
const MOUNTAIN_ROWS: Record<Direction, MountainRow[]> = {
  N:  [['stem.yang_water', 'Ren', 'yang'],  ['branch.rat', 'Zi', 'yin'],         ['stem.yin_water', 'Gui', 'yin']],
  NE: [['branch.ox', 'Chou', 'yin'],        ['trigram.mountain', 'Gen', 'yang'], ['branch.tiger', 'Yin', 'yang']],
  E:  [['stem.yang_wood', 'Jia', 'yang'],   ['branch.rabbit', 'Mao', 'yin'],     ['stem.yin_wood', 'Yi', 'yin']],
  SE: [['branch.dragon', 'Chen', 'yin'],    ['trigram.wind', 'Xun', 'yang'],     ['branch.snake', 'Si', 'yang']],
  S:  [['stem.yang_fire', 'Bing', 'yang'],  ['branch.horse', 'Wu', 'yin'],       ['stem.yin_fire', 'Ding', 'yin']],
  SW: [['branch.goat', 'Wei', 'yin'],       ['trigram.earth', 'Kun', 'yang'],    ['branch.monkey', 'Shen', 'yang']],
  W:  [['stem.yang_metal', 'Geng', 'yang'], ['branch.rooster', 'You', 'yin'],    ['stem.yin_metal', 'Xin', 'yin']],
  NW: [['branch.dog', 'Xu', 'yin'],         ['trigram.heaven', 'Qian', 'yang'],  ['branch.pig', 'Hai', 'yang']],
};

/** The 24 Mountains, clockwise from 壬 (N1). 子 (N2) is centred on 0°. */
export const MOUNTAINS: readonly Mountain[] = DIRECTIONS.flatMap((direction, directionIndex) =>
  MOUNTAIN_ROWS[direction].map(([termId, romanizedName, polarity], positionIndex) => ({
    termId,
    romanizedName,
    direction,
    positionIndex,
    centerDegrees: normalizeDegrees(
      directionIndex * DIRECTION_SPAN_DEGREES + (positionIndex - 1) * MOUNTAIN_SPAN_DEGREES,
    ),
    isYang: polarity === 'yang',
  })),
);

/** Returns the mountain that contains headingDegrees. A boundary belongs to the clockwise side. */
export function findMountain(headingDegrees: number): Mountain {
  if (!Number.isFinite(headingDegrees)) {
    throw new RangeError(`headingDegrees must be finite, received ${headingDegrees}`);
  }
  const degreesFromFirstBoundary = normalizeDegrees(headingDegrees + DIRECTION_SPAN_DEGREES / 2);
  return MOUNTAINS[Math.floor(degreesFromFirstBoundary / MOUNTAIN_SPAN_DEGREES)];
}

export function getMountain(direction: Direction, positionIndex: number): Mountain {
  return MOUNTAINS[DIRECTIONS.indexOf(direction) * MOUNTAINS_PER_DIRECTION + positionIndex];
}

export function getOppositeMountain(mountain: Mountain): Mountain {
  return findMountain(mountain.centerDegrees + FULL_TURN_DEGREES / 2);
}

/** Returns the signed angle, within ±7.5°, from the centre of its mountain to headingDegrees. */
export function getMountainOffsetDegrees(headingDegrees: number): number {
  return getShortestArcDegrees(findMountain(headingDegrees).centerDegrees, headingDegrees);
}

/**
 * Returns the first whole degree beyond the nearest mountain boundary, or null when that boundary
 * is more than 1.5° plus errorDegrees away. 172° gives 173°, across the boundary at 172.5°.
 */
export function findHeadingAcrossBoundary(
  headingDegrees: number,
  errorDegrees: number,
): number | null {
  const offsetDegrees = getMountainOffsetDegrees(headingDegrees);
  const halfSpanDegrees = MOUNTAIN_SPAN_DEGREES / 2;
  if (halfSpanDegrees - Math.abs(offsetDegrees) > BOUNDARY_MARGIN_DEGREES + errorDegrees) {
    return null;
  }
  const sign = offsetDegrees < 0 ? -1 : 1;
  return normalizeDegrees(
    findMountain(headingDegrees).centerDegrees + sign * Math.ceil(halfSpanDegrees),
  );
}
