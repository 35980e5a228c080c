import { rotatePoint, type Landmark, type Point } from '../geometry';
import { projectPoint, resampleFrame, type Frame, type RgbImage } from './image';

const VALUES_PER_LANDMARK = 3;

/** A square in a photo, rotated clockwise about its center. */
export type Region = { center: Point; sizePx: number; rotationRadians: number };

export function getRegionFrame({ center, sizePx, rotationRadians }: Region): Frame {
  const corner = rotatePoint({ x: -sizePx / 2, y: -sizePx / 2 }, rotationRadians);
  return {
    origin: { x: center.x + corner.x, y: center.y + corner.y },
    uAxis: rotatePoint({ x: sizePx, y: 0 }, rotationRadians),
    vAxis: rotatePoint({ x: 0, y: sizePx }, rotationRadians),
  };
}

export function cropRegion(image: RgbImage, region: Region, outputSizePx: number): Float32Array {
  return resampleFrame(image, getRegionFrame(region), outputSizePx);
}

/** Moves region towards its own top edge by upwardShift times its size, then scales it. */
export function expandRegion(region: Region, scale: number, upwardShift = 0): Region {
  const center = projectPoint(getRegionFrame(region), 0.5, 0.5 - upwardShift);
  return { ...region, center, sizePx: region.sizePx * scale };
}

/** Returns the smallest region with the given rotation that contains points. */
export function getBoundingRegion(points: Point[], rotationRadians: number): Region {
  const uprightPoints = points.map(point => rotatePoint(point, -rotationRadians));
  const xValues = uprightPoints.map(({ x }) => x);
  const yValues = uprightPoints.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  return {
    center: rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, rotationRadians),
    sizePx: Math.max(right - left, bottom - top),
    rotationRadians,
  };
}

/** Converts a model's x, y, z triples from input pixels to photo pixels. */
export function decodeLandmarks(
  values: Float32Array,
  region: Region,
  inputSizePx: number,
): Landmark[] {
  const frame = getRegionFrame(region);
  return Array.from({ length: values.length / VALUES_PER_LANDMARK }, (_, index) => {
    const [x, y, z] = values.subarray(index * VALUES_PER_LANDMARK);
    return {
      ...projectPoint(frame, x / inputSizePx, y / inputSizePx),
      z: (z / inputSizePx) * region.sizePx,
    };
  });
}
