import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/atoms/Card';
import { analyzeTransit, type Chart } from '../../../features/chart';
import { getBranchElement, getStemElement } from '../../../features/cycle';
import { getTermId } from '../../../features/glossary';
import type { TransitPeriod } from '../transitPeriods';
import { DetailRow } from './DetailRow';
import { RelationDiagram } from './RelationDiagram';
import { StarList } from './StarList';
import { TransitSummary } from './TransitSummary';

type Props = { chart: Chart; period: TransitPeriod };

export function TransitCard({ chart, period }: Props): ReactElement {
  const transit = analyzeTransit(chart, period.pillar);
  const { stem, branch, tenGod } = transit.pillar;
  return (
    <Card>
      <TransitSummary period={period} transit={transit} />
      <RelationDiagram
        natalPillars={chart.pillars}
        transitPeriod={period}
        relations={transit.relations}
      />
      <View>
        {period.termIndex !== undefined && (
          <DetailRow
            termId="concept.solar_term"
            valueTermId={getTermId('solarTerm', period.termIndex)}
          />
        )}
        <DetailRow
          termId={getTermId('stem', stem)}
          color={getStemElement(stem)}
          valueTermId={`tenGod.${tenGod}`}
        />
        <DetailRow
          termId={getTermId('branch', branch)}
          color={getBranchElement(branch)}
          valueTermId={`tenGod.${transit.branchTenGod}`}
        />
        <StarList stars={transit.stars} />
      </View>
    </Card>
  );
}
