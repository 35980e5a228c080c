import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Stack';
import type { ColorRole } from '../../../theme';

type Props = { icon: LucideIcon; color: ColorRole; children: ReactNode };

/** A line of small text after an icon. */
export function IconLine({ icon, color, children }: Props): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <Icon icon={icon} color={color} />
      <AppText variant="bodySmall">{children}</AppText>
    </Row>
  );
}
