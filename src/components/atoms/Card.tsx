import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadows, spacing, useTheme, type SpacingKey } from '../../theme';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  gap?: SpacingKey;
  padding?: SpacingKey;
  /** Makes the whole card one button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  gap = 'sm',
  padding = 'md',
  onPress,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    shadows.card,
    {
      backgroundColor: colors.surfaceBright,
      borderRadius: radius.row,
      gap: spacing[gap],
      padding: spacing[padding],
    },
    style,
  ];
  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}
