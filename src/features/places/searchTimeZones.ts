import { MAX_RESULT_COUNT } from './matchCities';
import { searchCities } from './searchCities';
import { createSearchKey } from './searchKey';
import { loadTimeZoneTable } from './timeZones';

type ZoneEntry = { key: string; lastSegmentKey: string; tzName: string };

let zoneEntries: ZoneEntry[] | undefined;

function getZoneEntries(): ZoneEntry[] {
  const { zones, links } = loadTimeZoneTable();
  zoneEntries ??= [...Object.keys(zones), ...Object.keys(links)].map(name => ({
    key: createSearchKey(name),
    lastSegmentKey: createSearchKey(name.slice(name.lastIndexOf('/') + 1)),
    tzName: links[name] ?? name,
  }));
  return zoneEntries;
}

/** Returns the zones that match query by name ("asia/kuch"), link name or city ("北京"). */
export function searchTimeZones(query: string): string[] {
  const key = createSearchKey(query);
  if (key === '') {
    return [];
  }
  const namedZones = getZoneEntries().filter(entry => entry.key.includes(key));
  const rankedMatches = [
    ...namedZones.filter(entry => entry.key === key || entry.lastSegmentKey === key),
    ...namedZones.filter(entry => entry.lastSegmentKey.startsWith(key)),
    ...(query.includes('/') ? [] : searchCities(query)),
    ...namedZones,
  ];
  return [...new Set(rankedMatches.map(match => match.tzName))].slice(0, MAX_RESULT_COUNT);
}
