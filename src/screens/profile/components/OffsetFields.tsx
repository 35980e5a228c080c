import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { FieldError } from '../../../components/atoms/FieldError';
import { Checkbox } from '../../../components/molecules/Checkbox';
import { ChipGroup } from '../../../components/molecules/ChipGroup';
import { Notice } from '../../../components/molecules/Notice';
import { TextField } from '../../../components/molecules/TextField';
import { formatUtcOffset } from '../../../features/places';
import type { BirthClock } from '../../../features/profile';
import type { ProfileFormState } from '../hooks/useProfileForm';
import { SIGNED_NUMBER_INPUT_PROPS } from './signedNumberInputProps';

type Props = { form: ProfileFormState; clock: BirthClock };

const MAX_OFFSET_TEXT_LENGTH = 12;

/** The historical UTC offset, the question about a DST gap or fold, and the override. */
export function OffsetFields({ form, clock }: Props): ReactElement {
  const { t } = useTranslation(['profile', 'chart']);
  const { draft, validation, errorMessages, updateDraft } = form;
  const { birthTime, profile } = validation;
  const [firstOffsetMin] = clock.candidateOffsetsMin;
  const isOverridden = draft.offsetOverrideText !== null;

  return (
    <>
      {clock.kind === 'unique' ? (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t(clock.isDst ? 'clock.daylightSaving' : 'clock.standard', {
            offset: formatUtcOffset(firstOffsetMin),
          })}
        </AppText>
      ) : (
        <>
          <Notice message={t(`clock.${clock.kind}`, { time: birthTime })} />
          <ChipGroup
            label={t(`clock.${clock.kind}`, { time: birthTime })}
            options={clock.candidateOffsetsMin.map((value, index) => ({
              value,
              label: t(index === 0 ? 'clock.before' : 'clock.after', {
                offset: formatUtcOffset(value),
              }),
            }))}
            value={isOverridden ? null : draft.selectedOffsetMin}
            onChange={selectedOffsetMin =>
              updateDraft({ selectedOffsetMin, offsetOverrideText: null })
            }
          />
          {!isOverridden && errorMessages.offset !== undefined && (
            <FieldError message={errorMessages.offset} />
          )}
        </>
      )}
      <Checkbox
        label={t('clock.override')}
        isChecked={isOverridden}
        onChange={isChecked => updateDraft({ offsetOverrideText: isChecked ? '' : null })}
      />
      {draft.offsetOverrideText !== null && (
        <TextField
          {...SIGNED_NUMBER_INPUT_PROPS}
          label={t('clock.offset')}
          value={draft.offsetOverrideText}
          onChangeText={offsetOverrideText => updateDraft({ offsetOverrideText })}
          maxLength={MAX_OFFSET_TEXT_LENGTH}
          hint={t('clock.offsetHint')}
          error={errorMessages.offset}
        />
      )}
      {profile?.trueSolarTime ? (
        <Notice
          icon={Sun}
          message={t('chart:derivation.summary', {
            clockTime: birthTime,
            solarTime: profile.trueSolarTime.slice(11, 16),
          })}
        />
      ) : null}
    </>
  );
}
