export { findUtcOffsets, isDstOffset, isKnownTimeZone, type UtcOffsetLookup } from './timeZones';
export { formatUtcOffset } from './utcOffsetText';
