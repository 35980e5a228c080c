import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Term } from '../../../components/molecules/Term';
import type { TermId } from '../../../features/glossary';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { spacing } from '../../../theme';

type Props = { label: string; termId: TermId };

export function LabelledTerm({ label, termId }: Props): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
      <Term id={termId} variant={isCompact ? 'label' : 'bodyStrong'} />
    </View>
  );
}

// The margins offset the empty parts of the term's touch target.
const styles = StyleSheet.create({
  container: { maxWidth: '100%', marginBottom: -spacing.xs },
  label: { marginBottom: -spacing.xs },
});
