import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { REPORT_PRICE_POINTS } from '../../../features/points';
import type { ReportAccessState } from '../useReportAccess';
import { useReportUnlock } from '../useReportUnlock';

type Props = { accessState: ReportAccessState };

/** The button that unlocks or refreshes a report, or the insufficient-points prompt. */
export function UnlockControls({ accessState }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { missingPoints, requestUnlock, isPending, errorMessage } = useReportUnlock(accessState);
  const { access, unlock } = accessState;

  function getLabel(): string {
    if (isPending) {
      return t('unlock.pending');
    }
    if (access === 'paid') {
      return t(unlock ? 'update.paid' : 'unlock.paid', { points: REPORT_PRICE_POINTS });
    }
    return t(unlock ? 'update.free' : 'unlock.membership');
  }

  if (missingPoints > 0) {
    return (
      <>
        <AppText role="alert" variant="label" color="secondary" align="center">
          {t('unlock.insufficient', { count: missingPoints })}
        </AppText>
        <Button
          variant="gold"
          icon={Coins}
          label={t('unlock.earn')}
          onPress={() => navigation.navigate('Points')}
        />
      </>
    );
  }
  return (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <Button
        variant="gold"
        icon={unlock ? RefreshCw : LockOpen}
        label={getLabel()}
        isLoading={isPending}
        onPress={requestUnlock}
      />
    </>
  );
}
