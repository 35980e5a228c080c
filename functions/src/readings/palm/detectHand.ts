import { getAngleRadians, type Point } from '../geometry';
import { detectSubjects, type Detection } from '../vision/detector';
import type { RgbImage } from '../vision/image';
import { handLandmarkModel, palmDetectionModel } from '../vision/models';
import { decodeLandmarks, expandRegion, getBoundingRegion, type Region } from '../vision/region';
import { MIDDLE_BASE, WRIST, type Hand } from './handSkeleton';

const MIN_DETECTOR_SCORE = 0.5;
const MIN_PRESENCE = 0.8;
const MAX_CANDIDATE_COUNT = 2;
/** The detector's box covers only the palm, so the crop grows and moves towards the fingers. */
const PALM_CROP_SCALE = 2.6;
const PALM_CROP_SHIFT = 0.5;
const HAND_CROP_SCALE = 1.5;

type HandCandidate = Hand & { presence: number };

/** Returns the rotation of a region in which the fingers point up. */
function getHandRotationRadians(wrist: Point, middleBase: Point): number {
  return getAngleRadians(wrist, middleBase) + Math.PI / 2;
}

async function fitSkeleton(image: RgbImage, region: Region): Promise<HandCandidate> {
  const [coordinates, [presence], [handedness]] = await handLandmarkModel.runInference(
    image,
    region,
  );
  return {
    landmarks: decodeLandmarks(coordinates, region, handLandmarkModel.inputSizePx),
    isRightHand: handedness > 0.5,
    presence,
  };
}

/** Fits the skeleton around the detector's box, then again around that first skeleton. */
async function fitRefinedSkeleton(image: RgbImage, detection: Detection): Promise<HandCandidate> {
  const [wrist, , middleBase] = detection.keypoints;
  const palmBox = { ...detection, rotationRadians: getHandRotationRadians(wrist, middleBase) };
  const { landmarks } = await fitSkeleton(
    image,
    expandRegion(palmBox, PALM_CROP_SCALE, PALM_CROP_SHIFT),
  );
  const handBox = getBoundingRegion(
    landmarks,
    getHandRotationRadians(landmarks[WRIST], landmarks[MIDDLE_BASE]),
  );
  return fitSkeleton(image, expandRegion(handBox, HAND_CROP_SCALE));
}

/** Returns the most confidently detected hand in image, or null. */
export async function detectHand(image: RgbImage): Promise<Hand | null> {
  const detections = await detectSubjects(palmDetectionModel, image, MIN_DETECTOR_SCORE);
  for (const detection of detections.slice(0, MAX_CANDIDATE_COUNT)) {
    const { presence, ...hand } = await fitRefinedSkeleton(image, detection);
    if (presence >= MIN_PRESENCE) {
      return hand;
    }
  }
  return null;
}
