import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import Columns4 from 'lucide-react-native/icons/columns-4';
import Compass from 'lucide-react-native/icons/compass';
import Gift from 'lucide-react-native/icons/gift';
import Hand from 'lucide-react-native/icons/hand';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from '../../../components/atoms/Stack';
import { getTermId } from '../../../features/glossary';
import { LESSON_COUNT } from '../../../features/learn';
import { useRecords } from '../../../hooks/useRecords';
import { useTerms } from '../../../hooks/useTerms';
import { estimateMinLabelWidth } from '../../../theme';
import { HomeTile } from './HomeTile';
import { selectTileLayout } from './tileLayout';

type Props = { dayMaster: number };

export function HomeTiles({ dayMaster }: Props): ReactElement {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  const { getTermName } = useTerms();
  const completedCount = useRecords('lessonProgress').length;
  const { width, fontScale } = useWindowDimensions();

  const dayMasterName = getTermName(getTermId('stem', dayMaster));
  const lessonProgress = t('learn.subtitle', { completedCount, lessonCount: LESSON_COUNT });
  const tiles = [
    { name: 'fortune', icon: Sparkles, routeName: 'FortuneTab', subtitle: t('fortune.subtitle') },
    { name: 'chart', icon: Columns4, routeName: 'ChartTab', subtitle: dayMasterName },
    {
      name: 'almanac',
      icon: CalendarDays,
      routeName: 'AlmanacTab',
      subtitle: t('almanac.subtitle'),
    },
    { name: 'compass', icon: Compass, routeName: 'Compass', subtitle: t('compass.subtitle') },
    { name: 'iching', icon: Coins, routeName: 'IChing', subtitle: t('iching.subtitle') },
    { name: 'readings', icon: Hand, routeName: 'Readings', subtitle: t('readings.subtitle') },
    { name: 'learn', icon: BookOpen, routeName: 'Learn', subtitle: lessonProgress },
    { name: 'points', icon: Gift, routeName: 'Points', subtitle: t('points.subtitle') },
  ] as const;
  const titles = tiles.map(tile => t(`${tile.name}.title`));
  const layout = selectTileLayout(width, estimateMinLabelWidth(titles, fontScale, 'bodyStrong'));
  return (
    <Row canWrap align="stretch" style={styles.grid}>
      {tiles.map(({ name, icon, routeName, subtitle }, index) => (
        <HomeTile
          key={name}
          testID={`tile-${name}`}
          icon={icon}
          title={titles[index]}
          subtitle={subtitle}
          layout={layout}
          onPress={() => navigate(routeName)}
        />
      ))}
    </Row>
  );
}

// On a tall screen, the rows share the remaining height.
const styles = StyleSheet.create({ grid: { flexGrow: 1, alignContent: 'stretch' } });
