import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { clampDate, type DateRange } from '../../../../features/almanac';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useServices } from '../../../../hooks/useServices';
import { radius, spacing, useTheme } from '../../../../theme';

type Props = {
  label: string;
  date: string;
  /** The dates that can be picked. */
  range: DateRange;
  onChange: (date: string) => void;
};

/** A labelled date that opens the date picker. */
export function DateButton({ label, date, range, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const { DatePicker } = useServices().components;
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setIsPickerOpen(true)}
        style={[styles.button, { backgroundColor: colors.surfaceContainer }]}
      >
        <Row justify="space-between" gap="xs">
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
          <Icon icon={CalendarDays} color="onSurfaceVariant" size="smallIcon" />
        </Row>
        <AppText variant="label">{formatDate(date, 'medium')}</AppText>
      </Touchable>
      <DatePicker
        isOpen={isPickerOpen}
        date={date}
        minimumDate={range.startDate}
        maximumDate={range.endDate}
        onClose={() => setIsPickerOpen(false)}
        onSelect={pickedDate => onChange(clampDate(pickedDate, range))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: spacing.xxs, padding: spacing.sm, borderRadius: radius.field },
});
