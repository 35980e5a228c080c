import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PointBalanceChip } from '../../components/organisms/PointBalanceChip';
import { ReferralNotice } from '../../components/organisms/ReferralNotice';
import { Screen } from '../../components/organisms/Screen';
import { SyncNotice } from '../../components/organisms/SyncNotice';
import { computeDailyFortune } from '../../features/fortune';
import { useFormatters } from '../../hooks/useFormatters';
import { useFortuneSubject } from '../../hooks/useFortuneSubject';
import { useToday } from '../../hooks/useToday';
import { HomeTiles } from './components/HomeTiles';
import { TodayHero } from './components/TodayHero';

export function HomeScreen(): ReactElement | null {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatters();
  const today = useToday();
  const subject = useFortuneSubject();
  if (!subject) {
    return null;
  }
  return (
    <Screen
      eyebrow={formatDate(today, 'weekdayDayMonth')}
      title={t('greeting', { name: subject.profile.name })}
      actions={<PointBalanceChip />}
    >
      <TodayHero fortune={computeDailyFortune(subject.chart, today, subject.loveStar)} />
      <SyncNotice />
      <ReferralNotice />
      <HomeTiles dayMaster={subject.chart.dayMaster} />
    </Screen>
  );
}
