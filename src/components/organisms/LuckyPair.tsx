import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DailyFortune } from '../../features/fortune';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Row } from '../atoms/Stack';
import { Swatch } from '../atoms/Swatch';

type Props = { fortune: DailyFortune };

type LuckyCardProps = { label: string; value: string | number; leading?: ReactNode };

function LuckyCard({ label, value, leading }: LuckyCardProps): ReactElement {
  return (
    <Card gap="none" padding="sm" style={styles.card}>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {label}
      </AppText>
      <Row gap="xs">
        {leading}
        <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      </Row>
    </Card>
  );
}

/** A day's lucky colour and number, side by side. */
export function LuckyPair({ fortune }: Props): ReactElement {
  const { t } = useTranslation(['fortune', 'terms']);
  return (
    <Row align="stretch">
      <LuckyCard
        label={t('lucky.colour')}
        value={t(`terms:colour.${fortune.luckyColour}`)}
        leading={<Swatch color={fortune.luckyColour} />}
      />
      <LuckyCard label={t('lucky.number')} value={fortune.luckyNumber} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
});
