import { getClaimEntryId, type PointClaim } from '../../features/points';
import type { Preferences, WritableCollectionName } from '../../features/records';
import type { RecordChange } from '../firebase/records';

/** isRefused: the server rejected the write. It stays on the device and is not sent again unasked. */
export type OutboxEntry = { isRefused?: boolean } & (
  | ({ kind: 'record'; collectionName: WritableCollectionName } & RecordChange)
  | { kind: 'preferences'; preferences: Partial<Preferences> }
  | { kind: 'claim'; claim: PointClaim }
);

/** Returns the path, relative to the user's document, of the document that entry writes. */
function getTargetPath(entry: OutboxEntry): string {
  switch (entry.kind) {
    case 'record':
      return `${entry.collectionName}/${entry.id}`;
    case 'preferences':
      return '';
    case 'claim':
      return `pointEntries/${getClaimEntryId(entry.claim)}`;
  }
}

/** Appends entry and removes the earlier entry for the same document, which it supersedes. */
export function appendEntry(entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  const targetPath = getTargetPath(entry);
  return [...entries.filter(other => getTargetPath(other) !== targetPath), entry];
}

export function getQueuedPreferences(entries: OutboxEntry[]): Partial<Preferences> | undefined {
  return entries.find(entry => entry.kind === 'preferences')?.preferences;
}

export function getQueuedClaims(entries: OutboxEntry[]): PointClaim[] {
  return entries.filter(entry => entry.kind === 'claim').map(entry => entry.claim);
}

export function hasQueuedProfileClaim(entries: OutboxEntry[]): boolean {
  return getQueuedClaims(entries).some(claim => claim.reason === 'profile');
}
