import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/atoms/Card';
import { Term } from '../../../components/molecules/Term';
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
          <DetailRow termId="concept.solar_term">
            <Term id={getTermId('solarTerm', period.termIndex)} />
          </DetailRow>
        )}
        <DetailRow termId={getTermId('stem', stem)} color={getStemElement(stem)}>
          <Term id={`tenGod.${tenGod}`} />
        </DetailRow>
        <DetailRow termId={getTermId('branch', branch)} color={getBranchElement(branch)}>
          <Term id={`tenGod.${transit.branchTenGod}`} />
        </DetailRow>
        <StarList stars={transit.stars} />
      </View>
    </Card>
  );
}
