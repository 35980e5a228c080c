import { getDistance, type Landmark, type Point } from '../geometry';

/** Indexes of MediaPipe's 21 hand landmarks. Each finger runs from its base to its tip. */
export const WRIST = 0;
export const FINGERS = {
  index: [5, 6, 7, 8],
  middle: [9, 10, 11, 12],
  ring: [13, 14, 15, 16],
  little: [17, 18, 19, 20],
} as const;
export const [INDEX_BASE] = FINGERS.index;
export const [MIDDLE_BASE] = FINGERS.middle;
export const [LITTLE_BASE] = FINGERS.little;

export type Hand = {
  landmarks: Landmark[];
  /** As the hand appears in the photo. A mirrored photo reverses it, so it is never reported. */
  isRightHand: boolean;
};

export function measurePalmLength(landmarks: Point[]): number {
  return getDistance(landmarks[WRIST], landmarks[MIDDLE_BASE]);
}
