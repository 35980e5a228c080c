import { getBranchRelations } from '../cycle';
import type { AlmanacDay } from './almanacDays';
import { EVENT_RULES, type EventType } from './events';
import type { DaySymbol } from './symbols';

export type RankingFactor = { points: number } & (
  | { kind: 'officer'; officer: number }
  | { kind: 'symbols'; symbols: DaySymbol[] }
  | { kind: 'combination' | 'trine'; branches: number[] }
);

/** In the order 建 除 满 平 定 执 破 危 成 收 开 闭. */
const OFFICER_POINTS = [0, 1, 0, 0, 2, 1, -3, 0, 3, 0, 3, -2];

/** The symbols that favour every event. */
const MAJOR_SYMBOLS: DaySymbol[] = [
  'heavenly_virtue',
  'monthly_virtue',
  'heavenly_virtue_companion',
  'monthly_virtue_companion',
  'heavenly_pardon',
  'heavenly_wish',
];
const MAJOR_SYMBOL_POINTS = 2;
const EVENT_SYMBOL_POINTS = 1;
const POINTS_PER_PARTICIPANT = { combination: 2, trine: 1 };

/** Returns the factors of the day itself: its officer and its auspicious symbols. */
export function listDayFactors(day: AlmanacDay, eventType: EventType): RankingFactor[] {
  const isPresent = (symbol: DaySymbol): boolean => day.symbols.includes(symbol);
  const majorSymbols = MAJOR_SYMBOLS.filter(isPresent);
  const eventSymbols = EVENT_RULES[eventType].symbols.filter(isPresent);
  return [
    { kind: 'officer', officer: day.officer, points: OFFICER_POINTS[day.officer] },
    {
      kind: 'symbols',
      symbols: majorSymbols.concat(eventSymbols),
      points: majorSymbols.length * MAJOR_SYMBOL_POINTS + eventSymbols.length * EVENT_SYMBOL_POINTS,
    },
  ];
}

/** Returns the factors of the participants whose year branch combines or trines with dayBranch. */
export function listParticipantFactors(
  dayBranch: number,
  participantBranches: number[],
): RankingFactor[] {
  return (['combination', 'trine'] as const).map(kind => {
    const branches = participantBranches.filter(branch =>
      getBranchRelations(dayBranch, branch).includes(kind),
    );
    return { kind, branches, points: branches.length * POINTS_PER_PARTICIPANT[kind] };
  });
}
