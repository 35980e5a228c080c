import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { FittedText } from '../../../components/atoms/FittedText';
import { HeroTheme } from '../../../components/atoms/HeroTheme';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Stack';
import { BranchGlyph, StemGlyph } from '../../../components/molecules/PillarGlyphs';
import { getYearPillar, type Pillar } from '../../../features/cycle';
import { REPORT_PRICE_POINTS, type ReportSubject } from '../../../features/points';
import type { Profile } from '../../../features/records';
import { darkColors, sealColors, spacing } from '../../../theme';
import { useReportAccess } from '../useReportAccess';
import { useReportTitle } from '../useReportTitle';
import { YearRange } from './YearRange';

type Props = { subject: ReportSubject; profile: Profile; dayPillar: Pillar };

/** A report in the catalogue, with a book cover that shows the day pillar or the year's pillar. */
export function ReportCard({ subject, profile, dayPillar }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const title = useReportTitle(subject);
  const { access, unlock } = useReportAccess(subject, profile);
  const pillar = subject.kind === 'natal' ? dayPillar : getYearPillar(subject.year);
  // An unlock with outdated birth data is still readable, so it shows no price.
  const status = unlock && access !== 'free_refresh' ? 'unlocked' : access;
  return (
    <Card onPress={() => navigation.navigate('Report', subject)}>
      <Row gap="md">
        <Stack aria-hidden gap="none" style={styles.cover}>
          <HeroTheme>
            <StemGlyph stem={pillar.stem} size="medium" />
            <BranchGlyph branch={pillar.branch} size="medium" />
          </HeroTheme>
        </Stack>
        <Stack gap="xxs" align="flex-start" isFlexible>
          <FittedText variant="bodyStrong">{title}</FittedText>
          <Badge
            tone={status === 'unlocked' ? 'neutral' : 'gold'}
            label={t(`access.${status}`, { points: REPORT_PRICE_POINTS })}
          />
        </Stack>
        <Icon icon={ChevronRight} color="outline" />
      </Row>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t(`catalogue.${subject.kind}Summary`)}
      </AppText>
      {subject.kind === 'annual' && <YearRange solarYear={subject.year} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    backgroundColor: darkColors.surface,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: spacing.xs,
    borderLeftWidth: spacing.xxs,
    borderLeftColor: sealColors.background,
  },
});
