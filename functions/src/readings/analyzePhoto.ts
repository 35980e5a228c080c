import type {
  PalmLine,
  PhotoReadingKind,
  ReadingOverlay,
  RetakeReason,
} from '../../../src/features/readings';
import { detectFaces } from './face/detectFaces';
import { findFaceRetakeReason } from './face/findFaceRetakeReason';
import { measureFace, type FaceMeasurements } from './face/measureFace';
import { createFaceOverlay, createPalmOverlay } from './overlay';
import { detectHand } from './palm/detectHand';
import { findHandRetakeReason } from './palm/findHandRetakeReason';
import { measureHand, type HandMeasurements } from './palm/measureHand';
import { tracePalmLines } from './palm/tracePalmLines';
import type { RgbImage } from './vision/image';

export type Measurements =
  ({ kind: 'face' } & FaceMeasurements) | ({ kind: 'palm'; lines: PalmLine[] } & HandMeasurements);

export type PhotoAnalysis =
  | { isAccepted: true; measurements: Measurements; overlay: ReadingOverlay }
  | { isAccepted: false; retakeReason: RetakeReason };

async function analyzeFace(image: RgbImage): Promise<PhotoAnalysis> {
  const faces = await detectFaces(image);
  const retakeReason = findFaceRetakeReason(faces, image);
  if (retakeReason) {
    return { isAccepted: false, retakeReason };
  }
  const measurements = measureFace(faces[0]);
  return {
    isAccepted: true,
    measurements: { kind: 'face', ...measurements },
    overlay: createFaceOverlay(faces[0], measurements, image),
  };
}

async function analyzePalm(image: RgbImage): Promise<PhotoAnalysis> {
  const hand = await detectHand(image);
  if (!hand) {
    return { isAccepted: false, retakeReason: 'no_hand' };
  }
  const retakeReason = findHandRetakeReason(hand, image);
  if (retakeReason) {
    return { isAccepted: false, retakeReason };
  }
  const lines = tracePalmLines(image, hand.landmarks);
  return {
    isAccepted: true,
    measurements: {
      kind: 'palm',
      ...measureHand(hand.landmarks),
      lines: lines.map(({ name }) => name),
    },
    overlay: createPalmOverlay(hand.landmarks, lines, image),
  };
}

/** Detects and measures the face or palm in image. The result depends on nothing but its pixels. */
export function analyzePhoto(kind: PhotoReadingKind, image: RgbImage): Promise<PhotoAnalysis> {
  return kind === 'face' ? analyzeFace(image) : analyzePalm(image);
}
