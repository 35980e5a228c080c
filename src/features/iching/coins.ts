export type CoinFace = 'heads' | 'tails';

const COIN_COUNT = 3;
const COIN_VALUES: Record<CoinFace, number> = { heads: 3, tails: 2 };

/** Tosses three coins with one `getRandom` call each. A value in [0, 0.5) is heads. */
export function tossCoins(getRandom: () => number): CoinFace[] {
  return Array.from({ length: COIN_COUNT }, () => (getRandom() < 0.5 ? 'heads' : 'tails'));
}

/** Returns three faces of which the first `headCount` are heads. */
export function getCoinFaces(headCount: number): CoinFace[] {
  return Array.from({ length: COIN_COUNT }, (_, index) => (index < headCount ? 'heads' : 'tails'));
}

/** Returns the sum of three faces: 6 (old yin), 7 (young yang), 8 (young yin) or 9 (old yang). */
export function getLineValue(faces: CoinFace[]): number {
  return faces.reduce((sum, face) => sum + COIN_VALUES[face], 0);
}
