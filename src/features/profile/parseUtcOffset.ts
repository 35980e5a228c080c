import { MAX_UTC_OFFSET_MIN } from '../chart';
import { foldNumberText } from './foldNumberText';

const OFFSET_PATTERN =
  /^(?:utc|gmt)?([+-]?)(\d{1,2}?)(?::?([0-5]\d)|\.(00|20|30|45)|(\.(?:0|5|25|50|75)))?$/;

/**
 * Returns a typed UTC offset in minutes, or null. "+7:30", "UTC+0730", "7.30" and "7,5" give 450.
 * Other fractions are rejected, because "7.1" could mean 6 or 10 minutes.
 */
export function parseUtcOffset(text: string): number | null {
  const match = OFFSET_PATTERN.exec(foldNumberText(text).replace(/ /g, ''));
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes, dottedMinutes, hourFraction = '0'] = match;
  const magnitudeMin =
    (Number(hours) + Number(hourFraction)) * 60 + Number(minutes ?? dottedMinutes ?? 0);
  if (magnitudeMin > MAX_UTC_OFFSET_MIN) {
    return null;
  }
  return sign === '-' ? 0 - magnitudeMin : magnitudeMin;
}
