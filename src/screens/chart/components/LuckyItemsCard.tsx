import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Swatch } from '../../../components/atoms/Swatch';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import type { Chart } from '../../../features/chart';

type Props = { chart: Chart };

export function LuckyItemsCard({ chart }: Props): ReactElement {
  const { t } = useTranslation(['chart', 'common', 'terms']);
  const separator = t('common:listSeparator');
  return (
    <Card>
      <SectionTitle title={t('lucky.title')} />
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('lucky.intro')}
      </AppText>
      <ItemGroup label={t('lucky.numbers')}>
        <AppText variant="bodyStrong">{chart.luckyNumbers.join(separator)}</AppText>
      </ItemGroup>
      <ItemGroup label={t('lucky.directions')}>
        <AppText variant="bodyStrong">
          {chart.luckyDirections
            .map(direction => t(`terms:direction.${direction}`))
            .join(separator)}
        </AppText>
      </ItemGroup>
      <ItemGroup label={t('lucky.colours')}>
        <Row gap="xs" canWrap>
          {chart.luckyColours.map(colour => (
            <Row key={colour} gap="xxs">
              <Swatch color={colour} />
              <AppText variant="bodyStrong">{t(`terms:colour.${colour}`)}</AppText>
            </Row>
          ))}
        </Row>
      </ItemGroup>
    </Card>
  );
}

function ItemGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Stack accessible gap="xxs">
      <AppText variant="eyebrow" color="secondary">
        {label}
      </AppText>
      {children}
    </Stack>
  );
}
