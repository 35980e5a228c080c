const MS_PER_HOUR = 3_600_000;
const MAX_CLAIM_AGE_MS = 30 * 24 * MS_PER_HOUR;
const MIN_UTC_OFFSET_MS = -12 * MS_PER_HOUR;
const MAX_UTC_OFFSET_MS = 14 * MS_PER_HOUR;

/** localDate is the device's date (YYYY-MM-DD) when the user earned the points. */
export type PointClaim =
  | { reason: 'checkin'; localDate: string }
  | { reason: 'profile' }
  | { reason: 'ad'; localDate: string; requestId: string };

/** Returns the ID of the ledger entry that the claim creates. A repeated claim has the same ID. */
export function getClaimEntryId(claim: PointClaim): string {
  switch (claim.reason) {
    case 'checkin':
      return `checkin_${claim.localDate}`;
    case 'ad':
      return `ad_${claim.requestId}`;
    case 'profile':
      return 'profile';
  }
}

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/**
 * Returns whether localDate was the current date in some time zone during the last 30 days of the
 * account's lifetime. The server does not know the device's zone, and claims can arrive late.
 */
export function isClaimDateAccepted(
  localDate: string,
  accountCreatedAtMs: number,
  nowMs: number,
): boolean {
  const earliestMs = Math.max(accountCreatedAtMs, nowMs - MAX_CLAIM_AGE_MS);
  return (
    localDate >= formatUtcDate(earliestMs + MIN_UTC_OFFSET_MS) &&
    localDate <= formatUtcDate(nowMs + MAX_UTC_OFFSET_MS)
  );
}
