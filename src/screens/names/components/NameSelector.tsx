import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '../../../components/atoms/Chip';
import type { Reading } from '../../../features/records';
import { SCREEN_GUTTER, spacing } from '../../../theme';

type Props = {
  readings: Reading[];
  selectedIds: string[];
  /** Disables the names that are not selected. */
  isFull: boolean;
  onChange: (selectedIds: string[]) => void;
};

export function NameSelector({ readings, selectedIds, isFull, onChange }: Props): ReactElement {
  function renderChip({ id, input }: Reading): ReactElement {
    const isSelected = selectedIds.includes(id);
    return (
      <Chip
        role="checkbox"
        label={input}
        icon={isSelected ? Check : undefined}
        isSelected={isSelected}
        isDisabled={isFull && !isSelected}
        isUserText
        onPress={() =>
          onChange(
            isSelected ? selectedIds.filter(selectedId => selectedId !== id) : [...selectedIds, id],
          )
        }
      />
    );
  }

  return (
    <FlatList
      horizontal
      data={readings}
      renderItem={({ item }) => renderChip(item)}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  content: { gap: spacing.xs, paddingHorizontal: SCREEN_GUTTER },
});
