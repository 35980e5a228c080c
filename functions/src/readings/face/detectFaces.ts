import { getAngleRadians, type Landmark } from '../geometry';
import { convertLogitToProbability, detectSubjects, type Detection } from '../vision/detector';
import type { RgbImage } from '../vision/image';
import { faceDetectionModel, faceLandmarkModel } from '../vision/models';
import { decodeLandmarks, expandRegion, getBoundingRegion, type Region } from '../vision/region';
import { FACE_SPANS } from './faceMesh';

const MIN_DETECTOR_SCORE = 0.75;
const MIN_PRESENCE = 0.9;
const CROP_SCALE = 1.5;
/** Bounds the inference time for a group photo. */
const MAX_FACE_COUNT = 3;

type FaceMesh = { landmarks: Landmark[]; presence: number };

async function fitMesh(image: RgbImage, faceBox: Region): Promise<FaceMesh> {
  const region = expandRegion(faceBox, CROP_SCALE);
  const [coordinates, [presenceLogit]] = await faceLandmarkModel.runInference(image, region);
  return {
    landmarks: decodeLandmarks(coordinates, region, faceLandmarkModel.inputSizePx),
    presence: convertLogitToProbability(presenceLogit),
  };
}

/** Fits the mesh in the detector's box, then again in the tighter box of that first mesh. */
async function fitRefinedMesh(image: RgbImage, detection: Detection): Promise<FaceMesh> {
  const [rightEye, leftEye] = detection.keypoints;
  const { landmarks } = await fitMesh(image, {
    ...detection,
    rotationRadians: getAngleRadians(rightEye, leftEye),
  });
  const [rightIndex, leftIndex] = FACE_SPANS.outerEyeCorners;
  const rollRadians = getAngleRadians(landmarks[rightIndex], landmarks[leftIndex]);
  return fitMesh(image, getBoundingRegion(landmarks, rollRadians));
}

/** Returns the 468 landmarks of each face in image, largest face first. */
export async function detectFaces(image: RgbImage): Promise<Landmark[][]> {
  const detections = await detectSubjects(faceDetectionModel, image, MIN_DETECTOR_SCORE);
  const meshes = await Promise.all(
    detections
      .sort((a, b) => b.sizePx - a.sizePx)
      .slice(0, MAX_FACE_COUNT)
      .map(detection => fitRefinedMesh(image, detection)),
  );
  return meshes
    .filter(({ presence }) => presence >= MIN_PRESENCE)
    .map(({ landmarks }) => landmarks);
}
