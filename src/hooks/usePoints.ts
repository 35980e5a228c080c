import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getQueuedClaims } from '../services/sync/outbox';
import { summarizePoints, type PointSummary } from '../services/sync/pointClaims';
import { useAccountState, useActiveAccount, useOutboxState } from './useDataStores';
import { useToday } from './useToday';

type Points = PointSummary & {
  /** Does nothing when hasCheckedInToday is true. */
  checkIn: () => void;
  /** Does nothing once adCountToday has reached the daily limit. */
  claimAdReward: () => void;
};

/** Claims go through the outbox, so they work offline and count as pending until confirmed. */
export function usePoints(): Points {
  const local = useActiveAccount()?.local;
  const today = useToday();
  const queuedClaims = useOutboxState(useShallow(({ entries }) => getQueuedClaims(entries)));
  const summary = useAccountState(useShallow(state => summarizePoints(state, queuedClaims, today)));
  const checkIn = useCallback(() => local?.checkIn(), [local]);
  const claimAdReward = useCallback(() => local?.claimAdReward(), [local]);
  return { ...summary, checkIn, claimAdReward };
}
