import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { DailyFortune } from '../../features/fortune';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Row } from '../atoms/Stack';
import { Swatch } from '../atoms/Swatch';

type Props = { fortune: DailyFortune };

type LuckyCardProps = {
  label: string;
  value: string | number;
  leading?: ReactNode;
  style: ViewStyle;
};

function LuckyCard({ label, value, leading, style }: LuckyCardProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Card gap="none" padding="sm" style={[styles.card, style]}>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {label}
      </AppText>
      <Row gap="xs">
        {leading}
        <AppText
          variant={isCompact ? 'bodyStrong' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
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
        style={styles.colour}
      />
      <LuckyCard label={t('lucky.number')} value={fortune.luckyNumber} style={styles.number} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'space-between' },
  // A long colour name takes width from the number's card.
  colour: { minWidth: '48%', maxWidth: '60%' },
  number: { flex: 1 },
});
