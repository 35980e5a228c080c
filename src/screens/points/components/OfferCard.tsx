import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { IconBadge } from '../../../components/atoms/IconBadge';
import { Row, Stack } from '../../../components/atoms/Stack';

type Props = { icon: LucideIcon; title: string; description: string; children: ReactNode };

/** One way to earn or buy, with its controls as children. */
export function OfferCard({ icon, title, description, children }: Props): ReactElement {
  return (
    <Card>
      <Row align="flex-start">
        <IconBadge icon={icon} />
        <Stack gap="none" isFlexible>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {description}
          </AppText>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
