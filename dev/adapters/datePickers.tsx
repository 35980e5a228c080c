import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps, TimePickerProps } from '../../src/services/datePickers';

type Props = {
  type: 'date' | 'time';
  initialValue: string;
  min?: string;
  max?: string;
  onClose: () => void;
  onSelect: (value: string) => void;
};

/** The browser's own date or time input in a modal dialog. */
function InputDialog({ initialValue, onClose, onSelect, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation('common');
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [value, setValue] = useState(initialValue);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} onCancel={onClose} style={styles.dialog}>
      <form
        style={styles.form}
        onSubmit={event => {
          event.preventDefault();
          onClose();
          onSelect(value);
        }}
      >
        <input
          {...inputProps}
          required
          data-testid={`${inputProps.type}-picker`}
          value={value}
          onChange={event => setValue(event.target.value)}
          style={styles.input}
        />
        <button type="button" onClick={onClose} style={styles.button}>
          {t('actions.cancel')}
        </button>
        <button type="submit" style={styles.button}>
          {t('actions.done')}
        </button>
      </form>
    </dialog>
  );
}

export function BrowserDatePicker({
  isOpen,
  date,
  minimumDate,
  maximumDate,
  ...handlers
}: DatePickerProps): ReactElement | null {
  return isOpen ? (
    <InputDialog
      {...handlers}
      type="date"
      initialValue={date}
      min={minimumDate}
      max={maximumDate}
    />
  ) : null;
}

export function BrowserTimePicker({
  isOpen,
  time,
  ...handlers
}: TimePickerProps): ReactElement | null {
  return isOpen ? <InputDialog {...handlers} type="time" initialValue={time} /> : null;
}

const styles = {
  dialog: { border: 0, borderRadius: 24, padding: 20 },
  form: { display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 12 },
  input: { gridColumn: 'span 2', font: '20px system-ui', padding: 12 },
  button: { font: '16px system-ui', minHeight: 44, border: 0, borderRadius: 22 },
} satisfies Record<string, CSSProperties>;
