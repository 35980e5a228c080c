import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { addDays } from '../../../features/calendar';
import { OPENING_HIDE_DAY_COUNTS } from '../../../features/fortune';
import { usePreferences } from '../../../hooks/usePreferences';
import { radius, spacing, useTheme } from '../../../theme';

type Props = { today: string; onHidden: () => void };

export function HideControl({ today, onHidden }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const { colors } = useTheme();
  const { updatePreferences } = usePreferences();

  function hideOpening(dayCount: number): void {
    updatePreferences({ openingHiddenUntil: addDays(today, dayCount) });
    onHidden();
  }

  return (
    <Stack gap="xs">
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('opening.hideTitle')}
      </AppText>
      <Row gap="xs" canWrap>
        {OPENING_HIDE_DAY_COUNTS.map(dayCount => (
          <Touchable
            key={dayCount}
            aria-label={t('opening.hide', { count: dayCount })}
            onPress={() => hideOpening(dayCount)}
            style={[styles.option, { backgroundColor: colors.surfaceContainer }]}
          >
            <AppText variant="captionStrong" align="center">
              {t('opening.days', { count: dayCount })}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, paddingHorizontal: spacing.xxs, borderRadius: radius.pill },
});
