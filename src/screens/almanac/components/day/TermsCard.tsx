import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Stack } from '../../../../components/atoms/Stack';
import { Notice } from '../../../../components/molecules/Notice';
import type { AlmanacDay } from '../../../../features/almanac';
import {
  findCurrentSolarTerm,
  getClockReading,
  parseDayNumber,
} from '../../../../features/calendar';
import { getTermId, type TermId } from '../../../../features/glossary';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useServices } from '../../../../hooks/useServices';
import { useTerms } from '../../../../hooks/useTerms';
import { LabelledTerm } from '../LabelledTerm';

type Props = { day: AlmanacDay };

/** The Day Officer, the Lunar Mansion and the current solar term, each with its meaning. */
export function TermsCard({ day }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const { getTermName, getTermDefinition } = useTerms();
  const { termIndex, startMs } = findCurrentSolarTerm(parseDayNumber(day.date));
  const termStart = getClockReading(startMs, clock.getUtcOffsetMin(startMs));
  const rows: { conceptId: TermId; termId: TermId }[] = [
    { conceptId: 'concept.day_officer', termId: getTermId('officer', day.officer) },
    { conceptId: 'concept.lunar_mansion', termId: getTermId('mansion', day.mansion) },
    { conceptId: 'concept.solar_term', termId: getTermId('solarTerm', termIndex) },
  ];
  return (
    <Card gap="md">
      {rows.map(({ conceptId, termId }) => (
        <Stack key={conceptId} gap="none">
          <LabelledTerm label={getTermName(conceptId)} termId={termId} />
          <AppText variant="bodySmall">{getTermDefinition(termId)}</AppText>
        </Stack>
      ))}
      <Notice
        tone={day.solarTerm ? 'gold' : 'neutral'}
        icon={Sun}
        message={t('day.termStart', {
          date: formatDate(termStart.date, 'medium'),
          time: termStart.time,
        })}
      />
    </Card>
  );
}
