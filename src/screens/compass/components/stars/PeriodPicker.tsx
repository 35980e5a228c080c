import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { findPeriodChange, PERIODS } from '../../../../features/flyingStars';
import { useFormatters } from '../../../../hooks/useFormatters';

type Props = { buildYear: number; period: number; onChange: (period: number) => void };

const PERIOD_OPTIONS = PERIODS.map(value => ({ value, label: String(value) }));

export function PeriodPicker({ buildYear, period, onChange }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { formatDate } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const periodChange = findPeriodChange(buildYear);

  return (
    <Stack gap="xs">
      <Row gap="none" justify="space-between" canWrap>
        <AppText variant="bodyStrong">{t('period.value', { period })}</AppText>
        {!isExpanded && (
          <Button
            label={t('period.change')}
            variant="text"
            size="medium"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
      {periodChange && (
        <>
          <AppText variant="bodySmall">
            {t('period.question', { date: formatDate(periodChange.date) })}
          </AppText>
          <ChipGroup
            label={t('stars.buildYear')}
            options={[
              { value: periodChange.periodBefore, label: t('period.before') },
              { value: periodChange.periodAfter, label: t('period.after') },
            ]}
            value={period}
            onChange={onChange}
          />
        </>
      )}
      {isExpanded && (
        <>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('period.changeHint')}
          </AppText>
          <ChipGroup
            label={t('period.change')}
            options={PERIOD_OPTIONS}
            value={period}
            onChange={onChange}
          />
        </>
      )}
    </Stack>
  );
}
