import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/atoms/Card';
import { SectionTitle } from '../../components/molecules/SectionTitle';
import { UnknownTimeNotice } from '../../components/organisms/chart/UnknownTimeNotice';
import { Screen } from '../../components/organisms/Screen';
import { findPillarRelations, listPillarDetails } from '../../features/chart';
import type { Profile } from '../../features/records';
import { useChart } from '../../hooks/useChart';
import { useChartProfile } from '../../hooks/useChartProfile';
import { PillarDetailCard } from './components/PillarDetailCard';
import { RelationDiagram } from './components/RelationDiagram';

type Props = StaticScreenProps<{ profileId: string }>;

export function ChartDetailScreen({ route }: Props): ReactElement | null {
  const profile = useChartProfile(route.params.profileId);
  return profile ? <ChartDetail profile={profile} /> : null;
}

function ChartDetail({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('chart');
  const chart = useChart(profile);
  return (
    <Screen eyebrow={t('title', { name: profile.name })} title={t('detail.title')}>
      <UnknownTimeNotice profile={profile} />
      <Card>
        <SectionTitle title={t('detail.relations')} />
        <RelationDiagram
          natalPillars={chart.pillars}
          relations={findPillarRelations(chart.pillars)}
        />
      </Card>
      {listPillarDetails(chart).map(detail => (
        <PillarDetailCard key={detail.position} detail={detail} />
      ))}
    </Screen>
  );
}
