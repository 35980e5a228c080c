import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../../components/atoms/AppText';
import { HeroTheme } from '../../../../components/atoms/HeroTheme';
import { Stack } from '../../../../components/atoms/Stack';
import { DialPointer } from '../../../../components/organisms/luopan/DialPointer';
import { findMountain, roundHeading } from '../../../../features/compass';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import type { CompassStore } from '../../../../store/compassStore';
import { radius, spacing, useTheme } from '../../../../theme';
import { MarkerStrip } from './MarkerStrip';

type Props = { store: CompassStore; previewHeight: number };

/** The camera heading and its markers. Hidden while the heading cannot be determined. */
export function HeadingOverlay({ store, previewHeight }: Props): ReactElement | null {
  const { colors } = useTheme();
  const { formatDegrees, getPalaceName } = useCompassLabels();
  const headingDegrees = useStore(store, ({ cameraHeadingDegrees }) =>
    cameraHeadingDegrees === null ? null : roundHeading(cameraHeadingDegrees, 0),
  );
  if (headingDegrees === null) {
    return null;
  }

  const directionName = getPalaceName(findMountain(headingDegrees).direction);
  return (
    <HeroTheme>
      <Stack gap="xxs" align="center">
        <View style={[styles.readout, { backgroundColor: colors.heroStart }]}>
          <AppText variant="heading">{`${formatDegrees(headingDegrees)} · ${directionName}`}</AppText>
        </View>
        <DialPointer />
        <MarkerStrip store={store} previewHeight={previewHeight} />
      </Stack>
    </HeroTheme>
  );
}

const styles = StyleSheet.create({
  readout: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
