import type { ReactElement, ReactNode } from 'react';

import { Row } from '../../../components/atoms/Stack';
import { Term } from '../../../components/molecules/Term';
import type { TermId } from '../../../features/glossary';
import type { ColorRole } from '../../../theme';

type Props = { termId: TermId; color?: ColorRole; children?: ReactNode };

/** A term on the left and its value on the right. */
export function DetailRow({ termId, color = 'onSurfaceVariant', children }: Props): ReactElement {
  return (
    <Row justify="space-between" gap="xs">
      <Term id={termId} variant="bodySmall" color={color} />
      {children}
    </Row>
  );
}
