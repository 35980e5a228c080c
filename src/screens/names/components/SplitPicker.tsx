import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Chip } from '../../../components/atoms/Chip';
import { Row, Stack } from '../../../components/atoms/Stack';
import { listSurnameLengths, splitName } from '../../../features/names';

type Props = { text: string; surnameLength: number; onChange: (surnameLength: number) => void };

/** Chooses where the surname ends. Renders nothing if text has only one possible split. */
export function SplitPicker({ text, surnameLength, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('names');
  const lengths = listSurnameLengths(text);
  if (lengths.length < 2) {
    return null;
  }
  return (
    <Stack gap="xxs">
      <AppText variant="label">{t('form.split')}</AppText>
      <Row role="radiogroup" aria-label={t('form.split')} gap="xs" canWrap>
        {lengths.map(length => {
          const { surname, givenName } = splitName(text, length);
          return (
            <Chip
              key={length}
              role="radio"
              label={`${surname} · ${givenName}`}
              accessibilityLabel={t('form.splitOption', { surname, givenName })}
              isSelected={length === surnameLength}
              isUserText
              onPress={() => onChange(length)}
            />
          );
        })}
      </Row>
    </Stack>
  );
}
