import { useTranslation } from 'react-i18next';
import { FREE_REPORT_REFRESH_COUNT, REPORT_PRICE_POINTS } from '../../features/points';
import { useAccount } from '../../hooks/useAccount';
import { useBackend } from '../../hooks/useBackend';
import { useConfirm, type Confirmation } from '../../hooks/useConfirm';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { usePoints } from '../../hooks/usePoints';
import type { ReportAccessState } from './useReportAccess';

type ReportUnlockAction = {
  /** The price minus the balance, or 0 when the unlock is free or affordable. */
  missingPoints: number;
  requestUnlock: () => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
};

/** Unlocks a report or refreshes its birth data. Confirms before using points or a free refresh. */
export function useReportUnlock({
  reportKey,
  access,
  unlock,
}: ReportAccessState): ReportUnlockAction {
  const { t } = useTranslation('reports');
  const requestConfirmation = useConfirm();
  const isMember = useAccount()?.isMember;
  const { pointBalance, pendingPoints } = usePoints();
  const { runAction, isPending, errorMessage } = useOnlineAction(useBackend().spendPoints);
  // spendPoints flushes queued claims first, so pending points count towards the price.
  const remainingPoints = pointBalance + pendingPoints - REPORT_PRICE_POINTS;

  function getConfirmation(): Confirmation | null {
    const title = unlock ? t('update.confirmTitle') : t('unlock.confirmTitle');
    if (access === 'paid') {
      const points = REPORT_PRICE_POINTS;
      return {
        title,
        message: t('unlock.confirmMessage', { points, balance: remainingPoints }),
        confirmLabel: t('unlock.confirm', { points }),
        variant: 'gold',
      };
    }
    if (unlock && !isMember) {
      const remaining = FREE_REPORT_REFRESH_COUNT - unlock.refreshCount - 1;
      return {
        title,
        message: t('update.confirmMessage', { remaining }),
        confirmLabel: t('update.free'),
      };
    }
    return null;
  }

  async function requestUnlock(): Promise<void> {
    const confirmation = getConfirmation();
    if (!confirmation || (await requestConfirmation(confirmation))) {
      await runAction(reportKey);
    }
  }

  // The debited balance arrives before the unlock, so it is no shortfall while the call is pending.
  const missingPoints = access === 'paid' && !isPending ? Math.max(0, -remainingPoints) : 0;
  return { missingPoints, requestUnlock, isPending, errorMessage };
}
