import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Stack';
import type { ReportPeriod } from '../../../features/reports';
import { spacing, useTheme } from '../../../theme';
import { useParagraphFormatter } from '../useParagraphFormatter';
import { ParagraphList } from './ParagraphList';
import { CycleHeader, MonthHeader } from './PeriodHeaders';
import { TermRow } from './TermRow';

type Props = { period: ReportPeriod; today: string };

/** A luck cycle or a month of a report. */
export function PeriodCard({ period, today }: Props): ReactElement {
  const { t } = useTranslation(['reports', 'chart']);
  const { colors } = useTheme();
  const formatParagraph = useParagraphFormatter();
  const isCycle = period.kind === 'cycle';
  const { startDate, endDate } = isCycle ? period.luckCycle : period.fortune.month;
  return (
    <Card>
      {isCycle ? (
        <CycleHeader luckCycle={period.luckCycle} />
      ) : (
        <MonthHeader fortune={period.fortune} />
      )}
      <Row gap="xs" canWrap>
        {startDate <= today && today < endDate && <Badge tone="primary" label={t('chart:now')} />}
        {isCycle && (
          <Badge
            tone={period.tone === 'supportive' ? 'gold' : 'neutral'}
            label={t(`reader.tones.${period.tone}`)}
          />
        )}
        <AppText variant="captionStrong" color="secondary">
          {isCycle
            ? t('reader.bestYear', { year: period.bestYear })
            : t('reader.bestArea', {
                area: t(`sections.${period.bestArea.titleKey}`),
                score: period.bestArea.score,
              })}
        </AppText>
      </Row>
      <ParagraphList paragraphs={period.paragraphs} />
      <View style={[styles.question, { borderLeftColor: colors.secondary }]}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {formatParagraph(period.question)}
        </AppText>
      </View>
      <TermRow termIds={period.termIds} />
    </Card>
  );
}

const styles = StyleSheet.create({ question: { borderLeftWidth: 2, paddingLeft: spacing.sm } });
