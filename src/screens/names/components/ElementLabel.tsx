import type { ReactElement } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import type { Element } from '../../../features/cycle';
import { useTerms } from '../../../hooks/useTerms';
import type { TextVariant } from '../../../theme';

type Props = { element: Element; variant?: TextVariant };

export function ElementLabel({ element, variant = 'label' }: Props): ReactElement {
  const { getTermName } = useTerms();
  return (
    <AppText variant={variant} color={element}>
      {getTermName(`element.${element}`)}
    </AppText>
  );
}
