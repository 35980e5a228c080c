import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Stack';
import { spacing } from '../../../../theme';
import { DayMarker, type MarkerKind } from './DayMarker';

type Props = { kind: MarkerKind; label: string };

export function LegendItem({ kind, label }: Props): ReactElement {
  return (
    <Row accessible gap="xxs" style={styles.item}>
      <DayMarker kind={kind} color={kind === 'suitable' ? 'secondary' : 'primary'} />
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ item: { maxWidth: '100%', paddingRight: spacing.sm } });
