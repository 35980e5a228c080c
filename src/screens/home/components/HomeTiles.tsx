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
import { Row } from '../../../components/atoms/Stack';
import { getTermId } from '../../../features/glossary';
import { LESSON_COUNT } from '../../../features/learn';
import { useRecords } from '../../../hooks/useRecords';
import { useTerms } from '../../../hooks/useTerms';
import { HomeTile } from './HomeTile';

type Props = { dayMaster: number };

export function HomeTiles({ dayMaster }: Props): ReactElement {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  const { getTermName } = useTerms();
  const completedCount = useRecords('lessonProgress').length;
  return (
    <Row canWrap align="stretch">
      <HomeTile
        name="fortune"
        icon={Sparkles}
        subtitle={t('fortune.subtitle')}
        onPress={() => navigate('FortuneTab')}
      />
      <HomeTile
        name="chart"
        icon={Columns4}
        subtitle={getTermName(getTermId('stem', dayMaster))}
        onPress={() => navigate('ChartTab')}
      />
      <HomeTile
        name="almanac"
        icon={CalendarDays}
        subtitle={t('almanac.subtitle')}
        onPress={() => navigate('AlmanacTab')}
      />
      <HomeTile
        name="compass"
        icon={Compass}
        subtitle={t('compass.subtitle')}
        onPress={() => navigate('Compass')}
      />
      <HomeTile
        name="iching"
        icon={Coins}
        subtitle={t('iching.subtitle')}
        onPress={() => navigate('IChing')}
      />
      <HomeTile
        name="readings"
        icon={Hand}
        subtitle={t('readings.subtitle')}
        onPress={() => navigate('Readings')}
      />
      <HomeTile
        name="learn"
        icon={BookOpen}
        subtitle={t('learn.subtitle', { completedCount, lessonCount: LESSON_COUNT })}
        onPress={() => navigate('Learn')}
      />
      <HomeTile
        name="points"
        icon={Gift}
        subtitle={t('points.subtitle')}
        onPress={() => navigate('Points')}
      />
    </Row>
  );
}
