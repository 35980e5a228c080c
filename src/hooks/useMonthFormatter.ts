import { useTranslation } from 'react-i18next';
import type { SolarMonth } from '../features/calendar';
import { useFormatters } from './useFormatters';

/** Returns a function that labels a solar month by its dates: '7 Nov – 7 Dec'. */
export function useMonthFormatter(): (month: SolarMonth) => string {
  const { t } = useTranslation('fortune');
  const { formatDate } = useFormatters();
  return ({ startDate, endDate }) =>
    t('range', { start: formatDate(startDate, 'dayMonth'), end: formatDate(endDate, 'dayMonth') });
}
