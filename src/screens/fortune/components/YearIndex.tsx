import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { getCalendarDay, parseDayNumber } from '../../../features/calendar';
import { groupYearsByLuckCycle } from '../../../features/fortune';
import type { FortuneSubject } from '../../../hooks/useFortuneSubject';
import { YearGroupCard } from './YearGroupCard';
import { YearRow } from './YearRow';

type Props = { subject: FortuneSubject; date: string };

/** Every year of the user's life by luck cycle. In comparison mode, a tap selects a year. */
export function YearIndex({ subject, date }: Props): ReactElement {
  const { t } = useTranslation(['fortune', 'common']);
  const navigation = useNavigation();
  const [isComparing, setIsComparing] = useState(false);
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const currentYear = getCalendarDay(parseDayNumber(date)).solarYear;

  function endComparison(): void {
    setIsComparing(false);
    setSelectedYear(null);
  }

  function selectYear(solarYear: number): void {
    if (selectedYear === null) {
      setSelectedYear(solarYear);
    } else if (selectedYear === solarYear) {
      setSelectedYear(null);
    } else {
      endComparison();
      navigation.navigate('YearComparison', {
        firstYear: Math.min(selectedYear, solarYear),
        secondYear: Math.max(selectedYear, solarYear),
      });
    }
  }

  function openYear(solarYear: number): void {
    navigation.navigate('FortuneYear', { solarYear });
  }

  const rowProps = {
    subject,
    isComparing,
    selectedYear,
    onPress: isComparing ? selectYear : openYear,
  };
  return (
    <>
      <SectionTitle title={t('years.current')} />
      <YearRow solarYear={currentYear} {...rowProps} />
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('years.note')}
      </AppText>
      {isComparing ? (
        <Notice
          tone="neutral"
          icon={Scale}
          message={t('years.selectTwo')}
          action={{ label: t('common:actions.cancel'), onPress: endComparison }}
        />
      ) : (
        <Button
          variant="secondary"
          icon={Scale}
          label={t('years.compare')}
          onPress={() => setIsComparing(true)}
        />
      )}
      {groupYearsByLuckCycle(subject.chart).map(group => (
        <YearGroupCard
          key={group.solarYears[0]}
          group={group}
          isInitiallyExpanded={group.solarYears.includes(currentYear)}
        >
          {group.solarYears.map(solarYear => (
            <YearRow key={solarYear} solarYear={solarYear} background="surface" {...rowProps} />
          ))}
        </YearGroupCard>
      ))}
    </>
  );
}
