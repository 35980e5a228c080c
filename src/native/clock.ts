import { getZoneOffsetMin, isKnownTimeZone } from '../features/places';
import type { Clock } from '../services/device';

/**
 * Hermes caches the time zone for the lifetime of the process, and React Native never resets that
 * cache. After the device changes zone, offsets therefore come from the bundled table.
 */
export function createClock(getDeviceTzName: () => string): Clock {
  const launchTzName = getDeviceTzName();
  return {
    getNow: () => Date.now(),
    getUtcOffsetMin(epochMs) {
      const tzName = getDeviceTzName();
      return tzName !== launchTzName && isKnownTimeZone(tzName)
        ? getZoneOffsetMin(tzName, epochMs)
        : -new Date(epochMs).getTimezoneOffset();
    },
  };
}
