import type { Element } from '../../../../src/features/cycle';
import { getDistance, getPathLength, selectPoints, type Point } from '../geometry';
import { classifyTraits, getDeviation, type Quantiles, type Trait } from '../traits';
import { FINGERS, INDEX_BASE, LITTLE_BASE, measurePalmLength } from './handSkeleton';

const HAND_TRAITS = ['palmAspect', 'fingerLength', 'indexToRing', 'littleToRing'] as const;

type HandTraitName = (typeof HAND_TRAITS)[number];
export type HandMeasurements = { element: Element; traits: Trait<HandTraitName>[] };
type HandRatios = Record<HandTraitName, number>;

/** Provisional: measured on 196 small photos of one population. */
const HAND_QUANTILES: Record<HandTraitName, Quantiles> = {
  palmAspect: { p20: 0.629, p50: 0.658, p80: 0.687 },
  fingerLength: { p20: 0.848, p50: 0.899, p80: 0.953 },
  indexToRing: { p20: 0.97, p50: 1, p80: 1.03 },
  littleToRing: { p20: 0.78, p50: 0.805, p80: 0.832 },
};

/** A hand this close to the median is evenly proportioned, which is the Metal shape. */
const METAL_MAX_DEVIATION = 0.8;

function measureHandRatios(landmarks: Point[]): HandRatios {
  const palmLength = measurePalmLength(landmarks);
  const measureFinger = (finger: keyof typeof FINGERS): number =>
    getPathLength(selectPoints(landmarks, FINGERS[finger]));
  return {
    palmAspect: getDistance(landmarks[INDEX_BASE], landmarks[LITTLE_BASE]) / palmLength,
    fingerLength: measureFinger('middle') / palmLength,
    indexToRing: measureFinger('index') / measureFinger('ring'),
    littleToRing: measureFinger('little') / measureFinger('ring'),
  };
}

function selectHandElement(ratios: HandRatios): Element {
  const palmWidth = getDeviation(ratios.palmAspect, HAND_QUANTILES.palmAspect);
  const fingerLength = getDeviation(ratios.fingerLength, HAND_QUANTILES.fingerLength);
  if (Math.hypot(palmWidth, fingerLength) <= METAL_MAX_DEVIATION) {
    return 'metal';
  }
  if (palmWidth > 0) {
    return fingerLength > 0 ? 'water' : 'earth';
  }
  return fingerLength > 0 ? 'wood' : 'fire';
}

export function measureHand(landmarks: Point[]): HandMeasurements {
  const ratios = measureHandRatios(landmarks);
  return {
    element: selectHandElement(ratios),
    traits: classifyTraits(HAND_TRAITS, ratios, HAND_QUANTILES),
  };
}
