import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { TextField } from '../../../components/molecules/TextField';
import { splitName, validateNameInput, type Name } from '../../../features/names';
import { FIELD_LIMITS } from '../../../features/records';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { SplitPicker } from './SplitPicker';

type Props = { submitLabel: string; onSubmit: (name: Name) => void };

type Draft = { text: string; surnameLength?: number; isSubmitted?: boolean };

export function NameForm({ submitLabel, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('names');
  const [draft, setDraft] = useState<Draft>({ text: '' });
  const error = validateNameInput(draft.text);
  const name = splitName(draft.text, draft.surnameLength);
  useDiscardConfirmation(draft.text.trim() !== '');

  function submitName(): void {
    if (error) {
      setDraft({ ...draft, isSubmitted: true });
      return;
    }
    Keyboard.dismiss();
    setDraft({ text: '' });
    onSubmit(name);
  }

  // A pinyin keyboard inserts Latin letters while it composes, so errors appear only on submission.
  const errorMessage =
    error && draft.isSubmitted
      ? t(`form.errors.${error.reason}`, { characters: error.invalidCharacters.join(' ') })
      : null;
  return (
    <Card gap="md">
      <TextField
        label={t('form.label')}
        hint={t('form.hint')}
        error={errorMessage}
        value={draft.text}
        onChangeText={text => setDraft({ text })}
        maxLength={FIELD_LIMITS.readingInput}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submitName}
      />
      {!error && (
        <SplitPicker
          text={draft.text}
          surnameLength={[...name.surname].length}
          onChange={surnameLength => setDraft({ ...draft, surnameLength })}
        />
      )}
      <Button label={submitLabel} onPress={submitName} />
    </Card>
  );
}
