import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { IconButton } from '../../../components/atoms/IconButton';
import { Checkbox } from '../../../components/molecules/Checkbox';
import { TextField } from '../../../components/molecules/TextField';
import { ASSUMED_BIRTH_TIME } from '../../../features/chart';
import { useServices } from '../../../hooks/useServices';
import type { ProfileFormState } from '../hooks/useProfileForm';

type Props = { form: ProfileFormState };

const MAX_TIME_TEXT_LENGTH = 12;

export function TimeFields({ form }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const { TimePicker } = useServices().components;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { draft, validation, errorMessages, updateDraft } = form;

  return (
    <>
      {draft.timeUnknown ? (
        <AppText variant="label">{t('time.title')}</AppText>
      ) : (
        <TextField
          label={t('time.title')}
          value={draft.timeText}
          onChangeText={timeText => updateDraft({ timeText })}
          onBlur={() => updateDraft({ timeText: validation.birthTime ?? draft.timeText })}
          maxLength={MAX_TIME_TEXT_LENGTH}
          hint={t('time.hint')}
          error={errorMessages.time}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          returnKeyType="done"
          trailing={
            <IconButton icon={Clock} label={t('time.pick')} onPress={() => setIsPickerOpen(true)} />
          }
        />
      )}
      <Checkbox
        label={t('time.unknown')}
        description={draft.timeUnknown ? t('time.unknownHint') : undefined}
        isChecked={draft.timeUnknown}
        onChange={timeUnknown => updateDraft({ timeUnknown })}
      />
      <TimePicker
        isOpen={isPickerOpen}
        time={validation.birthTime ?? ASSUMED_BIRTH_TIME}
        onSelect={timeText => updateDraft({ timeText })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
