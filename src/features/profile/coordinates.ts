import { foldNumberText } from './foldNumberText';

const AXES = {
  lat: { maxDegrees: 90, positiveMarker: /^\+|n|北纬/, negativeMarker: /^-|s|南纬/ },
  lng: { maxDegrees: 180, positiveMarker: /^\+|e|东经/, negativeMarker: /^-|w|西经/ },
};

const FRACTION_DIGIT_COUNT = 6;
const UNIT_SEPARATOR = /[ °′'’"”度分秒]+/;
const UNSIGNED_NUMBER = /^(\d+\.?\d*|\.\d+)$/;

/**
 * Returns a typed latitude or longitude in degrees, or null.
 * "-33.87", "33,87 S", "33°52′12″S" and "南纬33.87" give the same latitude.
 */
export function parseCoordinate(text: string, axis: keyof typeof AXES): number | null {
  const { maxDegrees, positiveMarker, negativeMarker } = AXES[axis];
  const foldedText = foldNumberText(text);
  const isNegative = negativeMarker.test(foldedText);
  const parts = foldedText
    .replace(isNegative ? negativeMarker : positiveMarker, ' ')
    .split(UNIT_SEPARATOR)
    .filter(part => part !== '');
  const isWellFormed =
    parts.length >= 1 &&
    parts.length <= 3 &&
    parts.every(part => UNSIGNED_NUMBER.test(part)) &&
    parts.slice(0, -1).every(part => !part.includes('.'));
  const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
  const magnitude = Number((degrees + minutes / 60 + seconds / 3600).toFixed(FRACTION_DIGIT_COUNT));
  if (!isWellFormed || minutes >= 60 || seconds >= 60 || magnitude > maxDegrees) {
    return null;
  }
  return isNegative ? 0 - magnitude : magnitude;
}

/** Returns text such as "33.87°S 151.21°E". */
export function formatCoordinates(lat: number, lng: number): string {
  const latitude = `${Math.abs(lat).toFixed(2)}°${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(2)}°${lng < 0 ? 'W' : 'E'}`;
  return `${latitude} ${longitude}`;
}
