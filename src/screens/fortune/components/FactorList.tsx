import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Term } from '../../../components/molecules/Term';
import {
  getFactors,
  getScore,
  sumFactors,
  type Factor,
  type Fortune,
  type ScoreKind,
} from '../../../features/fortune';
import { useFactorDescriber } from '../../../hooks/useFactorDescriber';
import { useFormatters } from '../../../hooks/useFormatters';
import { radius, spacing, useTheme } from '../../../theme';

type Props = { fortune: Fortune; scoreKind: ScoreKind };

function SummaryRow({ label, value }: { label: string; value: string | number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      justify="space-between"
      style={[styles.summaryRow, { backgroundColor: colors.surfaceContainer }]}
    >
      <AppText variant="label">{label}</AppText>
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

function FactorRow({ factor }: { factor: Factor }): ReactElement {
  const { formatDelta } = useFormatters();
  const describeFactor = useFactorDescriber();
  const { termId, sentence } = describeFactor(factor);
  return (
    <Stack gap="none" style={styles.factorRow}>
      <Row accessible align="flex-start" justify="space-between">
        <AppText variant="bodySmall">{sentence}</AppText>
        <AppText
          variant="bodyStrong"
          color={factor.delta > 0 ? 'wood' : 'primary'}
          style={styles.value}
        >
          {formatDelta(factor.delta)}
        </AppText>
      </Row>
      <Row style={styles.termRow}>
        <Term id={termId} variant="captionStrong" color="secondary" />
      </Row>
    </Stack>
  );
}

/** The arithmetic of one score: the base, each factor and the result. */
export function FactorList({ fortune, scoreKind }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const { formatDelta } = useFormatters();
  const factors = getFactors(fortune, scoreKind);
  const score = getScore(fortune, scoreKind);
  const clampDelta = score - sumFactors(factors);
  return (
    <Stack>
      <SummaryRow label={t('explanation.base')} value={fortune.baseScore} />
      {factors.map((factor, index) => (
        <FactorRow key={index} factor={factor} />
      ))}
      {clampDelta !== 0 && (
        <SummaryRow label={t('explanation.limit')} value={formatDelta(clampDelta)} />
      )}
      <SummaryRow label={t(`areas.${scoreKind}`)} value={score} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    borderRadius: radius.field,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  factorRow: { paddingHorizontal: spacing.sm },
  termRow: { marginVertical: -spacing.xs },
  value: { flexShrink: 0 },
});
