import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Stack';
import { Term } from '../../../../components/molecules/Term';
import { ZodiacArtwork } from '../../../../components/molecules/ZodiacArtwork';
import { listAlmanacDays, type AlmanacDay } from '../../../../features/almanac';
import { addDays } from '../../../../features/calendar';
import type { Chart } from '../../../../features/chart';
import { BRANCH_COUNT, getBranchRelations } from '../../../../features/cycle';
import { getTermId, type TermId } from '../../../../features/glossary';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useTerms } from '../../../../hooks/useTerms';
import { useToday } from '../../../../hooks/useToday';
import { FigureLabel, TermLabel } from '../diagram/labels';
import { Tile, TileGrid } from '../diagram/TileGrid';

/** One full round of the branches. */
const DAY_COUNT = BRANCH_COUNT;
const SHOWN_RELATIONS = ['clash', 'combination', 'trine'] as const;
const RELATION_TONES = { clash: 'primary', combination: 'gold', trine: 'gold' } as const;

/** Returns DAY_COUNT days from today, each with a short label. */
function useUpcomingDays(): (AlmanacDay & { label: string })[] {
  const { t } = useTranslation('learn');
  const { formatDate } = useFormatters();
  const today = useToday();
  return listAlmanacDays(today, addDays(today, DAY_COUNT - 1)).map(day => ({
    ...day,
    label: day.date === today ? t('figure.today') : formatDate(day.date, 'dayMonth'),
  }));
}

export function DayOfficersFigure(): ReactElement {
  const days = useUpcomingDays();
  return (
    <Card padding="xxs">
      <TileGrid columnCount={3}>
        {days.map(({ date, officer, label }, index) => {
          const termId = getTermId('officer', officer);
          return (
            <Tile key={date} termId={termId} tone={index === 0 ? 'gold' : 'neutral'}>
              <FigureLabel color="secondary">{label}</FigureLabel>
              <TermLabel termId={termId} />
            </Tile>
          );
        })}
      </TileGrid>
    </Card>
  );
}

/** Each day's animal, marked where it clashes or combines with the user's year branch. */
export function DayRelationsFigure({ chart }: { chart: Chart }): ReactElement {
  const { getTermName } = useTerms();
  const days = useUpcomingDays();
  const [{ branch: yearBranch }] = chart.pillars;
  return (
    <Card padding="xxs" gap="xxs">
      <Row gap="xs" justify="center">
        <ZodiacArtwork branch={yearBranch} size={32} />
        <Term id={getTermId('branch', yearBranch)} variant="bodyStrong" />
      </Row>
      <TileGrid columnCount={3}>
        {days.map(({ date, dayPillar: { branch }, label }) => {
          const relations = getBranchRelations(yearBranch, branch);
          const relation = SHOWN_RELATIONS.find(kind => relations.includes(kind));
          const termId: TermId = relation ? `relation.${relation}` : getTermId('branch', branch);
          return (
            <Tile key={date} termId={termId} tone={relation && RELATION_TONES[relation]}>
              <FigureLabel color="secondary">{label}</FigureLabel>
              <ZodiacArtwork branch={branch} size={36} />
              <FigureLabel>{getTermName(termId)}</FigureLabel>
            </Tile>
          );
        })}
      </TileGrid>
    </Card>
  );
}
