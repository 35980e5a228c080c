import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/atoms/Stack';
import { Term } from '../../../components/molecules/Term';
import type { TermId } from '../../../features/glossary';
import type { ColorRole } from '../../../theme';

type Props = { termId: TermId; color?: ColorRole; children?: ReactNode };

/** A term on the left and its value on the right, or below it when they do not fit one line. */
export function DetailRow({ termId, color = 'onSurfaceVariant', children }: Props): ReactElement {
  return (
    <Row justify="space-between" gap="xs" canWrap style={styles.row}>
      <Term id={termId} variant="bodySmall" color={color} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
