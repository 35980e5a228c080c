import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps, TimePickerProps } from '../services/datePickers';
import { useTheme } from '../theme';

type Props = {
  mode: 'date' | 'time';
  isOpen: boolean;
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onClose: () => void;
  onSelect: (isoDateTime: string) => void;
};

/** Runs in UTC, because a DST gap of the device's zone would turn 02:30 into 03:30. */
function UtcPicker({ isOpen, onClose, onSelect, ...pickerProps }: Props): ReactElement {
  const { t, i18n } = useTranslation('common');
  const { scheme } = useTheme();
  return (
    <DateTimePickerModal
      {...pickerProps}
      isVisible={isOpen}
      timeZoneName="UTC"
      // The Thai locale defaults to the Buddhist era.
      locale={`${i18n.language}@calendar=gregorian`}
      isDarkModeEnabled={scheme === 'dark'}
      themeVariant={scheme}
      confirmTextIOS={t('actions.done')}
      cancelTextIOS={t('actions.cancel')}
      onCancel={onClose}
      onConfirm={selectedDate => {
        // Android reopens the dialog if it renders again while it is still visible.
        onClose();
        onSelect(selectedDate.toISOString());
      }}
    />
  );
}

export function NativeDatePicker({
  date,
  minimumDate,
  maximumDate,
  onSelect,
  ...modalProps
}: DatePickerProps): ReactElement {
  return (
    <UtcPicker
      {...modalProps}
      mode="date"
      date={new Date(`${date}T12:00:00Z`)}
      minimumDate={new Date(`${minimumDate}T00:00:00Z`)}
      maximumDate={new Date(`${maximumDate}T23:59:59Z`)}
      onSelect={isoDateTime => onSelect(isoDateTime.slice(0, 10))}
    />
  );
}

export function NativeTimePicker({ time, onSelect, ...modalProps }: TimePickerProps): ReactElement {
  return (
    <UtcPicker
      {...modalProps}
      mode="time"
      date={new Date(`2000-01-01T${time}:00Z`)}
      onSelect={isoDateTime => onSelect(isoDateTime.slice(11, 16))}
    />
  );
}
