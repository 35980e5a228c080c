import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns4 from 'lucide-react-native/icons/columns-4';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { Seal } from '../../../components/atoms/Seal';
import { Row, Stack } from '../../../components/atoms/Stack';
import { useSafeAreaHeight } from '../../../hooks/useSafeAreaHeight';
import { spacing } from '../../../theme';
import { CycleWheel } from './CycleWheel';

const MIN_TALL_HEIGHT = 820;
const WHEEL_SIZE_LIMITS = { min: 160, max: 280 };
/** The height of everything on Welcome but the wheel, at the default font size. */
const RESERVED_HEIGHTS = { short: 470, tall: 600 };

const HIGHLIGHTS = [
  { key: 'chart', icon: Columns4 },
  { key: 'almanac', icon: CalendarDays },
  { key: 'tools', icon: Compass },
] as const;

/** Shrinks on a short screen, so that the disclaimer below it stays in view. */
export function WelcomeHero(): ReactElement {
  const { t } = useTranslation('account');
  const safeAreaHeight = useSafeAreaHeight();
  const { fontScale } = useWindowDimensions();
  const isTall = safeAreaHeight >= MIN_TALL_HEIGHT * fontScale;
  const freeHeight = safeAreaHeight - RESERVED_HEIGHTS[isTall ? 'tall' : 'short'] * fontScale;
  return (
    <Stack align="center" justify="center" gap={isTall ? 'md' : 'xs'} style={styles.hero}>
      {freeHeight < WHEEL_SIZE_LIMITS.min ? (
        <Seal size={64} />
      ) : (
        <CycleWheel size={Math.min(freeHeight, WHEEL_SIZE_LIMITS.max)} />
      )}
      <Stack align="center" gap="none">
        <AppText role="heading" variant={isTall ? 'display' : 'title'}>
          {t('welcome.appName')}
        </AppText>
        <AppText variant={isTall ? 'body' : 'bodySmall'} color="onSurfaceVariant" align="center">
          {t('welcome.tagline')}
        </AppText>
      </Stack>
      {isTall && (
        <Stack gap="xs" style={styles.highlights}>
          {HIGHLIGHTS.map(({ key, icon }) => (
            <Row key={key}>
              <Icon icon={icon} color="secondary" />
              <AppText variant="label">{t(`welcome.${key}`)}</AppText>
            </Row>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: spacing.xs },
  highlights: { maxWidth: '100%' },
});
