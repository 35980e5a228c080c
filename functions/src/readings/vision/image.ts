import type { Size } from '../../../../src/features/readings';
import type { Point } from '../geometry';

export const CHANNEL_COUNT = 3;
const MAX_CHANNEL_VALUE = 255;
const SAMPLES_PER_AXIS = 3;

/** Upright 8-bit sRGB pixels, row by row. */
export type RgbImage = Size & { pixels: Uint8Array };

/** Maps the unit square to a photo: (u, v) lies at origin + u * uAxis + v * vAxis. */
export type Frame = { origin: Point; uAxis: Point; vAxis: Point };

export function projectPoint({ origin, uAxis, vAxis }: Frame, u: number, v: number): Point {
  return { x: origin.x + u * uAxis.x + v * vAxis.x, y: origin.y + u * uAxis.y + v * vAxis.y };
}

/**
 * Resamples frame to a square of sizePx, as RGB values from 0 to 1. Each output pixel averages a
 * grid of samples, which prevents aliasing. The area outside image is black.
 */
export function resampleFrame(image: RgbImage, frame: Frame, sizePx: number): Float32Array {
  const { width, height, pixels } = image;
  const { floor } = Math;
  const sampleCount = sizePx * SAMPLES_PER_AXIS;
  const weight = 1 / (MAX_CHANNEL_VALUE * SAMPLES_PER_AXIS ** 2);
  const output = new Float32Array(sizePx * sizePx * CHANNEL_COUNT);
  for (let row = 0; row < sampleCount; row++) {
    for (let column = 0; column < sampleCount; column++) {
      const { x, y } = projectPoint(frame, (column + 0.5) / sampleCount, (row + 0.5) / sampleCount);
      if (x < 0 || y < 0 || x >= width || y >= height) {
        continue;
      }
      const sourceIndex = floor(y) * width + floor(x);
      const outputIndex = floor(row / SAMPLES_PER_AXIS) * sizePx + floor(column / SAMPLES_PER_AXIS);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        output[outputIndex * CHANNEL_COUNT + channel] +=
          pixels[sourceIndex * CHANNEL_COUNT + channel] * weight;
      }
    }
  }
  return output;
}
