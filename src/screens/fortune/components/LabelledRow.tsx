import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Stack';
import type { ColorRole } from '../../../theme';

type Props = { icon: LucideIcon; iconColor: ColorRole; label: string; children: ReactNode };

export function LabelledRow({ icon, iconColor, label, children }: Props): ReactElement {
  return (
    <Row accessible align="flex-start">
      <Icon icon={icon} color={iconColor} />
      <Stack gap="xxs" isFlexible>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {label}
        </AppText>
        {children}
      </Stack>
    </Row>
  );
}
