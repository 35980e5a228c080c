import { findSolarMonth, getClockReading, MS_PER_MINUTE, type SolarMonth } from '../calendar';
import { getCycleIndex, wrapIndex, type Pillar } from '../cycle';
import { getConventions, type ChartConventions } from './birthInput';
import { resolveBirthMoment, type BirthMoment } from './birthMoment';
import { getLocalMs, getNatalPillars } from './natalPillars';
import { PILLAR_POSITIONS, type BirthInput, type PillarPosition } from './types';

const HOUR_MARGIN_MS = 10 * MS_PER_MINUTE;
const TERM_MARGIN_MS = 60 * MS_PER_MINUTE;
const MS_PER_BRANCH = 120 * MS_PER_MINUTE;

type BoundaryCause =
  | { kind: 'time_basis'; timeBasis: ChartConventions['timeBasis'] }
  | { kind: 'day_boundary'; dayBoundary: ChartConventions['dayBoundary'] }
  | { kind: 'near_hour'; distanceMin: number }
  | { kind: 'near_term'; termIndex: number; distanceMin: number }
  /** The birth time is unknown and a 节 falls on the birth date, at clockTime (HH:mm). */
  | {
      kind: 'term_on_date';
      termIndex: number;
      clockTime: string;
      alternativeSide: 'before' | 'after';
    };

export type PillarChange = { position: PillarPosition; current: Pillar; alternative: Pillar };

/** Why another source may show a different chart. A convention in a notice is the one not in use. */
export type BoundaryNotice = BoundaryCause & { changes: PillarChange[] };

type Alternative = { cause: BoundaryCause; pillars: Pillar[] };
type BirthContext = { birth: BirthInput; moment: BirthMoment; month: SolarMonth; localMs: number };

/** Rounds up, so that "within N minutes" is true. */
function getDistanceMin(distanceMs: number): number {
  return Math.max(1, Math.ceil(distanceMs / MS_PER_MINUTE));
}

function listConventionAlternatives({
  birth,
  moment,
  month,
  localMs,
}: BirthContext): Alternative[] {
  const conventions = getConventions(birth);
  const timeBasis = conventions.timeBasis === 'clock' ? 'true_solar' : 'clock';
  const dayBoundary = conventions.dayBoundary === 'midnight' ? 'zi_start' : 'midnight';
  return [
    {
      cause: { kind: 'time_basis', timeBasis },
      pillars: getNatalPillars(birth, month, getLocalMs({ ...birth, timeBasis }, moment)),
    },
    {
      cause: { kind: 'day_boundary', dayBoundary },
      pillars: getNatalPillars({ ...birth, dayBoundary }, month, localMs),
    },
  ];
}

function listHourAlternatives({ birth, month, localMs }: BirthContext): Alternative[] {
  // Two-hour periods start at odd hours.
  const elapsedMs = wrapIndex(localMs + MS_PER_BRANCH / 2, MS_PER_BRANCH);
  const remainingMs = MS_PER_BRANCH - elapsedMs;
  const distanceMs = Math.min(elapsedMs, remainingMs);
  if (!birth.birthTime || distanceMs > HOUR_MARGIN_MS) {
    return [];
  }
  const otherSideMs = elapsedMs < remainingMs ? localMs - elapsedMs - 1 : localMs + remainingMs;
  return [
    {
      cause: { kind: 'near_hour', distanceMin: getDistanceMin(distanceMs) },
      pillars: getNatalPillars(birth, month, otherSideMs),
    },
  ];
}

function listTermAlternatives({ birth, moment, month, localMs }: BirthContext): Alternative[] {
  const isStartNearer = moment.instantMs - month.startMs < month.endMs - moment.instantMs;
  const otherMonth = findSolarMonth(isStartNearer ? month.startMs - 1 : month.endMs);
  const { termIndex, startMs: termMs } = isStartNearer ? month : otherMonth;
  const pillars = getNatalPillars(birth, otherMonth, localMs);

  if (birth.birthTime) {
    const distanceMs = Math.abs(moment.instantMs - termMs);
    const distanceMin = getDistanceMin(distanceMs);
    return distanceMs <= TERM_MARGIN_MS
      ? [{ cause: { kind: 'near_term', termIndex, distanceMin }, pillars }]
      : [];
  }
  const termClock = getClockReading(termMs, moment.utcOffsetMin);
  const cause: BoundaryCause = {
    kind: 'term_on_date',
    termIndex,
    clockTime: termClock.time,
    alternativeSide: isStartNearer ? 'before' : 'after',
  };
  return termClock.date === birth.birthDate ? [{ cause, pillars }] : [];
}

function listChanges(current: Pillar[], alternative: Pillar[]): PillarChange[] {
  return current
    .map((pillar, index) => ({
      position: PILLAR_POSITIONS[index],
      current: pillar,
      alternative: alternative[index],
    }))
    .filter(change => getCycleIndex(change.current) !== getCycleIndex(change.alternative));
}

/** Returns each nearby boundary or other convention that would change a pillar of this birth. */
export function findBoundaryNotices(birth: BirthInput): BoundaryNotice[] {
  const moment = resolveBirthMoment(birth);
  const month = findSolarMonth(moment.instantMs);
  const context = { birth, moment, month, localMs: getLocalMs(birth, moment) };
  const currentPillars = getNatalPillars(birth, month, context.localMs);
  return [
    ...listConventionAlternatives(context),
    ...listHourAlternatives(context),
    ...listTermAlternatives(context),
  ]
    .map(({ cause, pillars }) => ({ ...cause, changes: listChanges(currentPillars, pillars) }))
    .filter(notice => notice.changes.length > 0);
}
