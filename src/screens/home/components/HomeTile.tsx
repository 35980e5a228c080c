import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { IconBadge } from '../../../components/atoms/IconBadge';
import { Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { radius, shadows, spacing, useTheme } from '../../../theme';
import type { TileLayout } from './tileLayout';

type Props = {
  testID: string;
  icon: LucideIcon;
  title: string;
  subtitle: string;
  layout: TileLayout;
  onPress: () => void;
};

export function HomeTile({ testID, icon, title, subtitle, layout, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      style={[styles.tile, styles[layout], shadows.card, { backgroundColor: colors.surfaceBright }]}
    >
      <IconBadge icon={icon} />
      <Stack gap="none" isFlexible={layout !== 'vertical'}>
        <AppText variant="bodyStrong">{title}</AppText>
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
    padding: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radius.tile,
  },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  vertical: { justifyContent: 'flex-start', paddingBottom: spacing.md },
  fullWidth: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center' },
});
