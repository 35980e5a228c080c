import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '../../../components/atoms/Stack';
import { Term } from '../../../components/molecules/Term';
import type { TermId } from '../../../features/glossary';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing, type ColorRole } from '../../../theme';

type Props = { termId: TermId; color?: ColorRole; valueTermId?: TermId; children?: ReactNode };

/** A term on the left, and valueTermId or children on the right. Large text takes two lines. */
export function DetailRow({
  termId,
  color = 'onSurfaceVariant',
  valueTermId,
  children,
}: Props): ReactElement {
  const isStacked = useHasLargeText();
  const Container = isStacked ? Stack : Row;
  return (
    <Container gap={isStacked ? 'none' : 'xs'} style={styles.row}>
      <Stack align="flex-start" isFlexible={!isStacked}>
        <Term id={termId} variant="bodySmall" color={color} />
      </Stack>
      <Stack align="flex-end" style={!isStacked && styles.value}>
        {valueTermId ? <Term id={valueTermId} align="right" /> : children}
      </Stack>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xxs },
  value: { maxWidth: '55%' },
});
