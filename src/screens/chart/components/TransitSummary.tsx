import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { PillarGlyphs } from '../../../components/molecules/PillarGlyphs';
import { Term } from '../../../components/molecules/Term';
import type { Transit } from '../../../features/chart';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TransitPeriod } from '../transitPeriods';

type Props = { period: TransitPeriod; transit: Transit };

/** The dates and plain meaning of a luck cycle, year or month. */
export function TransitSummary({ period, transit }: Props): ReactElement {
  const { t } = useTranslation(['chart', 'fortune']);
  const { formatDate } = useFormatters();
  const { tenGod } = transit.pillar;
  return (
    <Stack gap="xxs">
      <Row justify="space-between">
        <Term id={`concept.${period.kind}`} color="secondary" />
        <PillarGlyphs pillar={period.pillar} size="medium" />
      </Row>
      <AppText variant="bodyStrong">{t(`fortune:themes.${tenGod}.title`)}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('fortune:range', {
          start: formatDate(period.startDate, 'medium'),
          end: formatDate(period.endDate, 'medium'),
        })}
      </AppText>
      <AppText variant="bodySmall">{t(`fortune:themes.${tenGod}.text`)}</AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t(`luck.tones.${transit.tone}`)}
      </AppText>
    </Stack>
  );
}
