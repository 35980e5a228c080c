import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing, useTheme, type ColorRole } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'outlined' | 'gold' | 'text' | 'danger';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: 'medium' | 'large';
  icon?: LucideIcon;
  /** Artwork that replaces icon. */
  leading?: ReactNode;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

const VARIANT_COLORS: Record<Variant, { background?: ColorRole; foreground: ColorRole }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceContainerHighest', foreground: 'onSurface' },
  outlined: { background: 'surfaceBright', foreground: 'onSurface' },
  gold: { background: 'secondaryFixed', foreground: 'onSecondaryFixed' },
  text: { foreground: 'primary' },
  danger: { background: 'error', foreground: 'onError' },
};

const HEIGHTS = { medium: sizes.touchTarget, large: sizes.largeButton };

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  leading,
  isDisabled = false,
  isLoading = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size], backgroundColor: background && colors[background] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && (icon ? <Icon icon={icon} color={foreground} /> : leading)}
      <AppText
        variant={size === 'large' ? 'bodyStrong' : 'label'}
        color={foreground}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
