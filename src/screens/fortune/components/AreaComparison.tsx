import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Row, Stack } from '../../../components/atoms/Stack';
import { MAX_SCORE, type Area, type YearlyFortune } from '../../../features/fortune';
import { spacing } from '../../../theme';
import { AREA_COLORS, AreaIcon } from './AreaIcon';

type Props = { area: Area; fortunes: YearlyFortune[] };

/** One area's score in each year, in columns. The higher score is bold. */
export function AreaComparison({ area, fortunes }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const highestScore = Math.max(...fortunes.map(fortune => fortune.areaScores[area]));
  return (
    <Stack gap="xxs">
      <Row gap="xs" justify="center">
        <AreaIcon area={area} size="smallIcon" />
        <AppText variant="label">{t(`areas.${area}`)}</AppText>
      </Row>
      <Row gap="lg">
        {fortunes.map(({ solarYear, areaScores }, index) => (
          <Row key={solarYear} gap="xs" isFlexible style={index > 0 && styles.mirroredColumn}>
            <AppText
              aria-hidden
              variant={areaScores[area] === highestScore ? 'bodyStrong' : 'bodySmall'}
              align="center"
              style={styles.score}
            >
              {areaScores[area]}
            </AppText>
            <Stack isFlexible>
              <ProgressBar
                label={String(solarYear)}
                value={areaScores[area]}
                maxValue={MAX_SCORE}
                color={AREA_COLORS[area]}
              />
            </Stack>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  mirroredColumn: { flexDirection: 'row-reverse' },
  score: { minWidth: spacing.lg },
});
