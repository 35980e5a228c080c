import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../../components/atoms/AppText';
import { findMountain } from '../../../../features/compass';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import { useIsCompact } from '../../../../hooks/useIsCompact';
import { selectDisplayedHeading, type CompassStore } from '../../../../store/compassStore';
import { radius, useTheme } from '../../../../theme';

type Props = { store: CompassStore; size: number };

/** The disc has a fixed size, so its text scales less than other text. */
const TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 };
const MAX_DIRECTION_NAME_LENGTH = 10;

/** The degrees and direction in the centre of the dial. */
export function DialReadout({ store, size }: Props): ReactElement {
  const { colors } = useTheme();
  const { formatDegrees, getPalaceName, getDirectionAbbreviation } = useCompassLabels();
  const isCompact = useIsCompact();
  const isStarting = useStore(store, state => state.sensorStatus === 'starting');
  const headingDegrees = useStore(store, selectDisplayedHeading);
  const { direction } = findMountain(headingDegrees);
  const directionName = getPalaceName(direction);
  const isAbbreviated = isCompact || directionName.length > MAX_DIRECTION_NAME_LENGTH;

  return (
    <View
      accessible
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: colors.surfaceBright,
          borderColor: colors.onHeroAccent,
        },
      ]}
    >
      {isStarting ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <>
          <AppText variant={isCompact ? 'heading' : 'compactTitle'} {...TEXT_PROPS}>
            {formatDegrees(headingDegrees)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" {...TEXT_PROPS}>
            {isAbbreviated ? getDirectionAbbreviation(direction) : directionName}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
