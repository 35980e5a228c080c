import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Notice } from '../../../../components/molecules/Notice';
import { TextField } from '../../../../components/molecules/TextField';
import { FIELD_LIMITS } from '../../../../features/records';
import type { SaveStatus } from '../../hooks/useHomeEditor';

type Props = {
  name: string;
  saveStatus: SaveStatus;
  onChangeName: (name: string) => void;
  onSave: () => void;
};

export function SaveHomeCard({ name, saveStatus, onChangeName, onSave }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isNameMissing = name.trim() === '';

  function submitHome(): void {
    setHasSubmitted(true);
    if (!isNameMissing) {
      Keyboard.dismiss();
      onSave();
    }
  }

  return (
    <Card>
      <TextField
        label={t('homes.name')}
        error={hasSubmitted && isNameMissing ? t('homes.nameError') : null}
        value={name}
        onChangeText={onChangeName}
        onSubmitEditing={submitHome}
        maxLength={FIELD_LIMITS.homeName}
        showsCounter
        autoComplete="off"
        enterKeyHint="done"
      />
      {saveStatus === 'saved' ? (
        <Notice message={t('homes.saved')} tone="neutral" icon={Check} />
      ) : (
        <Button
          label={t(saveStatus === 'new' ? 'homes.save' : 'homes.saveChanges')}
          onPress={submitHome}
        />
      )}
    </Card>
  );
}
