import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findLuckCycle, type Chart } from '../../../features/chart';
import { getTenGod } from '../../../features/cycle';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { radius, spacing, useTheme } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { Badge } from '../../atoms/Badge';
import { Card } from '../../atoms/Card';
import { FittedText } from '../../atoms/FittedText';
import { Icon } from '../../atoms/Icon';
import { Row, Stack } from '../../atoms/Stack';
import { Touchable } from '../../atoms/Touchable';
import { PillarGlyphs } from '../../molecules/PillarGlyphs';
import { SectionTitle } from '../../molecules/SectionTitle';

type Props = { chart: Chart; onSelect: (cycleIndex: number) => void };

export function LuckCyclesCard({ chart, onSelect }: Props): ReactElement {
  const { t } = useTranslation(['chart', 'fortune']);
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const currentCycle = findLuckCycle(chart, useToday());

  return (
    <Card gap="xs">
      <SectionTitle title={t('luck.cycles')} />
      <View>
        {chart.luckCycles.map((cycle, cycleIndex) => (
          <Touchable
            key={cycle.startDate}
            onPress={() => onSelect(cycleIndex)}
            style={[
              styles.row,
              cycle === currentCycle && { backgroundColor: colors.surfaceContainer },
            ]}
          >
            <Row>
              <PillarGlyphs pillar={cycle} size="medium" />
              <Stack gap="none" align="flex-start" isFlexible>
                {cycle === currentCycle && <Badge tone="gold" label={t('now')} />}
                <FittedText variant="label">
                  {t(`fortune:themes.${getTenGod(chart.dayMaster, cycle.stem)}.title`)}
                </FittedText>
                <AppText variant="caption" color="onSurfaceVariant">
                  {t('luck.start', {
                    age: cycle.startAge,
                    date: formatDate(cycle.startDate, 'medium'),
                  })}
                </AppText>
              </Stack>
              <Icon icon={ChevronRight} color="outline" />
            </Row>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs, padding: spacing.xs, borderRadius: radius.field },
});
