import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { getTextStyle, MAX_FONT_SCALE, radius, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../atoms/AppText';
import { FieldError } from '../atoms/FieldError';
import { Row, Stack } from '../atoms/Stack';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  value: string;
  maxLength: number;
  error?: string | null;
  /** Marks the field without a message, for a group of fields that share one error. */
  isInvalid?: boolean;
  hint?: string;
  /** Shows the length and maxLength beside the label. */
  showsCounter?: boolean;
  /** A control at the end of the field, such as an IconButton. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  hint,
  showsCounter = false,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme, script } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const ringColor = isFocused ? colors.onSurface : colors.outlineVariant;
  const { fontSize } = getTextStyle('body', script);
  return (
    <Stack gap="xxs">
      <Row justify="space-between">
        <AppText variant="label">{label}</AppText>
        {showsCounter && (
          <AppText variant="caption" color="onSurfaceVariant" style={styles.counter}>
            {t('field.counter', {
              length: inputProps.value.length,
              maxLength: inputProps.maxLength,
            })}
          </AppText>
        )}
      </Row>
      <Row
        gap="none"
        style={[
          styles.ring,
          {
            backgroundColor: colors.surfaceBright,
            borderColor: isInvalid ? colors.error : ringColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.outline}
          cursorColor={colors.primary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontSize, color: colors.onSurface },
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0 },
  ring: { minHeight: sizes.input, borderRadius: radius.row, borderWidth: sizes.focusRing },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  multiline: { minHeight: 2 * sizes.touchTarget, paddingTop: spacing.sm, textAlignVertical: 'top' },
});
