import { convertToRadians } from './angles';

/** The camera library reports no field of view. This gives about 35° across a full screen. */
const VERTICAL_FIELD_OF_VIEW_DEGREES = 68;

/**
 * Returns the distance that one degree of heading spans at the centre of a portrait preview. The
 * preview crops the sides of the image, so the scale depends only on its height.
 */
export function getPreviewPointsPerDegree(previewHeight: number): number {
  const focalLength =
    previewHeight / 2 / Math.tan(convertToRadians(VERTICAL_FIELD_OF_VIEW_DEGREES / 2));
  return focalLength * convertToRadians(1);
}
