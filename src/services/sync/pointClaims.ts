import { AWARD_POINTS, getClaimEntryId, type PointClaim } from '../../features/points';
import type { DailyAward } from '../firebase/ledger';
import type { AccountState } from './state';

/** Covers several days, so an earlier date is still known after a change of zone or clock. */
const RETAINED_AWARD_COUNT = 30;

export type PointSummary = {
  /** Confirmed by the server: the amount that can be spent. */
  pointBalance: number;
  pendingPoints: number;
  hasCheckedInToday: boolean;
  /** Confirmed and queued rewards. */
  adCountToday: number;
};

export function addDailyAwards(awards: DailyAward[], addedAwards: DailyAward[]): DailyAward[] {
  const otherAwards = awards.filter(({ id }) => !addedAwards.some(added => added.id === id));
  return [...otherAwards, ...addedAwards].slice(-RETAINED_AWARD_COUNT);
}

/** Returns state with claim recorded as awarded. */
export function confirmClaim(state: AccountState, claim: PointClaim): AccountState {
  if (claim.reason === 'profile') {
    return { ...state, user: state.user && { ...state.user, hasProfileAward: true } };
  }
  const award = { id: getClaimEntryId(claim), reason: claim.reason, localDate: claim.localDate };
  return { ...state, dailyAwards: addDailyAwards(state.dailyAwards, [award]) };
}

function isClaimConfirmed({ user, dailyAwards }: AccountState, claim: PointClaim): boolean {
  return claim.reason === 'profile'
    ? user?.hasProfileAward === true
    : dailyAwards.some(({ id }) => id === getClaimEntryId(claim));
}

export function summarizePoints(
  state: AccountState,
  queuedClaims: PointClaim[],
  today: string,
): PointSummary {
  const pendingClaims = queuedClaims.filter(claim => !isClaimConfirmed(state, claim));
  const awardsToday = [...state.dailyAwards, ...pendingClaims].filter(
    award => award.reason !== 'profile' && award.localDate === today,
  );
  return {
    pointBalance: state.user?.pointBalance ?? 0,
    pendingPoints: pendingClaims.reduce((sum, { reason }) => sum + AWARD_POINTS[reason], 0),
    hasCheckedInToday: awardsToday.some(({ reason }) => reason === 'checkin'),
    adCountToday: awardsToday.filter(({ reason }) => reason === 'ad').length,
  };
}
