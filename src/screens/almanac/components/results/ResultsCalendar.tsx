import type { ReactElement } from 'react';

import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { isInRange, listExclusions, type AlmanacDay } from '../../../../features/almanac';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useSearchText } from '../../hooks/useSearchText';
import { createQuery, type SearchDraft } from '../../searchDraft';
import { DateStepper } from '../DateStepper';
import { MonthGrid } from '../month/MonthGrid';

type Props = { draft: SearchDraft; selectedDate: string; onSelect: (date: string) => void };

/** The searched range month by month, with the matching dates highlighted. */
export function ResultsCalendar({ draft, selectedDate, onSelect }: Props): ReactElement {
  const { formatDate } = useFormatters();
  const { describeExclusion } = useSearchText(draft);
  const { eventType, range } = draft;
  const query = createQuery(draft);

  function isSuitable(day: AlmanacDay): boolean {
    return isInRange(day.date, range) && listExclusions(day, query).length === 0;
  }

  function getClashLabel(day: AlmanacDay): string | undefined {
    return listExclusions(day, query).includes('clash')
      ? describeExclusion(day, 'clash')
      : undefined;
  }

  return (
    <>
      <SectionTitle
        title={formatDate(selectedDate, 'monthYear')}
        trailing={
          <DateStepper unit="month" date={selectedDate} range={range} onChange={onSelect} />
        }
      />
      <MonthGrid
        selectedDate={selectedDate}
        range={range}
        highlight={{ eventType, isSuitable }}
        getClashLabel={getClashLabel}
        onSelect={onSelect}
      />
    </>
  );
}
