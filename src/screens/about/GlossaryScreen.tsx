import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../../components/atoms/Glyph';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ListRow } from '../../components/molecules/ListRow';
import { SearchField } from '../../components/molecules/SearchField';
import { ListScreen } from '../../components/organisms/ListScreen';
import { createTermSearch, getTermGroup, type TermId } from '../../features/glossary';
import { useTerms } from '../../hooks/useTerms';

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslation(['common', 'terms']);
  const { getTermName, getTermDefinition, getDistinctGlyph, openTerm } = useTerms();
  const [query, setQuery] = useState('');
  const searchTerms = useMemo(
    () => createTermSearch(getTermName, getTermDefinition),
    [getTermName, getTermDefinition],
  );

  function renderTerm({ item: termId }: { item: TermId }): ReactElement {
    const glyph = getDistinctGlyph(termId);
    return (
      <ListRow
        title={getTermName(termId)}
        subtitle={t(`terms:groups.${getTermGroup(termId)}`)}
        trailing={glyph !== null && <Glyph color="secondary">{glyph}</Glyph>}
        onPress={() => openTerm(termId)}
      />
    );
  }

  return (
    <ListScreen
      eyebrow={t('glossary.eyebrow')}
      title={t('glossary.title')}
      data={searchTerms(query)}
      keyExtractor={termId => termId}
      renderItem={renderTerm}
      ListEmptyComponent={<EmptyState icon={SearchX} message={t('glossary.empty')} />}
    >
      <SearchField label={t('glossary.search')} value={query} onChangeText={setQuery} />
    </ListScreen>
  );
}
