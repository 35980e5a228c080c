import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Layers from 'lucide-react-native/icons/layers';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { DeferredContent } from '../../components/atoms/DeferredContent';
import { IconButton } from '../../components/atoms/IconButton';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { ListRow } from '../../components/molecules/ListRow';
import { BalanceCard } from '../../components/organisms/chart/BalanceCard';
import { ElementsCard } from '../../components/organisms/chart/ElementsCard';
import { LuckCyclesCard } from '../../components/organisms/chart/LuckCyclesCard';
import { PillarGrid } from '../../components/organisms/chart/PillarGrid';
import { SolarTimeSummary } from '../../components/organisms/chart/SolarTimeSummary';
import { UnknownTimeNotice } from '../../components/organisms/chart/UnknownTimeNotice';
import { PersonPicker } from '../../components/organisms/PersonPicker';
import { Screen } from '../../components/organisms/Screen';
import { createBirthInput } from '../../features/chart';
import { REPORT_PRICE_POINTS } from '../../features/points';
import type { Profile } from '../../features/records';
import { useAccount } from '../../hooks/useAccount';
import { useChart } from '../../hooks/useChart';
import { useChartProfile } from '../../hooks/useChartProfile';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';
import { useSortedProfiles } from '../../hooks/useSortedProfiles';
import { BoundaryNotices } from './components/BoundaryNotices';
import { InfluencesCard } from './components/InfluencesCard';
import { KuaCard } from './components/KuaCard';
import { LuckyItemsCard } from './components/LuckyItemsCard';
import { PortraitCard } from './components/PortraitCard';

type Props = StaticScreenProps<{ profileId?: string } | undefined>;

export function ChartScreen({ route }: Props): ReactElement | null {
  const profile = useChartProfile(route.params?.profileId);
  return profile ? <ProfileChart profile={profile} /> : null;
}

function ProfileChart({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('chart');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const profiles = useSortedProfiles();
  const isMember = useAccount()?.isMember;
  const birth = createBirthInput(profile, usePreferences());
  const chart = useChart(profile);
  const profileId = profile.id;

  return (
    <Screen
      eyebrow={t('eyebrow', { date: formatDate(profile.birthDate), place: profile.placeName })}
      title={t('title', { name: profile.name })}
      actions={
        <IconButton
          icon={UsersRound}
          label={t('people.open')}
          onPress={() => navigation.navigate('People')}
        />
      }
    >
      {profiles.length > 1 && (
        <PersonPicker
          label={t('people.switch')}
          profiles={profiles}
          selectedId={profileId}
          onSelect={selectedId => navigation.navigate('Chart', { profileId: selectedId })}
        />
      )}
      <SolarTimeSummary birth={birth} />
      <PillarGrid pillars={chart.pillars} />
      <UnknownTimeNotice profile={profile} />
      <BoundaryNotices birth={birth} />
      <PortraitCard dayMaster={chart.dayMaster} />
      <DeferredContent>
        <ElementsCard chart={chart} />
        <BalanceCard chart={chart} />
        <Button
          variant="gold"
          icon={ScrollText}
          label={
            isMember ? t('report.member') : t('report.priced', { points: REPORT_PRICE_POINTS })
          }
          onPress={() => navigation.navigate('Reports', { profileId })}
        />
        <ListRow
          icon={Layers}
          title={t('detail.title')}
          subtitle={t('detail.subtitle')}
          onPress={() => navigation.navigate('ChartDetail', { profileId })}
        />
        <ListRow
          icon={HeartHandshake}
          title={t('compatibility.title')}
          subtitle={t('compatibility.subtitle')}
          onPress={() => navigation.navigate('Compatibility', { profileId })}
        />
        <LuckyItemsCard chart={chart} />
        <InfluencesCard
          chart={chart}
          onOpenTimeline={() => navigation.navigate('LuckTimeline', { profileId })}
        />
        <LuckCyclesCard
          chart={chart}
          onSelect={cycleIndex => navigation.navigate('LuckTimeline', { profileId, cycleIndex })}
        />
        <KuaCard kuaNumber={chart.kuaNumber} />
        <Disclaimer />
      </DeferredContent>
    </Screen>
  );
}
