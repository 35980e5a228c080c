import type { Size } from '../../../src/features/readings';

/** In pixels of the upright photo, with y pointing down. */
export type Point = { x: number; y: number };

/** z has the scale of x and grows away from the camera. */
export type Landmark = Point & { z: number };

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getPathLength(points: Point[]): number {
  return points.slice(1).reduce((sum, point, index) => sum + getDistance(points[index], point), 0);
}

/** Returns the direction from `from` to `to`, clockwise from the x axis. */
export function getAngleRadians(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Rotates point clockwise about the origin. */
export function rotatePoint({ x, y }: Point, radians: number): Point {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function selectPoints(points: Point[], indexes: readonly number[]): Point[] {
  return indexes.map(index => points[index]);
}

/** Returns whether a point lies more than tolerancePx outside an image of the given size. */
export function isCropped(points: Point[], { width, height }: Size, tolerancePx: number): boolean {
  return points.some(({ x, y }) => Math.max(-x, -y, x - width, y - height) > tolerancePx);
}
