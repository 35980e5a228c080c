import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { usePoints } from '../../hooks/usePoints';
import { radius, spacing, useTheme } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';

/** Shows the confirmed balance and any pending points, and opens Points & Shop. */
export function PointBalanceChip(): ReactElement {
  const { t } = useTranslation('points');
  const { colors } = useTheme();
  const { formatDelta, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { pointBalance, pendingPoints } = usePoints();
  const balance = formatNumber(pointBalance);
  const hasPendingPoints = pendingPoints > 0;
  return (
    <Touchable
      aria-label={
        hasPendingPoints
          ? t('balance.labelWithPending', { balance, pending: formatNumber(pendingPoints) })
          : t('balance.label', { balance })
      }
      onPress={() => navigation.navigate('Points')}
      style={[styles.chip, { backgroundColor: colors.secondaryContainer }]}
    >
      <Icon icon={Coins} color="onSecondaryContainer" size="smallIcon" />
      <AppText variant="label" color="onSecondaryContainer">
        {balance}
      </AppText>
      {hasPendingPoints && (
        <AppText variant="caption" color="onSecondaryContainer">
          {formatDelta(pendingPoints)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
