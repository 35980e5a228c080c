import type { ReactElement } from 'react';
import type { Element } from '../../features/cycle';
import { Row } from '../atoms/Stack';
import { Term } from './Term';

type Props = { elements: Element[] };

export function ElementPills({ elements }: Props): ReactElement {
  return (
    <Row gap="xs" canWrap>
      {elements.map(element => (
        <Term key={element} id={`element.${element}`} appearance="pill" color={element} />
      ))}
    </Row>
  );
}
