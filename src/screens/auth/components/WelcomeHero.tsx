import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns4 from 'lucide-react-native/icons/columns-4';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { Seal } from '../../../components/atoms/Seal';
import { Row, Stack } from '../../../components/atoms/Stack';
import { HeroCard } from '../../../components/molecules/HeroCard';

/** Below this window height the full hero would push the disclaimer out of view. */
const MIN_FULL_HERO_WINDOW_HEIGHT = 780;

const HIGHLIGHTS = [
  { key: 'chart', icon: Columns4 },
  { key: 'almanac', icon: CalendarDays },
  { key: 'tools', icon: Compass },
] as const;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation('account');
  const isFull = useWindowDimensions().height >= MIN_FULL_HERO_WINDOW_HEIGHT;
  const BrandLayout = isFull ? Stack : Row;
  return (
    <HeroCard watermark="甲">
      <BrandLayout gap="md">
        <Seal size={isFull ? 72 : 56} />
        <Stack gap="none" isFlexible={!isFull}>
          <AppText role="heading" variant={isFull ? 'display' : 'title'}>
            {t('welcome.appName')}
          </AppText>
          <AppText variant={isFull ? 'body' : 'bodySmall'} color="onSurfaceVariant">
            {t('welcome.tagline')}
          </AppText>
        </Stack>
      </BrandLayout>
      {isFull &&
        HIGHLIGHTS.map(({ key, icon }) => (
          <Row key={key}>
            <Icon icon={icon} color="secondary" />
            <AppText variant="label">{t(`welcome.${key}`)}</AppText>
          </Row>
        ))}
    </HeroCard>
  );
}
