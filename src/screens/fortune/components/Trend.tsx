import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import type { SolarMonth } from '../../../features/calendar';
import { listTrendFortunes, type Area } from '../../../features/fortune';
import type { FortuneSubject } from '../../../hooks/useFortuneSubject';
import { useMonthFormatter } from '../../../hooks/useMonthFormatter';
import { PeriodRow } from './PeriodRow';
import { TrendChart } from './TrendChart';
import { TrendLegend } from './TrendLegend';

type Props = { subject: FortuneSubject; date: string };

/** Twelve solar months, from the one that contains date, as a chart and as a list. */
export function Trend({ subject: { chart, loveStar }, date }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const navigation = useNavigation();
  const formatMonth = useMonthFormatter();
  const [focusedArea, setFocusedArea] = useState<Area | null>(null);
  const fortunes = useMemo(() => listTrendFortunes(chart, date, loveStar), [chart, date, loveStar]);

  function openMonth(month: SolarMonth): void {
    navigation.navigate('FortuneMonth', { month });
  }

  return (
    <>
      <Card>
        <TrendChart fortunes={fortunes} focusedArea={focusedArea} onPressMonth={openMonth} />
        <TrendLegend focusedArea={focusedArea} onChange={setFocusedArea} />
      </Card>
      <SectionTitle title={t('trend.months')} />
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('trend.note')}
      </AppText>
      {fortunes.map(fortune => (
        <PeriodRow
          key={fortune.month.startDate}
          title={formatMonth(fortune.month)}
          fortune={fortune}
          onPress={() => openMonth(fortune.month)}
        />
      ))}
    </>
  );
}
