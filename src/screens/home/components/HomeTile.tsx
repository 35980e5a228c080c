import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { IconBadge } from '../../../components/atoms/IconBadge';
import { Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { radius, shadows, spacing, useTheme } from '../../../theme';

type Props = {
  name: 'fortune' | 'chart' | 'almanac' | 'compass' | 'iching' | 'readings' | 'learn' | 'points';
  icon: LucideIcon;
  subtitle: string;
  onPress: () => void;
};

export function HomeTile({ name, icon, subtitle, onPress }: Props): ReactElement {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <Touchable
      testID={`tile-${name}`}
      onPress={onPress}
      style={[
        styles.tile,
        isCompact ? styles.compact : styles.regular,
        shadows.card,
        { backgroundColor: colors.surfaceBright },
      ]}
    >
      <IconBadge icon={icon} />
      <Stack gap="none" isFlexible={!isCompact}>
        <AppText variant="bodyStrong">{t(`${name}.title`)}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 84,
    gap: spacing.xs,
    borderRadius: radius.tile,
  },
  regular: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  compact: { justifyContent: 'flex-start', padding: spacing.md, paddingRight: spacing.xs },
});
