import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, isSelected, isDisabled }: Props): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.inverseSurface : colors.surfaceContainer;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon icon={icon} color={isSelected ? 'onInverseSurface' : 'onSurface'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    borderRadius: radius.pill,
  },
});
