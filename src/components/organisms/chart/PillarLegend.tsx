import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PILLAR_POSITIONS, type ChartPillar } from '../../../features/chart';
import { useTerms } from '../../../hooks/useTerms';
import { spacing } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { Stack } from '../../atoms/Stack';
import { listPillarTermIds } from './pillarLabels';

type Props = { pillars: ChartPillar[] };

/** The names of each pillar's terms, for a grid whose columns are too narrow to show them. */
export function PillarLegend({ pillars }: Props): ReactElement {
  const { getTermName } = useTerms();
  return (
    // The cells of the grid already give screen readers these names.
    <Stack aria-hidden gap="xs" style={styles.legend}>
      {pillars.map((pillar, index) => (
        <Stack key={PILLAR_POSITIONS[index]} gap="none">
          <AppText variant="eyebrow" color="secondary">
            {getTermName(`concept.${PILLAR_POSITIONS[index]}_pillar`)}
          </AppText>
          <AppText variant="bodySmall">
            {listPillarTermIds(pillar).map(getTermName).join(' · ')}
          </AppText>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ legend: { padding: spacing.xs } });
