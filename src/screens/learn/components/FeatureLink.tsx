import { CommonActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brush from 'lucide-react-native/icons/brush';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Coins from 'lucide-react-native/icons/coins';
import Columns4 from 'lucide-react-native/icons/columns-4';
import Compass from 'lucide-react-native/icons/compass';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Layers from 'lucide-react-native/icons/layers';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/molecules/ListRow';
import type { LessonFeature } from '../../../features/learn';
import { SELF_PROFILE_ID } from '../../../features/records';

type Props = { feature: LessonFeature };

type Destination = {
  icon: LucideIcon;
  routeName: keyof ReactNavigation.RootParamList;
  params?: { profileId: string };
};

const SELF_PARAMS = { profileId: SELF_PROFILE_ID };

/** Stack routes rather than tabs, so that Back returns to the lesson. */
const DESTINATIONS: Record<LessonFeature, Destination> = {
  chart: { icon: Columns4, routeName: 'Chart' },
  chartDetail: { icon: Layers, routeName: 'ChartDetail', params: SELF_PARAMS },
  compatibility: { icon: HeartHandshake, routeName: 'Compatibility' },
  luckTimeline: { icon: Route, routeName: 'LuckTimeline', params: SELF_PARAMS },
  almanac: { icon: CalendarDays, routeName: 'Almanac' },
  dateSearch: { icon: CalendarSearch, routeName: 'DateSearch' },
  compass: { icon: Compass, routeName: 'Compass' },
  flyingStars: { icon: Grid3x3, routeName: 'FlyingStars' },
  hexagrams: { icon: BookOpen, routeName: 'Hexagrams' },
  casting: { icon: Coins, routeName: 'IChing' },
  nameAnalysis: { icon: Brush, routeName: 'NameAnalysis' },
};

export function FeatureLink({ feature }: Props): ReactElement {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const { icon, routeName, params } = DESTINATIONS[feature];
  return (
    <ListRow
      icon={icon}
      title={t(`features.${feature}`)}
      subtitle={t('lesson.practice')}
      onPress={() => navigation.dispatch(CommonActions.navigate(routeName, params))}
    />
  );
}
