import fc from 'fast-check';

import {
  formatDayNumber,
  getClockReading,
  MS_PER_MINUTE,
  parseDayNumber,
} from '../../src/features/calendar';
import type { BirthInput } from '../../src/features/chart';
import { BRANCH_GLYPHS, formatPillar, STEM_GLYPHS, type Pillar } from '../../src/features/cycle';

export const BIRTH_PLACES = {
  hangzhou: { lat: 30.29, lng: 120.16, tzName: 'Asia/Shanghai' },
  georgeTown: { lat: 5.41, lng: 100.34, tzName: 'Asia/Kuala_Lumpur' },
  kualaLumpur: { lat: 3.14, lng: 101.69, tzName: 'Asia/Kuala_Lumpur' },
  saoPaulo: { lat: -23.55, lng: -46.64, tzName: 'America/Sao_Paulo' },
  sydney: { lat: -33.87, lng: 151.21, tzName: 'Australia/Sydney' },
  oslo: { lat: 59.91, lng: 10.75, tzName: 'Europe/Oslo' },
  apia: { lat: -13.83, lng: -171.77, tzName: 'Pacific/Apia' },
};

/** Defaults to a woman born in George Town on 1990-06-15 at noon: 庚午 壬午 辛亥 癸巳. */
export function createBirth(overrides: Partial<BirthInput> = {}): BirthInput {
  return {
    birthDate: '1990-06-15',
    birthTime: '12:00',
    gender: 'female',
    ...BIRTH_PLACES.georgeTown,
    ...overrides,
  };
}

export const dayNumberArbitrary = fc.integer({
  min: parseDayNumber('1900-01-01'),
  max: parseDayNumber('2100-12-31'),
});

/** Births with a known time from 1900 to 2100, under every convention. */
export const birthArbitrary: fc.Arbitrary<BirthInput> = fc
  .record({
    birthDate: dayNumberArbitrary.map(formatDayNumber),
    birthTime: fc.nat(24 * 60 - 1).map(minute => getClockReading(minute * MS_PER_MINUTE).time),
    gender: fc.constantFrom('male', 'female'),
    dayBoundary: fc.constantFrom('zi_start', 'midnight'),
    timeBasis: fc.constantFrom('true_solar', 'clock'),
    birthPlace: fc.constantFrom(...Object.values(BIRTH_PLACES)),
  })
  .map(({ birthPlace, ...fields }) => ({ ...fields, ...birthPlace }));

/** Parses space-separated pillars such as '甲子 乙丑'. */
export function parsePillars(text: string): Pillar[] {
  return text.split(' ').map(([stemGlyph, branchGlyph]) => ({
    stem: STEM_GLYPHS.indexOf(stemGlyph),
    branch: BRANCH_GLYPHS.indexOf(branchGlyph),
  }));
}

export function formatPillars(pillars: Pillar[]): string {
  return pillars.map(formatPillar).join(' ');
}
