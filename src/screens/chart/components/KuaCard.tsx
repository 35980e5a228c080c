import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Term } from '../../../components/molecules/Term';
import { listKuaDirections, type KuaDirection } from '../../../features/chart';
import { DetailRow } from './DetailRow';

type Props = { kuaNumber: number };

export function KuaCard({ kuaNumber }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const directions = listKuaDirections(kuaNumber);
  return (
    <Card>
      <Row justify="space-between">
        <Term id="concept.kua_number" variant="heading" />
        <AppText variant="title">{kuaNumber}</AppText>
      </Row>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('kua.intro')}
      </AppText>
      <DirectionList
        title={t('kua.favorable')}
        directions={directions.filter(({ isFavorable }) => isFavorable)}
      />
      <DirectionList
        title={t('kua.unfavorable')}
        directions={directions.filter(({ isFavorable }) => !isFavorable)}
      />
    </Card>
  );
}

function DirectionList({
  title,
  directions,
}: {
  title: string;
  directions: KuaDirection[];
}): ReactElement {
  const { t } = useTranslation('terms');
  return (
    <Stack gap="none">
      <AppText variant="eyebrow" color="secondary">
        {title}
      </AppText>
      {directions.map(({ direction, quality }) => (
        <DetailRow key={direction} termId={`kuaQuality.${quality}`}>
          <AppText variant="label">{t(`direction.${direction}`)}</AppText>
        </DetailRow>
      ))}
    </Stack>
  );
}
