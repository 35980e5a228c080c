import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { FieldError } from '../../../components/atoms/FieldError';
import { Row, Stack } from '../../../components/atoms/Stack';
import { TextField } from '../../../components/molecules/TextField';
import type { DateDraft } from '../../../features/profile';
import { useFormatters } from '../../../hooks/useFormatters';

type Props = { date: DateDraft; error?: string; onChange: (date: DateDraft) => void };

type DatePart = 'year' | 'month' | 'day';

const DIGIT_COUNTS = { year: 4, month: 2, day: 2 };
const MIN_WIDTHS = { year: 88, month: 68, day: 68 };

function getPartOrder(locale: string): DatePart[] {
  if (/^(zh|ja|ko)-/.test(locale)) {
    return ['year', 'month', 'day'];
  }
  return /-(US|PH)$/.test(locale) ? ['month', 'day', 'year'] : ['day', 'month', 'year'];
}

/** One labelled input per part, because a single field would make 03/04 ambiguous. */
export function DatePartInputs({ date, error, onChange }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const { fontScale } = useWindowDimensions();
  const parts = getPartOrder(useFormatters().locale);
  const inputsRef = useRef<(TextInput | null)[]>([]);
  return (
    <Stack gap="xxs">
      <Row gap="xs" align="flex-end" canWrap>
        {parts.map((part, index) => (
          <View
            key={part}
            style={{ flexGrow: DIGIT_COUNTS[part], flexBasis: MIN_WIDTHS[part] * fontScale }}
          >
            <TextField
              ref={input => {
                inputsRef.current[index] = input;
              }}
              label={t(`date.${part}`)}
              value={date[part]}
              onChangeText={text => onChange({ ...date, [part]: text })}
              maxLength={DIGIT_COUNTS[part]}
              isInvalid={error !== undefined}
              inputMode="numeric"
              returnKeyType={index < parts.length - 1 ? 'next' : 'done'}
              onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
              selectTextOnFocus
            />
          </View>
        ))}
      </Row>
      {error !== undefined && <FieldError message={error} />}
    </Stack>
  );
}
