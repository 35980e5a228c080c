import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Stack';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { Term } from '../../../components/molecules/Term';
import { listKuaDirections } from '../../../features/chart';
import { findMountain } from '../../../features/compass';
import { useCompassLabels } from '../../../hooks/useCompassLabels';
import type { CompassStore } from '../../../store/compassStore';
import { radius, spacing, useTheme } from '../../../theme';

type Props = { store: CompassStore; kuaNumber: number };

/** The user's eight directions, with the one that the phone points to highlighted. */
export function KuaDirectionsCard({ store, kuaNumber }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { colors } = useTheme();
  const { getPalaceLabel, getPalaceName } = useCompassLabels();
  const currentDirection = useStore(store, state => findMountain(state.headingDegrees).direction);
  const kuaDirections = listKuaDirections(kuaNumber);

  return (
    <Card>
      <SectionTitle title={t('kua.title')} />
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('kua.summary', { number: kuaNumber })}
      </AppText>
      {[true, false].map(isFavorable => (
        <Stack key={String(isFavorable)} gap="xxs">
          <AppText variant="eyebrow" color={isFavorable ? 'wood' : 'onSurfaceVariant'}>
            {t(isFavorable ? 'kua.favorable' : 'kua.unfavorable')}
          </AppText>
          {kuaDirections
            .filter(kuaDirection => kuaDirection.isFavorable === isFavorable)
            .map(({ direction, quality }) => (
              <Row
                key={direction}
                justify="space-between"
                style={[
                  styles.row,
                  direction === currentDirection && { backgroundColor: colors.surfaceContainer },
                ]}
              >
                <Term id={`kuaQuality.${quality}`} />
                <AppText variant="bodySmall" align="right" aria-label={getPalaceName(direction)}>
                  {getPalaceLabel(direction)}
                </AppText>
              </Row>
            ))}
        </Stack>
      ))}
      <Row gap="xs" canWrap>
        <Term id="concept.kua_number" appearance="pill" />
        <Term id="concept.mountains" appearance="pill" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs, paddingHorizontal: spacing.xs, borderRadius: radius.field },
});
