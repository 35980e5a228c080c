import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { radius, useTheme } from '../../../theme';

type Props = { onSelect: (headCount: number) => void };

const HEAD_COUNTS = [0, 1, 2, 3];

/** Enters one toss of three real coins. */
export function HeadCountButtons({ onSelect }: Props): ReactElement {
  const { t } = useTranslation('iching');
  const { colors } = useTheme();
  return (
    <Stack gap="xxs">
      <AppText variant="label" align="center">
        {t('cast.headsPrompt')}
      </AppText>
      <Row gap="xs">
        {HEAD_COUNTS.map(headCount => (
          <Touchable
            key={headCount}
            aria-label={t('cast.headCount', { number: headCount })}
            onPress={() => onSelect(headCount)}
            style={[styles.button, { backgroundColor: colors.primary }]}
          >
            <AppText variant="bodyStrong" color="onPrimary" align="center">
              {headCount}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, borderRadius: radius.pill } });
