import { ELEMENTS, type Element } from '../../../../src/features/cycle';
import type { Landmark } from '../geometry';
import { classifyTraits, getDeviation, type Trait } from '../traits';
import { measureSpan, type FaceSpan } from './faceMesh';
import { rotateToFrontalPose } from './facePose';

/** Measured on the Face Research Lab London Set (DeBruine and Jones, CC BY 4.0; 102 people). */
const FACE_QUANTILES = {
  faceAspect: { p20: 1.188, p50: 1.222, p80: 1.266 },
  foreheadWidth: { p20: 0.854, p50: 0.869, p80: 0.888 },
  middleCourt: { p20: 0.376, p50: 0.39, p80: 0.406 },
  lowerCourt: { p20: 0.393, p50: 0.408, p80: 0.422 },
  browLength: { p20: 1.561, p50: 1.577, p80: 1.611 },
  browHeight: { p20: 0.118, p50: 0.135, p80: 0.155 },
  eyeSpacing: { p20: 1.255, p50: 1.272, p80: 1.29 },
  jawWidth: { p20: 0.78, p50: 0.799, p80: 0.812 },
  noseWidth: { p20: 0.281, p50: 0.288, p80: 0.299 },
  mouthWidth: { p20: 0.342, p50: 0.351, p80: 0.37 },
};

const SMILE_INVARIANT_TRAITS = [
  'middleCourt',
  'lowerCourt',
  'browLength',
  'browHeight',
  'eyeSpacing',
  'jawWidth',
] as const;
const FACE_TRAITS = [...SMILE_INVARIANT_TRAITS, 'noseWidth', 'mouthWidth'] as const;

const MAX_NEUTRAL_MOUTH_WIDTH = 0.4;
/** A face with no larger deviation is evenly proportioned, which is the Metal shape. */
const METAL_MAX_DEVIATION = 0.7;

type FaceRatios = Record<keyof typeof FACE_QUANTILES, number>;
export type FaceTraitName = (typeof FACE_TRAITS)[number];
export type FaceMeasurements = {
  element: Element;
  traits: Trait<FaceTraitName>[];
  isSmiling: boolean;
};

function measureFaceRatios(landmarks: Landmark[]): FaceRatios {
  const frontalPoints = rotateToFrontalPose(landmarks);
  const divideSpans = (numerator: FaceSpan, denominator: FaceSpan): number =>
    measureSpan(frontalPoints, numerator) / measureSpan(frontalPoints, denominator);
  return {
    faceAspect: divideSpans('height', 'width'),
    foreheadWidth: divideSpans('forehead', 'width'),
    middleCourt: divideSpans('middleCourt', 'height'),
    lowerCourt: divideSpans('lowerCourt', 'height'),
    browLength: divideSpans('brow', 'eye'),
    browHeight: divideSpans('browToEye', 'width'),
    eyeSpacing: divideSpans('innerEyeCorners', 'eye'),
    jawWidth: divideSpans('jaw', 'width'),
    noseWidth: divideSpans('nose', 'width'),
    mouthWidth: divideSpans('mouth', 'width'),
  };
}

/** Selects by the strongest tendency: long, tapering, broad-jawed, even or round. */
function selectFaceElement(ratios: FaceRatios): Element {
  const aspect = getDeviation(ratios.faceAspect, FACE_QUANTILES.faceAspect);
  const jaw = getDeviation(ratios.jawWidth, FACE_QUANTILES.jawWidth);
  const forehead = getDeviation(ratios.foreheadWidth, FACE_QUANTILES.foreheadWidth);
  const scores: Record<Element, number> = {
    wood: aspect,
    fire: -(jaw + forehead) / Math.SQRT2,
    earth: jaw,
    metal: METAL_MAX_DEVIATION,
    water: -aspect,
  };
  return ELEMENTS.reduce((best, element) => (scores[element] > scores[best] ? element : best));
}

/** A smile widens the nose and the mouth, so a smiling face has neither trait. */
export function measureFace(landmarks: Landmark[]): FaceMeasurements {
  const ratios = measureFaceRatios(landmarks);
  const isSmiling = ratios.mouthWidth > MAX_NEUTRAL_MOUTH_WIDTH;
  return {
    element: selectFaceElement(ratios),
    traits: classifyTraits(
      isSmiling ? SMILE_INVARIANT_TRAITS : FACE_TRAITS,
      ratios,
      FACE_QUANTILES,
    ),
    isSmiling,
  };
}
