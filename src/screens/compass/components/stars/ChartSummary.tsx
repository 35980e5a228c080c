import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Stack } from '../../../../components/atoms/Stack';
import { Term } from '../../../../components/molecules/Term';
import type { FlyingStarChart } from '../../../../features/flyingStars';
import { FacingSummary } from '../FacingSummary';

type Props = { chart: FlyingStarChart };

/** The chart's pattern with its plain meaning, and its two mountains. */
export function ChartSummary({ chart }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { pattern, facing } = chart;
  return (
    <Stack gap="xs">
      <Term id={pattern ? `pattern.${pattern}` : 'concept.replacement_chart'} variant="heading" />
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t(`pattern.${pattern ?? 'none'}`)}
      </AppText>
      <FacingSummary facing={facing} />
    </Stack>
  );
}
