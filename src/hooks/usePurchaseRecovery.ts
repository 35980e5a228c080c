import { useEffect, useEffectEvent } from 'react';
import { isRenewalCheckDue } from '../features/account';
import type { Billing } from '../services/billing';
import { useAccount } from './useAccount';
import { useBilling } from './useBilling';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/**
 * Resubmits unfinished purchases, and a membership that may have renewed, at launch, on reconnect and
 * on return to the foreground.
 */
export function usePurchaseRecovery(): void {
  const { appState, clock } = useServices();
  const billing = useBilling();
  const isOnline = useIsOnline();
  const membershipUntil = useAccount()?.membershipUntil ?? null;

  const recoverPurchases = useEffectEvent((activeBilling: Billing) => {
    const submission = isRenewalCheckDue(membershipUntil, clock.getNow())
      ? activeBilling.restore()
      : activeBilling.resubmitUnfinished();
    // After a failure the receipt stays unfinished for the next attempt, and Restore shows the error.
    submission.catch(() => undefined);
  });

  useEffect(() => {
    if (!billing || !isOnline) {
      return undefined;
    }
    recoverPurchases(billing);
    return appState.subscribe(isForeground => {
      if (isForeground) {
        recoverPurchases(billing);
      }
    });
  }, [appState, billing, isOnline]);
}
