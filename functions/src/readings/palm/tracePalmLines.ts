import { PALM_LINES, type PalmLine } from '../../../../src/features/readings';
import {
  getAngleRadians,
  getDistance,
  interpolatePoint,
  rotatePoint,
  type Point,
} from '../geometry';
import { projectPoint, type Frame, type RgbImage } from '../vision/image';
import { findBestPath, findBestRange } from './findBestPath';
import { measurePalmLength } from './handSkeleton';
import {
  createPalmSampler,
  getPalmFrame,
  PALM_SIZE_PX,
  type BrightnessSampler,
} from './rectifyPalm';

export type TracedLine = { name: PalmLine; points: Point[] };

/** A quadratic Bézier curve in the palm frame. */
type Guide = [start: Point, control: Point, end: Point];

/** The usual course of each line. A line is sought within SEARCH_RADIUS_PX of its guide. */
const GUIDES: Record<PalmLine, Guide> = {
  heart_line: [
    { x: 0.82, y: 0.22 },
    { x: 0.5, y: 0.21 },
    { x: 0.32, y: 0.12 },
  ],
  head_line: [
    { x: 0.18, y: 0.22 },
    { x: 0.42, y: 0.27 },
    { x: 0.65, y: 0.42 },
  ],
  life_line: [
    { x: 0.18, y: 0.25 },
    { x: 0.43, y: 0.35 },
    { x: 0.43, y: 0.72 },
  ],
};
/** The head line's region overlaps both others, so it is traced last, avoiding their pixels. */
const TRACING_ORDER: PalmLine[] = ['heart_line', 'life_line', 'head_line'];

const MIN_PALM_LENGTH_PX = 200;
const STEP_COUNT = 64;
const SEARCH_RADIUS_PX = 17;
const VALLEY_RADIUS_PX = 3;
const SMOOTHING_OFFSETS_PX = [-2, -1, 0, 1, 2];
/** Scores are in multiples of the skin's own texture, so they do not depend on skin tone. */
const MIN_CREASE_SCORE = 1.5;
/** Caps the score so that a short, dark mark cannot outweigh a long crease. */
const MAX_CREASE_SCORE = 6;
const MIN_TEXTURE_CONTRAST = 0.004;
const STEP_PENALTY = 1;
const MIN_CREASE_STEP_COUNT = STEP_COUNT / 2;
const OUTPUT_POINT_STRIDE = 3;

function getGuidePoint([start, control, end]: Guide, fraction: number): Point {
  return interpolatePoint(
    interpolatePoint(start, control, fraction),
    interpolatePoint(control, end, fraction),
    fraction,
  );
}

/** Returns a row of cells across each step of guide. A cell's u axis is one pixel along guide. */
function createSearchGrid(guide: Guide): Frame[][] {
  return Array.from({ length: STEP_COUNT }, (_, step) => {
    const origin = getGuidePoint(guide, step / STEP_COUNT);
    const radians = getAngleRadians(origin, getGuidePoint(guide, (step + 1) / STEP_COUNT));
    const axes = {
      uAxis: rotatePoint({ x: 1 / PALM_SIZE_PX, y: 0 }, radians),
      vAxis: rotatePoint({ x: 0, y: 1 / PALM_SIZE_PX }, radians),
    };
    return Array.from({ length: 2 * SEARCH_RADIUS_PX + 1 }, (_cell, column) => ({
      ...axes,
      origin: projectPoint({ ...axes, origin }, 0, column - SEARCH_RADIUS_PX),
    }));
  });
}

/** Returns how much darker cell is than the darker of its two sides, so an edge scores nothing. */
function measureValleyContrast(sampleBrightness: BrightnessSampler, cell: Frame): number {
  const sumAlongGuide = (v: number): number =>
    SMOOTHING_OFFSETS_PX.reduce((sum, u) => sum + sampleBrightness(projectPoint(cell, u, v)), 0);
  const side = Math.min(sumAlongGuide(-VALLEY_RADIUS_PX), sumAlongGuide(VALLEY_RADIUS_PX));
  return side > 0 ? 1 - sumAlongGuide(0) / side : 0;
}

function getMedianMagnitude(values: number[]): number {
  return values.map(Math.abs).sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** Returns the crease near guide in the palm frame, or no points if there is none. */
function traceCrease(
  sampleBrightness: BrightnessSampler,
  guide: Guide,
  excludedPoints: Point[],
): Point[] {
  const grid = createSearchGrid(guide);
  const contrasts = grid.map(row => row.map(cell => measureValleyContrast(sampleBrightness, cell)));
  const textureContrast = Math.max(getMedianMagnitude(contrasts.flat()), MIN_TEXTURE_CONTRAST);
  const isExcluded = ({ origin }: Frame): boolean =>
    excludedPoints.some(point => getDistance(point, origin) < VALLEY_RADIUS_PX / PALM_SIZE_PX);
  const scores = grid.map((row, step) =>
    row.map((cell, column) =>
      isExcluded(cell) ? 0 : Math.min(contrasts[step][column] / textureContrast, MAX_CREASE_SCORE),
    ),
  );

  const path = findBestPath(scores, STEP_PENALTY).map((column, step) => ({
    point: grid[step][column].origin,
    margin: scores[step][column] - MIN_CREASE_SCORE,
  }));
  const { start, end } = findBestRange(path.map(({ margin }) => margin));
  const crease = path.slice(start, end);
  const isDetected = crease.filter(({ margin }) => margin > 0).length >= MIN_CREASE_STEP_COUNT;
  return isDetected ? crease.map(({ point }) => point) : [];
}

/** Returns the major lines that are visible on the palm, in pixels of image. */
export function tracePalmLines(image: RgbImage, landmarks: Point[]): TracedLine[] {
  if (measurePalmLength(landmarks) < MIN_PALM_LENGTH_PX) {
    return [];
  }
  const frame = getPalmFrame(landmarks);
  const sampleBrightness = createPalmSampler(image, frame);
  const creases: Record<PalmLine, Point[]> = { heart_line: [], head_line: [], life_line: [] };
  for (const name of TRACING_ORDER) {
    creases[name] = traceCrease(sampleBrightness, GUIDES[name], Object.values(creases).flat());
  }
  return PALM_LINES.filter(name => creases[name].length > 0).map(name => ({
    name,
    points: creases[name]
      .filter((_, index) => index % OUTPUT_POINT_STRIDE === 0)
      .map(({ x, y }) => projectPoint(frame, x, y)),
  }));
}
