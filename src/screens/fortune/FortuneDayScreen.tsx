import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/organisms/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useFortuneSubject } from '../../hooks/useFortuneSubject';
import { useToday } from '../../hooks/useToday';
import { DayDetail } from './components/DayDetail';

/** Without a date, the screen follows the local date. */
export type FortuneDayParams = { date?: string; isExplained?: boolean };

export function FortuneDayScreen({ route }: StaticScreenProps<FortuneDayParams>): ReactElement {
  const { t } = useTranslation('fortune');
  const { formatDate } = useFormatters();
  const subject = useFortuneSubject();
  const today = useToday();
  const { date = today, isExplained } = route.params;
  return (
    <Screen eyebrow={t('title')} title={formatDate(date, 'weekdayDayMonth')}>
      {subject && <DayDetail subject={subject} date={date} isExplained={isExplained} />}
    </Screen>
  );
}
