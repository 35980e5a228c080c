import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Stack';
import { shiftDate, type DateRange, type DateUnit } from '../../../features/almanac';

type Props = {
  unit: DateUnit;
  date: string;
  range: DateRange;
  onChange: (date: string) => void;
};

const STEPS = [
  { name: 'previous', icon: ChevronLeft, stepCount: -1 },
  { name: 'next', icon: ChevronRight, stepCount: 1 },
] as const;

/** The buttons that go to the previous and the next day or month within range. */
export function DateStepper({ unit, date, range, onChange }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  return (
    <Row gap="xs">
      {STEPS.map(({ name, icon, stepCount }) => {
        const targetDate = shiftDate(date, stepCount, unit, range);
        return (
          <IconButton
            key={name}
            icon={icon}
            label={t(`${unit}.${name}`)}
            isDisabled={targetDate === date}
            onPress={() => onChange(targetDate)}
          />
        );
      })}
    </Row>
  );
}
