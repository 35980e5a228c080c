import type { OverlayPath, ReadingOverlay, Size } from '../../../src/features/readings';
import { FACE_CONTOURS, FACE_SPANS, type FaceSpan } from './face/faceMesh';
import type { FaceMeasurements, FaceTraitName } from './face/measureFace';
import { selectPoints, type Point } from './geometry';
import { FINGERS, INDEX_BASE, LITTLE_BASE, MIDDLE_BASE, WRIST } from './palm/handSkeleton';
import type { TracedLine } from './palm/tracePalmLines';

const COORDINATE_FRACTION_DIGITS = 4;

const SPAN_BY_TRAIT: Record<FaceTraitName, FaceSpan> = {
  middleCourt: 'middleCourt',
  lowerCourt: 'lowerCourt',
  browLength: 'brow',
  browHeight: 'browToEye',
  eyeSpacing: 'innerEyeCorners',
  jawWidth: 'jaw',
  noseWidth: 'nose',
  mouthWidth: 'mouth',
};

const PALM_AXES = [
  [WRIST, MIDDLE_BASE],
  [INDEX_BASE, LITTLE_BASE],
];

function createPaths(
  feature: OverlayPath['feature'],
  landmarks: Point[],
  indexLists: (readonly number[])[],
): OverlayPath[] {
  return indexLists.map(indexes => ({ feature, points: selectPoints(landmarks, indexes) }));
}

function normalizeOverlay(pixelPaths: OverlayPath[], { width, height }: Size): ReadingOverlay {
  const normalizePoint = ({ x, y }: Point): Point => ({
    x: Number((x / width).toFixed(COORDINATE_FRACTION_DIGITS)),
    y: Number((y / height).toFixed(COORDINATE_FRACTION_DIGITS)),
  });
  return {
    aspectRatio: width / height,
    paths: pixelPaths.map(({ feature, points }) => ({
      feature,
      points: points.map(normalizePoint),
    })),
  };
}

export function createFaceOverlay(
  landmarks: Point[],
  { traits }: FaceMeasurements,
  imageSize: Size,
): ReadingOverlay {
  const spans = traits.map(({ name }) => FACE_SPANS[SPAN_BY_TRAIT[name]]);
  return normalizeOverlay(
    [
      ...createPaths('outline', landmarks, FACE_CONTOURS),
      ...createPaths('measurement', landmarks, spans),
    ],
    imageSize,
  );
}

export function createPalmOverlay(
  landmarks: Point[],
  lines: TracedLine[],
  imageSize: Size,
): ReadingOverlay {
  return normalizeOverlay(
    [
      ...createPaths('outline', landmarks, PALM_AXES),
      ...createPaths('measurement', landmarks, Object.values(FINGERS)),
      ...lines.map(({ name, points }) => ({ feature: name, points })),
    ],
    imageSize,
  );
}
