import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, type FlatListProps } from 'react-native';
import { AutocompleteInput } from 'react-native-autocomplete-input';
import { AppText } from '../../../components/atoms/AppText';
import { Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { SearchField } from '../../../components/molecules/SearchField';
import { radius, spacing, useTheme } from '../../../theme';

type Props<Item> = {
  label: string;
  placeholder?: string;
  noMatchMessage: string;
  searchItems: (query: string) => Item[];
  describeItem: (item: Item) => Omit<Suggestion, 'onPress'>;
  onSelect: (item: Item) => void;
  /** Called when the list appears or resizes, so that the form can scroll it above the keyboard. */
  onShowResults: () => void;
};

type Suggestion = { title: string; subtitle?: string; onPress: () => void };

/** Replaces the library's FlatList, which cannot be nested in the form's ScrollView. */
function SuggestionList({ data, onLayout }: FlatListProps<Suggestion>): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack gap="xxs" onLayout={onLayout} style={styles.list}>
      {Array.from(data ?? [], ({ title, subtitle, onPress }, index) => (
        <Touchable
          key={index}
          testID="suggestion"
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={onPress}
          style={[styles.suggestion, { backgroundColor: colors.surface }]}
        >
          <AppText variant="bodyStrong" isUserText>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          ) : null}
        </Touchable>
      ))}
    </Stack>
  );
}

export function SuggestionSearch<Item>({
  label,
  placeholder,
  noMatchMessage,
  searchItems,
  describeItem,
  onSelect,
  onShowResults,
}: Props<Item>): ReactElement {
  const [query, setQuery] = useState('');
  const items = useMemo(() => searchItems(query), [searchItems, query]);
  const suggestions = items.map(item => ({
    ...describeItem(item),
    onPress: () => {
      Keyboard.dismiss();
      onSelect(item);
    },
  }));

  return (
    <>
      <AutocompleteInput
        data={suggestions}
        containerStyle={styles.container}
        inputContainerStyle={styles.inputContainer}
        flatListProps={{ onLayout: onShowResults }}
        renderResultList={SuggestionList}
        renderTextInput={() => (
          <SearchField
            label={label}
            placeholder={placeholder}
            value={query}
            onChangeText={setQuery}
          />
        )}
      />
      {items.length === 0 && query.trim() !== '' && (
        <AppText aria-live="polite" variant="bodySmall" color="onSurfaceVariant">
          {noMatchMessage}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 0, flexBasis: 'auto' },
  inputContainer: { borderWidth: 0 },
  list: { marginTop: spacing.xs },
  suggestion: {
    borderRadius: radius.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
