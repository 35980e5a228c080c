import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/atoms/Touchable';
import { radius, spacing, useTheme } from '../../../theme';

type Props = { isDisabled: boolean; onPress: () => void };

const DIAMETER = 72;

export function ShutterButton({ isDisabled, onPress }: Props): ReactElement {
  const { t } = useTranslation('photo');
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('capture.shutter')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.ring, { borderColor: colors.secondary }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.onSurface }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: spacing.xxs,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
  disc: { flex: 1, borderRadius: radius.pill },
});
