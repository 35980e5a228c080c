import type { ReactElement } from 'react';
import { Row } from '../../../components/atoms/Stack';
import { Term } from '../../../components/molecules/Term';
import type { TermId } from '../../../features/glossary';

type Props = { termIds: TermId[] };

export function TermRow({ termIds }: Props): ReactElement {
  return (
    <Row gap="xs" canWrap>
      {termIds.map(termId => (
        <Term key={termId} id={termId} appearance="pill" />
      ))}
    </Row>
  );
}
