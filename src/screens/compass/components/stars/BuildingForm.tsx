import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { TextField } from '../../../../components/molecules/TextField';
import {
  getPeriod,
  MAX_BUILD_YEAR,
  MIN_BUILD_YEAR,
  parseBuildYear,
  type HomeDraft,
} from '../../../../features/flyingStars';
import { useIsCompact } from '../../../../hooks/useIsCompact';
import { DegreesField } from '../DegreesField';
import { PeriodPicker } from './PeriodPicker';

type Props = { draft: HomeDraft; onChange: (changes: Partial<HomeDraft>) => void };

const YEAR_DIGIT_COUNT = 4;
/** Leaves room for a pasted space or suffix. */
const YEAR_TEXT_MAX_LENGTH = 6;

export function BuildingForm({ draft, onChange }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const isCompact = useIsCompact();
  const facingInput = useRef<TextInput>(null);
  const [isEditingYear, setIsEditingYear] = useState(false);
  const { buildYearText } = draft;
  const buildYear = parseBuildYear(buildYearText);
  const isYearIncomplete =
    buildYearText === '' || (isEditingYear && buildYearText.length < YEAR_DIGIT_COUNT);
  const yearError = t('stars.buildYearError', { minYear: MIN_BUILD_YEAR, maxYear: MAX_BUILD_YEAR });
  const Fields = isCompact ? Stack : Row;

  return (
    <Card>
      <Fields align="stretch">
        <Stack isFlexible={!isCompact}>
          <TextField
            label={t('stars.buildYear')}
            hint={t('stars.buildYearHint')}
            error={buildYear === null && !isYearIncomplete ? yearError : null}
            value={buildYearText}
            onChangeText={text => onChange({ buildYearText: text, periodOverride: null })}
            onFocus={() => setIsEditingYear(true)}
            onBlur={() => setIsEditingYear(false)}
            onSubmitEditing={() => facingInput.current?.focus()}
            maxLength={YEAR_TEXT_MAX_LENGTH}
            inputMode="numeric"
            enterKeyHint="next"
          />
        </Stack>
        <Stack isFlexible={!isCompact}>
          <DegreesField
            ref={facingInput}
            text={draft.facingText}
            onChangeText={facingText => onChange({ facingText, headingErrorDegrees: null })}
          />
        </Stack>
      </Fields>
      {buildYear !== null && (
        <PeriodPicker
          buildYear={buildYear}
          period={draft.periodOverride ?? getPeriod(buildYear)}
          onChange={periodOverride => onChange({ periodOverride })}
        />
      )}
    </Card>
  );
}
