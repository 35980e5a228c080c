import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { Card } from '../../../../components/atoms/Card';
import { ZodiacArtwork } from '../../../../components/molecules/ZodiacArtwork';
import type { Chart } from '../../../../features/chart';
import { BRANCH_COUNT } from '../../../../features/cycle';
import { getTermId } from '../../../../features/glossary';
import { useTerms } from '../../../../hooks/useTerms';
import { useTheme } from '../../../../theme';
import { BranchRing } from '../diagram/BranchRing';
import { Diagram, DiagramNode } from '../diagram/Diagram';
import { getBranchDegrees, getRingPoint } from '../diagram/geometry';
import { FigureLabel } from '../diagram/labels';

type Props = { chart: Chart };

const ANIMAL_RING_RADIUS = 111;
const ANIMAL_SIZE = 30;
const BRANCH_RING_RADIUS = 73;

export function BranchesFigure({ chart }: Props): ReactElement {
  const { colors } = useTheme();
  const { getTermName } = useTerms();
  const [{ branch: yearBranch }] = chart.pillars;
  const termId = getTermId('branch', yearBranch);

  return (
    <Card padding="sm">
      <Diagram
        shapes={<Circle r={BRANCH_RING_RADIUS} fill="none" stroke={colors.outlineVariant} />}
      >
        <DiagramNode size={96} fill="secondaryContainer" termId={termId}>
          <ZodiacArtwork branch={yearBranch} size={48} />
          <FigureLabel color="onSecondaryContainer">{getTermName(termId)}</FigureLabel>
        </DiagramNode>
        <BranchRing distance={BRANCH_RING_RADIUS} highlightedBranch={yearBranch} />
        {Array.from({ length: BRANCH_COUNT }, (_, branch) => (
          <DiagramNode
            key={branch}
            center={getRingPoint(ANIMAL_RING_RADIUS, getBranchDegrees(branch))}
            size={ANIMAL_SIZE}
          >
            <View role="img" aria-label={getTermName(getTermId('branch', branch))}>
              <ZodiacArtwork branch={branch} size={ANIMAL_SIZE} />
            </View>
          </DiagramNode>
        ))}
      </Diagram>
    </Card>
  );
}
