import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Stack';
import { Term } from '../../../components/molecules/Term';
import type { SymbolicStar } from '../../../features/chart';
import { DetailRow } from './DetailRow';

type Props = { stars: SymbolicStar[] };

export function StarList({ stars }: Props): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <>
      <DetailRow termId="concept.symbolic_stars">
        {stars.length === 0 && <AppText variant="label">{t('detail.noStars')}</AppText>}
      </DetailRow>
      <Row gap="xs" canWrap>
        {stars.map(star => (
          <Term key={star} id={`star.${star}`} appearance="pill" />
        ))}
      </Row>
    </>
  );
}
