import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radius, SCREEN_GUTTER, sizes, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isUserText?: boolean;
};

const MAX_USER_TEXT_WIDTH = 180;

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  accessibilityLabel = label,
  isDisabled,
  isUserText,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { width, fontScale } = useWindowDimensions();
  const maxUserTextWidth = Math.min(MAX_USER_TEXT_WIDTH * fontScale, width - 2 * SCREEN_GUTTER);
  const foreground = isSelected ? 'onInverseSurface' : 'onSurface';
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isCompact && role === 'tab' && styles.compactTab,
        isUserText && { maxWidth: maxUserTextWidth },
        { backgroundColor: isSelected ? colors.inverseSurface : colors.surfaceContainer },
      ]}
    >
      {icon && <Icon icon={icon} color={foreground} size="smallIcon" />}
      <AppText
        variant="label"
        color={foreground}
        isUserText={isUserText}
        numberOfLines={isUserText ? 1 : undefined}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    borderRadius: radius.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  compactTab: { paddingHorizontal: spacing.xs },
});
