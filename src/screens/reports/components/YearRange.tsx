import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { listSolarMonths } from '../../../features/calendar';
import { useFormatters } from '../../../hooks/useFormatters';

type Props = { solarYear: number };

/** The dates of a solar year, from its Lichun to the next. */
export function YearRange({ solarYear }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const { formatDate } = useFormatters();
  const months = listSolarMonths(solarYear);
  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {t('range', {
        start: formatDate(months[0].startDate, 'medium'),
        end: formatDate(months[months.length - 1].endDate, 'medium'),
      })}
    </AppText>
  );
}
