import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BirthInput, Derivation } from '../../../features/chart';
import { getTermId, type TermId } from '../../../features/glossary';
import { formatUtcOffset } from '../../../features/places';
import { formatCoordinates } from '../../../features/profile';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTerms } from '../../../hooks/useTerms';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Row, Stack } from '../../atoms/Stack';
import { Term } from '../../molecules/Term';

type Props = { birth: BirthInput; derivation: Derivation };

type StepProps = { label: string; value: string; hint: string };

/** The traditional terms that the steps and notes mention. */
const CONCEPT_TERM_IDS: TermId[] = [
  'concept.true_solar_time',
  'concept.pillar',
  'concept.solar_term',
];

export function DerivationSteps({ birth, derivation }: Props): ReactElement {
  const { t } = useTranslation('chart', { keyPrefix: 'derivation' });
  const { formatDate } = useFormatters();
  const { getTermName } = useTerms();
  const { clock, solar, monthStart, conventions } = derivation;

  function formatCorrection(correctionMin: number): string {
    const totalSeconds = Math.round(Math.abs(correctionMin) * 60);
    return t('duration', {
      sign: correctionMin < 0 ? '−' : '+',
      minutes: Math.floor(totalSeconds / 60),
      seconds: totalSeconds % 60,
    });
  }

  const monthTermId = getTermId('solarTerm', derivation.monthTermIndex);
  const notes = [
    t(conventions.timeBasis),
    t(conventions.dayBoundary),
    t('monthTerm', {
      term: getTermName(monthTermId),
      dateTime: t('dateTime', { date: formatDate(monthStart.date), time: monthStart.time }),
    }),
    t(derivation.hemisphere),
  ];

  return (
    <>
      <AppText color="onSurfaceVariant">{t('intro')}</AppText>
      <Card gap="md">
        <Step
          label={t(birth.birthTime ? 'clockTime' : 'assumedTime')}
          value={clock.time}
          hint={formatDate(clock.date)}
        />
        <Step
          label={t('utcOffset')}
          value={formatUtcOffset(derivation.utcOffsetMin)}
          hint={t(derivation.isDst ? 'dst' : 'noDst')}
        />
        <Step
          label={t('longitude')}
          value={formatCorrection(derivation.longitudeCorrectionMin)}
          hint={t('longitudeHint', { coordinates: formatCoordinates(birth.lat, birth.lng) })}
        />
        <Step
          label={t('equation')}
          value={formatCorrection(derivation.equationOfTimeMin)}
          hint={t('equationHint')}
        />
        <Step
          label={getTermName('concept.true_solar_time')}
          value={solar.time}
          hint={formatDate(solar.date)}
        />
      </Card>
      {notes.map(note => (
        <AppText key={note} variant="bodySmall" color="onSurfaceVariant">
          {note}
        </AppText>
      ))}
      <Row gap="xs" canWrap>
        {[...CONCEPT_TERM_IDS, monthTermId].map(termId => (
          <Term key={termId} id={termId} appearance="pill" />
        ))}
      </Row>
    </>
  );
}

function Step({ label, value, hint }: StepProps): ReactElement {
  return (
    <Stack accessible gap="none">
      <Row justify="space-between" gap="none" canWrap>
        <AppText variant="label">{label}</AppText>
        <AppText variant="bodyStrong" color="secondary">
          {value}
        </AppText>
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        {hint}
      </AppText>
    </Stack>
  );
}
