import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/atoms/Card';
import { PILLAR_POSITIONS, type Chart } from '../../../../features/chart';
import { BRANCH_COUNT, getBranchRelations, type BranchRelation } from '../../../../features/cycle';
import { getTermId } from '../../../../features/glossary';
import { useTerms } from '../../../../hooks/useTerms';
import { BRANCH_NODE_SIZE, BranchRing } from '../diagram/BranchRing';
import { Connector, type LineStyle } from '../diagram/connectors';
import { Diagram } from '../diagram/Diagram';
import { getBranchDegrees, getRingPoint, type Point } from '../diagram/geometry';
import { LegendRow } from '../diagram/LegendRow';

type Props = { chart: Chart };

const RING_RADIUS = 106;

const RELATION_LINES: { relation: BranchRelation; lineStyle: LineStyle }[] = [
  { relation: 'clash', lineStyle: { color: 'primary', dashArray: '6 6' } },
  { relation: 'combination', lineStyle: { color: 'wood' } },
  { relation: 'trine', lineStyle: { color: 'water', dashArray: '1 4' } },
];

function getNodeCenter(branch: number): Point {
  return getRingPoint(RING_RADIUS, getBranchDegrees(branch));
}

export function RelationsFigure({ chart }: Props): ReactElement {
  const { t } = useTranslation();
  const { getTermName } = useTerms();
  const dayBranch = chart.pillars[PILLAR_POSITIONS.indexOf('day')].branch;

  function listRelatedBranches(relation: BranchRelation): number[] {
    return Array.from({ length: BRANCH_COUNT }, (_, branch) => branch).filter(branch =>
      getBranchRelations(dayBranch, branch).includes(relation),
    );
  }

  const connectors = RELATION_LINES.flatMap(({ relation, lineStyle }) =>
    listRelatedBranches(relation).map(branch => (
      <Connector
        key={branch}
        from={getNodeCenter(dayBranch)}
        to={getNodeCenter(branch)}
        inset={BRANCH_NODE_SIZE / 2}
        {...lineStyle}
      />
    )),
  );

  return (
    <Card padding="sm" gap="xs">
      <Diagram shapes={connectors}>
        <BranchRing distance={RING_RADIUS} highlightedBranch={dayBranch} />
      </Diagram>
      {RELATION_LINES.map(({ relation, lineStyle }) => (
        <LegendRow
          key={relation}
          lineStyle={lineStyle}
          label={getTermName(`relation.${relation}`)}
          value={[dayBranch, ...listRelatedBranches(relation)]
            .map(branch => getTermName(getTermId('branch', branch)))
            .join(t('listSeparator'))}
        />
      ))}
    </Card>
  );
}
