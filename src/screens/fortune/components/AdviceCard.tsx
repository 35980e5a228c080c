import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import type { DailyFortune } from '../../../features/fortune';
import { LabelledRow } from './LabelledRow';

type Props = { fortune: DailyFortune };

export function AdviceCard({ fortune }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const { suggestion, caution } = fortune.textKeys;
  return (
    <Card>
      <LabelledRow icon={CircleCheck} iconColor="wood" label={t('day.do')}>
        <AppText variant="bodyStrong">{t(`suggestions.${suggestion}`)}</AppText>
      </LabelledRow>
      <LabelledRow icon={CircleX} iconColor="primary" label={t('day.avoid')}>
        <AppText variant="bodyStrong">{t(`cautions.${caution}`)}</AppText>
      </LabelledRow>
    </Card>
  );
}
