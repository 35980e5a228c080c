import { AWARD_POINTS, getClaimEntryId, READING_PRICE_POINTS } from '../src/features/points';
import type { PointEntry } from '../src/features/points';

const MAX_CHECKIN_COUNT = 20;
/** Leaves today and yesterday unclaimed in every time zone. */
const LATEST_ENTRY_AGE_DAYS = 3;

export function getPastInstantMs(ageDays: number): number {
  return Date.now() - ageDays * 86_400_000;
}

function createCheckinEntry(index: number): PointEntry {
  const createdAt = getPastInstantMs(LATEST_ENTRY_AGE_DAYS + 1 + index);
  const claim = {
    reason: 'checkin',
    localDate: new Date(createdAt).toISOString().slice(0, 10),
  } as const;
  return { ...claim, id: getClaimEntryId(claim), delta: AWARD_POINTS.checkin, createdAt };
}

/** Returns past ledger entries whose deltas sum to pointBalance. */
export function createSeedLedger(pointBalance: number, hasProfile: boolean): PointEntry[] {
  const profilePoints = hasProfile ? AWARD_POINTS.profile : 0;
  const spentPoints = pointBalance < profilePoints ? READING_PRICE_POINTS : 0;
  const remainingPoints = pointBalance - profilePoints + spentPoints;
  const checkinCount = Math.min(
    MAX_CHECKIN_COUNT,
    Math.floor(remainingPoints / AWARD_POINTS.checkin),
  );
  const purchasedPoints = remainingPoints - checkinCount * AWARD_POINTS.checkin;
  const latestMs = getPastInstantMs(LATEST_ENTRY_AGE_DAYS);
  const earliestMs = getPastInstantMs(LATEST_ENTRY_AGE_DAYS + 1 + checkinCount);
  const profileEntryId = getClaimEntryId({ reason: 'profile' });

  const entries: PointEntry[] = [
    { id: profileEntryId, delta: profilePoints, reason: 'profile', createdAt: earliestMs },
    { id: 'purchase_seed', delta: purchasedPoints, reason: 'purchase', createdAt: earliestMs },
    ...Array.from({ length: checkinCount }, (_, index) => createCheckinEntry(index)),
    { id: 'reading_seed', delta: -spentPoints, reason: 'reading', createdAt: latestMs },
  ];
  return entries.filter(entry => entry.delta !== 0);
}
