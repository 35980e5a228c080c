import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Touchable } from '../../../components/atoms/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ShopProduct } from '../../../services/billing';
import { radius, spacing, useTheme } from '../../../theme';

type Props = { product: ShopProduct; isDisabled: boolean; isLoading: boolean; onPress: () => void };

export function ProductRow({ product, isDisabled, isLoading, onPress }: Props): ReactElement {
  const { t } = useTranslation('points');
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const name =
    product.kind === 'pack'
      ? t('amount', { points: formatNumber(product.pointCount) })
      : t(`membership.periods.${product.period}`);
  return (
    <Touchable
      testID={product.productId}
      aria-label={t('shop.buyLabel', { product: name, price: product.localizedPrice })}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.surfaceContainer }]}
    >
      <AppText variant="bodyStrong" style={styles.name}>
        {name}
      </AppText>
      {isLoading && <ActivityIndicator color={colors.onSurface} />}
      <View style={[styles.price, { backgroundColor: colors.secondaryContainer }]}>
        <AppText variant="label" color="onSecondaryContainer">
          {product.localizedPrice}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.tile,
  },
  name: { flexGrow: 1 },
  price: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
