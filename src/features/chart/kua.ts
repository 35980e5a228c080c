import { DIRECTION_BY_TRIGRAM, type Direction } from '../compass';
import { reduceToDigit } from '../cycle';
import { getTermKeys, type TermKey } from '../glossary';
import type { Gender } from '../records';

type KuaQuality = TermKey<'kuaQuality'>;

export type KuaDirection = { direction: Direction; quality: KuaQuality; isFavorable: boolean };

/** Trigrams are three bits: 1 is a yang line, and the lowest bit is the bottom line. */
const TRIGRAM_BY_KUA: Record<number, number> = {
  1: 0b010,
  2: 0b000,
  3: 0b001,
  4: 0b110,
  6: 0b111,
  7: 0b011,
  8: 0b100,
  9: 0b101,
};

/** changedLines marks where a direction's trigram differs from the Kua's. */
const QUALITY_RULES: Record<KuaQuality, { changedLines: number; isFavorable: boolean }> = {
  vitality: { changedLines: 0b100, isFavorable: true },
  heavenly_doctor: { changedLines: 0b011, isFavorable: true },
  longevity: { changedLines: 0b111, isFavorable: true },
  stability: { changedLines: 0b000, isFavorable: true },
  mishaps: { changedLines: 0b001, isFavorable: false },
  six_killings: { changedLines: 0b101, isFavorable: false },
  five_ghosts: { changedLines: 0b110, isFavorable: false },
  total_loss: { changedLines: 0b010, isFavorable: false },
};

const CENTER_NUMBER = 5;
const CENTER_SUBSTITUTE: Record<Gender, number> = { male: 2, female: 8 };

/** solarYear starts at Lichun. 1990 gives 1 for a man and 8 for a woman. */
export function getKuaNumber(solarYear: number, gender: Gender): number {
  const yearDigit = reduceToDigit(solarYear);
  const kuaNumber = reduceToDigit(gender === 'male' ? 11 - yearDigit : yearDigit + 4);
  return kuaNumber === CENTER_NUMBER ? CENTER_SUBSTITUTE[gender] : kuaNumber;
}

/** Returns the eight directions of a Kua number, from the most to the least favourable. */
export function listKuaDirections(kuaNumber: number): KuaDirection[] {
  return getTermKeys('kuaQuality').map(quality => {
    const { changedLines, isFavorable } = QUALITY_RULES[quality];
    const direction = DIRECTION_BY_TRIGRAM[TRIGRAM_BY_KUA[kuaNumber] ^ changedLines];
    return { direction, quality, isFavorable };
  });
}
