import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { PersonPicker } from '../../components/organisms/PersonPicker';
import { PointBalanceChip } from '../../components/organisms/PointBalanceChip';
import { Screen } from '../../components/organisms/Screen';
import { createReportKey } from '../../features/points';
import { listReportSubjects } from '../../features/reports';
import { useChart } from '../../hooks/useChart';
import { useChartProfile } from '../../hooks/useChartProfile';
import { useRecords } from '../../hooks/useRecords';
import { useSortedProfiles } from '../../hooks/useSortedProfiles';
import { useToday } from '../../hooks/useToday';
import { ReportCard } from './components/ReportCard';

export type ReportsParams = { profileId: string };

export function ReportsScreen({ route }: StaticScreenProps<ReportsParams>): ReactElement | null {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const today = useToday();
  const profiles = useSortedProfiles();
  const profile = useChartProfile(route.params.profileId);
  const chart = useChart(profile);
  const unlockedReportKeys = useRecords('reportUnlocks').map(unlock => unlock.reportKey);
  if (!profile || !chart) {
    return null;
  }

  const [, , dayPillar] = chart.pillars;
  return (
    <Screen eyebrow={profile.name} title={t('title')} actions={<PointBalanceChip />}>
      {profiles.length > 1 && (
        <PersonPicker
          label={t('catalogue.person')}
          profiles={profiles}
          selectedId={profile.id}
          onSelect={profileId => navigation.navigate('Reports', { profileId })}
        />
      )}
      {listReportSubjects(profile.id, today, unlockedReportKeys).map(subject => (
        <ReportCard
          key={createReportKey(subject)}
          subject={subject}
          profile={profile}
          dayPillar={dayPillar}
        />
      ))}
      <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
        {t('catalogue.note')}
      </AppText>
    </Screen>
  );
}
