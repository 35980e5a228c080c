import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Glyph } from '../../../components/atoms/Glyph';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { ScoreBadge } from '../../../components/molecules/ScoreBadge';
import { formatPillar } from '../../../features/cycle';
import { AREAS, getScore, SCORE_KINDS, type Fortune } from '../../../features/fortune';
import { radius, spacing, useTheme, type ColorRole } from '../../../theme';
import { AreaIcon } from './AreaIcon';

type Props = {
  title: string;
  fortune: Fortune;
  onPress: () => void;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  background?: ColorRole;
};

/** A month's or a year's theme, total and five area scores. */
export function PeriodRow({
  title,
  fortune,
  onPress,
  isChecked,
  background = 'surfaceBright',
}: Props): ReactElement {
  const { t } = useTranslation(['fortune', 'common']);
  const { colors } = useTheme();
  const themeTitle = t(`themes.${fortune.theme}.title`);
  const scoreLabels = SCORE_KINDS.map(scoreKind =>
    t('scoreLabel', { name: t(`areas.${scoreKind}`), score: getScore(fortune, scoreKind) }),
  );
  const isCheckbox = isChecked !== undefined;
  const checkboxIcon = isChecked ? CircleCheck : Circle;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={[title, themeTitle, ...scoreLabels].join(t('common:listSeparator'))}
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: colors[background] }]}
    >
      <Row gap="xs">
        <ScoreBadge score={fortune.total} />
        <Stack gap="none" isFlexible>
          <Row canWrap style={styles.title}>
            <AppText variant="bodyStrong">{title}</AppText>
            <Glyph size="small" color="secondary">
              {formatPillar(fortune.pillar)}
            </Glyph>
          </Row>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {themeTitle}
          </AppText>
        </Stack>
        <Icon
          icon={isCheckbox ? checkboxIcon : ChevronRight}
          color={isChecked ? 'primary' : 'outline'}
        />
      </Row>
      <Row gap="xxs" justify="space-between" canWrap>
        {AREAS.map(area => (
          <Row key={area} gap="xxs">
            <AreaIcon area={area} size="smallIcon" />
            <AppText variant="captionStrong">{fortune.areaScores[area]}</AppText>
          </Row>
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    borderRadius: radius.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
  title: { rowGap: spacing.none, columnGap: spacing.xs },
});
