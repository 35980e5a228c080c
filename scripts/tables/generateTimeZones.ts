/**
 * Writes src/data/places/timeZones.json from the compiled tzdata in TZDIR (default
 * /usr/share/zoneinfo). Use Debian's build, release 2026f or later: it includes `backzone`, without
 * which many zones have a neighbour's history before 1970.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeTable } from './writeTable';

type Period = { startSeconds: number; offsetSeconds: number; isDst: boolean };

const ZONE_DIRECTORY = process.env.TZDIR ?? '/usr/share/zoneinfo';
const YEAR_RANGE = '1899,2102';
const MAX_SUMMER_SECONDS = 270 * 86400;

/** Parses zdump's "hh", "hh:mm" or "hhmmss" notation. */
function parseSeconds(text: string): number {
  const [hours, minutes = 0, seconds = 0] = (text.match(/\d\d/g) ?? []).map(Number);
  return (text.startsWith('-') ? -1 : 1) * (hours * 3600 + minutes * 60 + seconds);
}

function readPeriods(tzName: string): Period[] {
  const output = execFileSync('zdump', ['-i', '-c', YEAR_RANGE, tzName], { encoding: 'utf8' });
  const [, ...rows] = output.trim().split('\n');
  return rows.map(row => {
    const [date, time, offset, , dstFlag] = row.split('\t');
    const offsetSeconds = parseSeconds(offset);
    const startSeconds =
      date === '-' ? -Infinity : Date.parse(date) / 1000 + parseSeconds(time) - offsetSeconds;
    return { startSeconds, offsetSeconds, isDst: dstFlag === '1' };
  });
}

/**
 * tzdata models the winters of Ireland and Namibia as negative DST. Moves the flag to the summers
 * between them, which is what people call daylight saving time.
 */
function moveNegativeDstToSummer(periods: Period[]): Period[] {
  const isNegativeDst = (index: number): boolean =>
    periods[index]?.isDst &&
    [periods[index - 1], periods[index + 1]].every(
      adjacent =>
        adjacent && !adjacent.isDst && adjacent.offsetSeconds > periods[index].offsetSeconds,
    );
  return periods.map((period, index) => {
    const isSummer =
      isNegativeDst(index - 1) &&
      isNegativeDst(index + 1) &&
      periods[index + 1].startSeconds - period.startSeconds < MAX_SUMMER_SECONDS;
    return { ...period, isDst: isSummer || (period.isDst && !isNegativeDst(index)) };
  });
}

/** Encodes periods in the format that parseZoneHistory (features/places/timeZones.ts) describes. */
function encodeHistory(periods: Period[]): string {
  const rules = periods.map(period => `${period.offsetSeconds}${period.isDst ? 'd' : ''}`);
  const distinctRules = [...new Set(rules)];
  const transitions: string[] = [];
  let previousSeconds = 0;
  periods.forEach(({ startSeconds }, index) => {
    if (index > 0 && rules[index] !== rules[index - 1]) {
      const ruleIndex = distinctRules.indexOf(rules[index]);
      transitions.push(ruleIndex.toString(36) + (startSeconds - previousSeconds).toString(36));
      previousSeconds = startSeconds;
    }
  });
  return `${distinctRules.join(' ')}|${transitions.join(' ')}`;
}

const [versionLine, ...sourceLines] = readFileSync(join(ZONE_DIRECTORY, 'tzdata.zi'), 'utf8').split(
  '\n',
);
const zones: Record<string, string> = {};
const links: Record<string, string> = {};
for (const line of sourceLines) {
  const [recordType, zoneName, linkName] = line.split(' ');
  if (recordType === 'Z' && zoneName !== 'Factory') {
    zones[zoneName] = encodeHistory(moveNegativeDstToSummer(readPeriods(zoneName)));
  } else if (recordType === 'L') {
    links[linkName] = zoneName;
  }
}

writeTable('places/timeZones.json', {
  release: versionLine.replace('# version ', ''),
  zones,
  links,
});
