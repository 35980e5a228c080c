import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import type { BirthData } from '../../../features/records';
import { useBirthSummary } from '../useBirthSummary';
import type { ReportAccessState } from '../useReportAccess';
import { UnlockControls } from './UnlockControls';

type Props = { unlockedBirth: BirthData; accessState: ReportAccessState };

export function BirthChangedCard({ unlockedBirth, accessState }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const birth = useBirthSummary(unlockedBirth);
  return (
    <Card>
      <AppText variant="bodySmall">{t('update.notice', { birth })}</AppText>
      <UnlockControls accessState={accessState} />
    </Card>
  );
}
