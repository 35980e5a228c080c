import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { isInRange, listExclusions, type AlmanacDay } from '../../../../features/almanac';
import { useFormatters } from '../../../../hooks/useFormatters';
import { createQuery, type SearchDraft } from '../../searchDraft';
import { DateStepper } from '../DateStepper';
import { MonthGrid } from '../month/MonthGrid';

type Props = { draft: SearchDraft; selectedDate: string; onSelect: (date: string) => void };

/** The searched range month by month, with the matching dates highlighted. */
export function ResultsCalendar({ draft, selectedDate, onSelect }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { formatDate } = useFormatters();
  const { eventType, range } = draft;
  const query = createQuery(draft);
  const branches = query.participantBranchIndexes;

  function isSuitable(day: AlmanacDay): boolean {
    return isInRange(day.date, range) && listExclusions(day, query).length === 0;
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
        clash={branches.length > 0 ? { branches, label: t('clash.title') } : null}
        onSelect={onSelect}
      />
    </>
  );
}
