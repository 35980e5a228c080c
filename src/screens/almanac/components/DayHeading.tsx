import type { ReactElement } from 'react';

import { AppText } from '../../../components/atoms/AppText';
import { FittedText } from '../../../components/atoms/FittedText';
import { Stack } from '../../../components/atoms/Stack';
import type { AlmanacDay } from '../../../features/almanac';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAlmanacText } from '../hooks/useAlmanacText';

type Props = { day: AlmanacDay; format: 'full' | 'weekdayDayMonth' };

/** A date above its lunar date, festival and solar term. Fills the remaining width of a row. */
export function DayHeading({ day, format }: Props): ReactElement {
  const { formatDate } = useFormatters();
  const { formatLunarDate, listObservances } = useAlmanacText();
  return (
    <Stack gap="none" isFlexible>
      <AppText variant="bodyStrong">{formatDate(day.date, format)}</AppText>
      <FittedText variant="caption" color="onSurfaceVariant">
        {[formatLunarDate(day.lunarDate), ...listObservances(day)].join(' · ')}
      </FittedText>
    </Stack>
  );
}
