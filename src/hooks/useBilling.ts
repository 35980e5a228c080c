import { useMemo } from 'react';
import type { Billing } from '../services/billing';
import { StoreBilling } from '../services/StoreBilling';
import { useAccount } from './useAccount';
import { useBackend } from './useBackend';
import { useServices } from './useServices';

/** Returns null when the entry point provides no Store or the account has not loaded. */
export function useBilling(): Billing | null {
  const { billingStore } = useServices();
  const { verifyPurchase } = useBackend();
  const accountToken = useAccount()?.accountToken;
  return useMemo(
    () =>
      billingStore && accountToken
        ? new StoreBilling(billingStore, verifyPurchase, accountToken)
        : null,
    [billingStore, verifyPurchase, accountToken],
  );
}
