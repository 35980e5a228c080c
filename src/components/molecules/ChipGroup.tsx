import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SCREEN_GUTTER } from '../../theme';
import { Chip } from '../atoms/Chip';
import { Row } from '../atoms/Stack';

type Props<Value> = {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string; isUserText?: boolean }[];
  value: Value | null;
  onChange: (value: Value) => void;
  role?: 'radio' | 'tab';
  /** 'scroll' is one line that extends across the screen gutter. Tabs with large text always wrap. */
  layout?: 'wrap' | 'scroll';
};

/** A single-choice control. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  layout = 'wrap',
}: Props<Value>): ReactElement {
  const hasLargeText = useHasLargeText();
  const canWrap = layout === 'wrap' || (role === 'tab' && hasLargeText);
  const chips = (
    <Row
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      gap="xs"
      canWrap={canWrap}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role={role}
          label={option.label}
          isUserText={option.isUserText}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (canWrap) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  scrollContent: { paddingHorizontal: SCREEN_GUTTER },
});
