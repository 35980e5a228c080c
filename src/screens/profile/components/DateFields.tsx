import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Checkbox } from '../../../components/molecules/Checkbox';
import { ChipGroup } from '../../../components/molecules/ChipGroup';
import {
  createDateDraft,
  findRepeatedMonth,
  MIN_BIRTH_DATE,
  switchCalendar,
} from '../../../features/profile';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import type { ProfileFormState } from '../hooks/useProfileForm';
import { DatePartInputs } from './DatePartInputs';

type Props = { form: ProfileFormState };

const CALENDARS = ['gregorian', 'lunar'] as const;
const DEFAULT_PICKER_DATE = '1990-01-01';

export function DateFields({ form }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const { DatePicker } = useServices().components;
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { draft, validation, errorMessages, updateDraft } = form;
  const isLunar = draft.date.calendar === 'lunar';
  const repeatedMonth = findRepeatedMonth(draft.date);

  return (
    <>
      <Stack gap="xxs">
        <AppText role="heading" variant="label">
          {t('date.title')}
        </AppText>
        <Row gap="xs">
          <Stack isFlexible>
            <ChipGroup
              label={t('date.calendar')}
              options={CALENDARS.map(value => ({ value, label: t(`date.${value}`) }))}
              value={draft.date.calendar}
              onChange={calendar => updateDraft({ date: switchCalendar(draft, calendar) })}
            />
          </Stack>
          {!isLunar && (
            <IconButton
              icon={CalendarDays}
              label={t('date.pick')}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </Row>
      </Stack>
      <DatePartInputs
        date={draft.date}
        error={errorMessages.date}
        onChange={date => updateDraft({ date, isDateTyped: true })}
      />
      {repeatedMonth !== null && (
        <Checkbox
          label={t('date.leapMonth')}
          description={t('date.leapMonthHint', { month: repeatedMonth })}
          isChecked={draft.date.isLeapMonth}
          onChange={isLeapMonth => updateDraft({ date: { ...draft.date, isLeapMonth } })}
        />
      )}
      {isLunar && validation.birthDate !== null && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('date.gregorianDate', { date: formatDate(validation.birthDate) })}
        </AppText>
      )}
      {isLunar && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('date.lunarHint')}
        </AppText>
      )}
      <DatePicker
        isOpen={isPickerOpen}
        date={validation.birthDate ?? DEFAULT_PICKER_DATE}
        minimumDate={MIN_BIRTH_DATE}
        maximumDate={today}
        onSelect={date =>
          updateDraft({ date: createDateDraft(date, 'gregorian'), isDateTyped: false })
        }
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
