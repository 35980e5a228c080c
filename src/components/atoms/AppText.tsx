import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  getTextStyle,
  MAX_FONT_SCALE,
  useTheme,
  type ColorRole,
  type TextVariant,
} from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
  /** Selects the system font, because text that a user typed can be in any script. */
  isUserText?: boolean;
};

/** Text that is already large scales less, so that a word still fits the screen width. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  compactTitle: 1.5,
  heading: 1.7,
};

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  isUserText = false,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors, script } = useTheme();
  const textStyle = getTextStyle(
    variant,
    isUserText ? { ...script, usesSystemFont: true } : script,
  );
  // iOS scales only the font size. A fixed lineHeight that exceeds the frame by a rounding error
  // would shrink the text to 4 points.
  const lineHeight = textProps.adjustsFontSizeToFit ? undefined : textStyle.lineHeight;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        styles.text,
        textStyle,
        { lineHeight, color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });
