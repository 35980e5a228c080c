type PickerProps = {
  isOpen: boolean;
  /** Called when the picker is cancelled, and before onSelect when it is confirmed. */
  onClose: () => void;
};

/** A modal date picker. Dates are YYYY-MM-DD and do not depend on the device's time zone. */
export type DatePickerProps = PickerProps & {
  date: string;
  minimumDate: string;
  maximumDate: string;
  onSelect: (date: string) => void;
};

/** A modal time picker. Times are HH:mm and do not depend on the device's time zone. */
export type TimePickerProps = PickerProps & {
  time: string;
  onSelect: (time: string) => void;
};
