import { MS_PER_DAY, MS_PER_MINUTE, parseMinuteOfDay, parseSupportedDate } from '../calendar';
import { findFirstIndex } from './findFirstIndex';

type TimeZoneTable = {
  /** Zone name to its encoded history; see parseZoneHistory. */
  zones: Record<string, string>;
  /** Link name (such as Asia/Calcutta) to zone name. */
  links: Record<string, string>;
};

type ClockRule = { offsetSeconds: number; isDst: boolean };

/** rules[i] applies before transitionSeconds[i] (Unix time), and rules[i + 1] from that instant. */
type ZoneHistory = { transitionSeconds: number[]; rules: ClockRule[] };

export type UtcOffsetLookup = {
  kind: 'unique' | 'gap' | 'fold';
  /** One offset for 'unique'; [before, after] the transition for 'gap' and 'fold'. */
  candidateOffsetsMin: number[];
};

const historyCache = new Map<string, ZoneHistory>();

export function loadTimeZoneTable(): TimeZoneTable {
  return require('../../data/places/timeZones.json');
}

function findEncodedHistory(tzName: string): string | null {
  const { zones, links } = loadTimeZoneTable();
  const encodedHistory = zones[links[tzName] ?? tzName];
  return typeof encodedHistory === 'string' ? encodedHistory : null;
}

/**
 * Parses "rules|transitions". A rule is an offset in seconds, with the suffix "d" for DST; the first
 * applies initially. A transition is a base-36 rule index (one digit) followed by the base-36 count
 * of seconds since the previous transition, or since the Unix epoch for the first.
 */
function parseZoneHistory(encodedHistory: string): ZoneHistory {
  const [ruleList, transitionList] = encodedHistory.split('|');
  const distinctRules = ruleList
    .split(' ')
    .map(rule => ({ offsetSeconds: parseInt(rule, 10), isDst: rule.endsWith('d') }));
  const history: ZoneHistory = { transitionSeconds: [], rules: [distinctRules[0]] };
  let unixSeconds = 0;
  for (const transition of transitionList ? transitionList.split(' ') : []) {
    unixSeconds += parseInt(transition.slice(1), 36);
    history.transitionSeconds.push(unixSeconds);
    history.rules.push(distinctRules[parseInt(transition[0], 36)]);
  }
  return history;
}

function getZoneHistory(tzName: string): ZoneHistory {
  let history = historyCache.get(tzName);
  if (!history) {
    const encodedHistory = findEncodedHistory(tzName);
    if (encodedHistory === null) {
      throw new RangeError(`tzName must be an IANA time zone name, received ${tzName}`);
    }
    history = parseZoneHistory(encodedHistory);
    historyCache.set(tzName, history);
  }
  return history;
}

/** Returns the rule in force at a clock time, or the rules before and after a gap or fold. */
function findClockRules(tzName: string, date: string, time: string): ClockRule[] {
  const clockMs =
    parseSupportedDate(date, 'date') * MS_PER_DAY + parseMinuteOfDay(time) * MS_PER_MINUTE;
  const clockSeconds = clockMs / 1000;
  const { transitionSeconds, rules } = getZoneHistory(tzName);

  const index = findFirstIndex(0, transitionSeconds.length, candidate => {
    const largerOffset = Math.max(
      rules[candidate].offsetSeconds,
      rules[candidate + 1].offsetSeconds,
    );
    return clockSeconds < transitionSeconds[candidate] + largerOffset;
  });
  const before = rules[index];
  if (index === transitionSeconds.length) {
    return [before];
  }
  const after = rules[index + 1];
  const smallerOffset = Math.min(before.offsetSeconds, after.offsetSeconds);
  return clockSeconds < transitionSeconds[index] + smallerOffset ? [before] : [before, after];
}

function getOffsetMin(rule: ClockRule): number {
  // "+ 0" turns the -0 of a small negative offset into 0.
  return Math.round(rule.offsetSeconds / 60) + 0;
}

/** Returns whether tzName is an IANA zone or link name of the bundled table. */
export function isKnownTimeZone(tzName: string): boolean {
  return findEncodedHistory(tzName) !== null;
}

/**
 * Returns the UTC offsets, rounded to a minute, that a clock time can have in a zone.
 * Example: Asia/Shanghai skipped 02:00-03:00 on 1986-05-04, so 02:30 is a gap with [480, 540].
 */
export function findUtcOffsets(tzName: string, date: string, time: string): UtcOffsetLookup {
  const rules = findClockRules(tzName, date, time);
  const beforeMin = getOffsetMin(rules[0]);
  const afterMin = getOffsetMin(rules[rules.length - 1]);
  if (beforeMin === afterMin) {
    return { kind: 'unique', candidateOffsetsMin: [beforeMin] };
  }
  return {
    kind: afterMin > beforeMin ? 'gap' : 'fold',
    candidateOffsetsMin: [beforeMin, afterMin],
  };
}

/** Returns the UTC offset of a zone at an instant, rounded to a minute. */
export function getZoneOffsetMin(tzName: string, epochMs: number): number {
  const { transitionSeconds, rules } = getZoneHistory(tzName);
  const index = findFirstIndex(
    0,
    transitionSeconds.length,
    candidate => epochMs / 1000 < transitionSeconds[candidate],
  );
  return getOffsetMin(rules[index]);
}

/** Returns whether utcOffsetMin is the zone's daylight saving offset at that clock time. */
export function isDstOffset(
  tzName: string,
  date: string,
  time: string,
  utcOffsetMin: number,
): boolean {
  return findClockRules(tzName, date, time).some(
    rule => rule.isDst && getOffsetMin(rule) === utcOffsetMin,
  );
}
