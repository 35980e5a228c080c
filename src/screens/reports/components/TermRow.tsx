import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/atoms/Stack';
import { Term } from '../../../components/molecules/Term';
import type { TermId } from '../../../features/glossary';
import { spacing } from '../../../theme';

type Props = { termIds: TermId[] };

export function TermRow({ termIds }: Props): ReactElement {
  return (
    <Row gap="md" canWrap style={styles.row}>
      {termIds.map(termId => (
        <Term key={termId} id={termId} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: spacing.none } });
