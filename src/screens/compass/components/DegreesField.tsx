import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '../../../components/molecules/TextField';
import { HEADING_TEXT_MAX_LENGTH, parseHeading } from '../../../features/compass';

type Props = { text: string; onChangeText: (text: string) => void; ref?: Ref<TextInput> };

export function DegreesField({ text, onChangeText, ref }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const isInvalid = text !== '' && parseHeading(text) === null;
  return (
    <TextField
      ref={ref}
      label={t('degrees.label')}
      hint={t('degrees.hint')}
      error={isInvalid ? t('degrees.error') : null}
      value={text}
      onChangeText={onChangeText}
      maxLength={HEADING_TEXT_MAX_LENGTH}
      inputMode="decimal"
      enterKeyHint="done"
    />
  );
}
