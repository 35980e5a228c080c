import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps, TimePickerProps } from '../../src/services/datePickers';

type Props = Omit<TimePickerProps, 'time'> & { testID: string; value: string };

/** While open, a text input: `fireEvent.changeText(screen.getByTestId(testID), value)` confirms. */
function FakePicker({ testID, value, isOpen, onClose, onSelect }: Props): ReactElement | null {
  function confirmValue(selectedValue: string): void {
    onClose();
    onSelect(selectedValue);
  }
  return isOpen ? <TextInput testID={testID} value={value} onChangeText={confirmValue} /> : null;
}

export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return <FakePicker {...props} testID="date-picker" value={props.date} />;
}

export function FakeTimePicker(props: TimePickerProps): ReactElement {
  return <FakePicker {...props} testID="time-picker" value={props.time} />;
}
