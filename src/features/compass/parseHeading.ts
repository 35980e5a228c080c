import { FULL_TURN_DEGREES, roundHeading } from './angles';

export const HEADING_TEXT_MAX_LENGTH = 8;

const HEADING_PATTERN = /^(\d+)(?:[.,。](\d*))?\s*[°度]?$/;

/**
 * Parses a typed heading from 0 to 360 and rounds it to 0.1°. Accepts full-width digits, a decimal
 * comma and a degree sign. Returns null for anything else.
 */
export function parseHeading(text: string): number | null {
  const match = HEADING_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) {
    return null;
  }
  const [, integerDigits, fractionDigits = ''] = match;
  const degrees = Number(`${integerDigits}.${fractionDigits}`);
  return degrees <= FULL_TURN_DEGREES ? roundHeading(degrees, 1) : null;
}
