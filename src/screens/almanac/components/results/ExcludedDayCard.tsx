import type { ReactElement } from 'react';

import { Card } from '../../../../components/atoms/Card';
import { getAlmanacDay, listExclusions } from '../../../../features/almanac';
import { LIST_ICONS } from '../../activityLists';
import { useSearchText } from '../../hooks/useSearchText';
import { createQuery, type SearchDraft } from '../../searchDraft';
import { IconLine } from '../IconLine';
import { DayLink } from './DayLink';

type Props = { draft: SearchDraft; date: string };

/** A day that the search ruled out, with every reason. */
export function ExcludedDayCard({ draft, date }: Props): ReactElement {
  const { describeExclusion } = useSearchText(draft);
  const day = getAlmanacDay(date);
  return (
    <Card gap="xs">
      <DayLink day={day} />
      {listExclusions(day, createQuery(draft)).map(exclusion => (
        <IconLine key={exclusion} {...LIST_ICONS.avoids}>
          {describeExclusion(day, exclusion)}
        </IconLine>
      ))}
    </Card>
  );
}
