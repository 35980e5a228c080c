import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Glyph } from '../../../../components/atoms/Glyph';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { BRANCH_GLYPHS } from '../../../../features/cycle';
import { DOUBLE_HOURS, isAuspiciousHour } from '../../../../features/hours';
import { radius, spacing, useTheme } from '../../../../theme';
import { useAlmanacText } from '../../hooks/useAlmanacText';

type Props = { dayBranch: number };

/** The twelve two-hour periods of a day with their rating. */
export function HoursCard({ dayBranch }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { colors } = useTheme();
  const { formatHour } = useAlmanacText();
  return (
    <Card>
      <SectionTitle title={t('hours.title')} />
      <Stack gap="xxs">
        {DOUBLE_HOURS.map(hour => {
          const isAuspicious = isAuspiciousHour(dayBranch, hour.branch);
          const color = isAuspicious ? 'onSecondaryContainer' : 'onSurfaceVariant';
          return (
            <Row
              key={hour.branch}
              accessible
              gap="xs"
              canWrap
              style={[styles.hour, isAuspicious && { backgroundColor: colors.secondaryContainer }]}
            >
              <Glyph size="small" color={color}>
                {BRANCH_GLYPHS[hour.branch]}
              </Glyph>
              <AppText
                variant={isAuspicious ? 'label' : 'bodySmall'}
                color={color}
                style={styles.time}
              >
                {formatHour(hour)}
              </AppText>
              <AppText variant={isAuspicious ? 'captionStrong' : 'caption'} color={color}>
                {t(isAuspicious ? 'hours.auspicious' : 'hours.inauspicious')}
              </AppText>
            </Row>
          );
        })}
      </Stack>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('hours.note')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  hour: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.field,
  },
  time: { flexGrow: 1 },
});
