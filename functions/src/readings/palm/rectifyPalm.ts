import { interpolatePoint, type Point } from '../geometry';
import {
  CHANNEL_COUNT,
  projectPoint,
  resampleFrame,
  type Frame,
  type RgbImage,
} from '../vision/image';
import { INDEX_BASE, LITTLE_BASE, WRIST } from './handSkeleton';

export const PALM_SIZE_PX = 192;

const GREEN_CHANNEL = 1;
const INDEX_BASE_POSITION = { u: 0.2, v: 0.1 };
const FINGER_BASE_SPAN = 0.6;
const WRIST_DISTANCE = 0.8;

/**
 * Returns the frame in which every palm, left or right, has its index finger base at (0.2, 0.1),
 * its little finger base at (0.8, 0.1) and its wrist at (0.5, 0.9).
 */
export function getPalmFrame(landmarks: Point[]): Frame {
  const [indexBase, littleBase, wrist] = [
    landmarks[INDEX_BASE],
    landmarks[LITTLE_BASE],
    landmarks[WRIST],
  ];
  const baseCenter = interpolatePoint(indexBase, littleBase, 0.5);
  const axes = {
    uAxis: {
      x: (littleBase.x - indexBase.x) / FINGER_BASE_SPAN,
      y: (littleBase.y - indexBase.y) / FINGER_BASE_SPAN,
    },
    vAxis: {
      x: (wrist.x - baseCenter.x) / WRIST_DISTANCE,
      y: (wrist.y - baseCenter.y) / WRIST_DISTANCE,
    },
  };
  const { u, v } = INDEX_BASE_POSITION;
  return { ...axes, origin: projectPoint({ ...axes, origin: indexBase }, -u, -v) };
}

/** Returns the brightness at a point of the unit square. */
export type BrightnessSampler = (point: Point) => number;

/** Samples the green channel, in which creases have the most contrast, bilinearly. */
export function createPalmSampler(image: RgbImage, frame: Frame): BrightnessSampler {
  const values = resampleFrame(image, frame, PALM_SIZE_PX);
  const readPixel = (index: number): number => values[index * CHANNEL_COUNT + GREEN_CHANNEL];
  return point => {
    const [x, y] = [point.x * PALM_SIZE_PX - 0.5, point.y * PALM_SIZE_PX - 0.5];
    const [xWeight, yWeight] = [x % 1, y % 1];
    const readRow = (index: number): number =>
      readPixel(index) * (1 - xWeight) + readPixel(index + 1) * xWeight;
    const topLeftIndex = Math.floor(y) * PALM_SIZE_PX + Math.floor(x);
    return readRow(topLeftIndex) * (1 - yWeight) + readRow(topLeftIndex + PALM_SIZE_PX) * yWeight;
  };
}
