import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Stack';

type Props = { title: string; trailing?: ReactNode };

export function SectionTitle({ title, trailing }: Props): ReactElement {
  return (
    <Row justify="space-between" gap="xs" canWrap>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}
