import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/molecules/EmptyState';
import { SearchField } from '../../components/molecules/SearchField';
import { ListScreen } from '../../components/organisms/ListScreen';
import { getHexagram, HEXAGRAM_NUMBERS, searchHexagrams } from '../../features/iching';
import { useHexagramTexts } from '../../hooks/useHexagramTexts';
import { useTerms } from '../../hooks/useTerms';
import { HexagramRow } from './components/HexagramRow';

export function HexagramsScreen(): ReactElement {
  const { t } = useTranslation('iching');
  const { getName } = useHexagramTexts();
  const { getTermName } = useTerms();
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () =>
      HEXAGRAM_NUMBERS.map(getHexagram).map(({ number, upperTrigram, lowerTrigram }) => ({
        number,
        name: getName(number),
        upperTrigramName: getTermName(`trigram.${upperTrigram}`),
        lowerTrigramName: getTermName(`trigram.${lowerTrigram}`),
      })),
    [getName, getTermName],
  );
  return (
    <ListScreen
      eyebrow={t('title')}
      title={t('browse.title')}
      data={searchHexagrams(entries, query)}
      keyExtractor={entry => String(entry.number)}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => (
        <HexagramRow
          hexagramNumber={item.number}
          subtitle={t('hexagram.trigrams', {
            upper: item.upperTrigramName,
            lower: item.lowerTrigramName,
          })}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          message={t('browse.empty')}
          action={{ label: t('browse.showAll'), onPress: () => setQuery('') }}
        />
      }
    >
      <SearchField
        label={t('browse.search')}
        placeholder={t('browse.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
    </ListScreen>
  );
}
