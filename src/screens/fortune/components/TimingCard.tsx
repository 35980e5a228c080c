import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Stack';
import type { DailyFortune } from '../../../features/fortune';
import { LabelledRow } from './LabelledRow';

type Props = { fortune: DailyFortune };

/** A day's best hours and direction. */
export function TimingCard({ fortune }: Props): ReactElement {
  const { t } = useTranslation(['fortune', 'terms']);
  return (
    <Card gap="md">
      <LabelledRow icon={Clock} iconColor="secondary" label={t('lucky.hours')}>
        <Row gap="xxs" canWrap>
          {fortune.bestHours.map(({ branch, startTime, endTime }) => (
            <Badge key={branch} label={t('range', { start: startTime, end: endTime })} />
          ))}
        </Row>
      </LabelledRow>
      <LabelledRow icon={Compass} iconColor="secondary" label={t('lucky.direction')}>
        <AppText variant="bodyStrong">{t(`terms:direction.${fortune.luckyDirection}`)}</AppText>
      </LabelledRow>
    </Card>
  );
}
