import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { AREAS, type Area } from '../../../features/fortune';
import { radius, sizes, spacing, useTheme } from '../../../theme';
import { AREA_COLORS, AreaIcon } from './AreaIcon';

type Props = { focusedArea: Area | null; onChange: (area: Area | null) => void };

/** Names the chart's lines. A tap focuses one line, and a second tap restores all five. */
export function TrendLegend({ focusedArea, onChange }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const { colors } = useTheme();
  return (
    <Row gap="xs" justify="center" canWrap>
      {AREAS.map(area => {
        const isFocused = area === focusedArea;
        const borderColor = colors[isFocused ? AREA_COLORS[area] : 'surface'];
        return (
          <Touchable
            key={area}
            aria-selected={isFocused}
            onPress={() => onChange(isFocused ? null : area)}
            style={[styles.item, { backgroundColor: colors.surface, borderColor }]}
          >
            <Row gap="xxs">
              <AreaIcon area={area} size="smallIcon" />
              <AppText variant="captionStrong" color={AREA_COLORS[area]}>
                {t(`areas.${area}`)}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: {
    minWidth: '25%',
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.focusRing,
    paddingHorizontal: spacing.xs,
  },
});
