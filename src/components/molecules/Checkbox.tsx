import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Row, Stack } from '../atoms/Stack';
import { Touchable } from '../atoms/Touchable';

type Props = {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function Checkbox({ label, description, isChecked, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Row>
        <Icon
          icon={isChecked ? SquareCheck : Square}
          color={isChecked ? 'primary' : 'outline'}
          size="largeIcon"
        />
        <Stack gap="none" isFlexible>
          <AppText>{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="onSurfaceVariant">
              {description}
            </AppText>
          )}
        </Stack>
      </Row>
    </Touchable>
  );
}
