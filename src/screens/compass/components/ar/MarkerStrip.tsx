import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Glyph } from '../../../../components/atoms/Glyph';
import {
  findMountain,
  FULL_TURN_DEGREES,
  getPreviewPointsPerDegree,
  MOUNTAIN_SPAN_DEGREES,
  MOUNTAINS,
  type Mountain,
} from '../../../../features/compass';
import { getTermGlyph } from '../../../../features/glossary';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import type { CompassState, CompassStore } from '../../../../store/compassStore';
import { radius, spacing, useTheme } from '../../../../theme';
import { useAnimatedAngle } from '../../hooks/useAnimatedAngle';

type Props = { store: CompassStore; previewHeight: number };

/** Markers repeated beyond 0° and 360°, so that the strip fills the view on both sides of north. */
const OVERSCAN_COUNT = 3;
const MARKER_ANGLES = Array.from(
  { length: MOUNTAINS.length + 2 * OVERSCAN_COUNT + 1 },
  (_, index) => (index - OVERSCAN_COUNT) * MOUNTAIN_SPAN_DEGREES,
);
const STRIP_START_DEGREES = MARKER_ANGLES[0] - MOUNTAIN_SPAN_DEGREES / 2;
const STRIP_HEIGHT = 104;
const DISC_SIZE = 68;

function selectCameraHeading(state: CompassState): number | null {
  return state.cameraHeadingDegrees;
}

function Marker({ mountain, width }: { mountain: Mountain; width: number }): ReactElement {
  const { colors } = useTheme();
  const { getPalaceName, getMountainCode } = useCompassLabels();
  const isFirstOfDirection = mountain.positionIndex === 0;
  const isCenterOfDirection = mountain.positionIndex === 1;
  return (
    <View
      style={[
        styles.marker,
        { width, borderColor: colors.onHeroAccent },
        isFirstOfDirection && styles.directionStart,
      ]}
    >
      <View
        style={[
          styles.disc,
          { backgroundColor: colors.heroStart, borderColor: colors.onHeroAccent },
        ]}
      >
        <Glyph
          size="medium"
          color={mountain.isYang ? 'fire' : 'onHeroAccent'}
          isVerbatim
          allowFontScaling={false}
        >
          {getTermGlyph(mountain.termId)}
        </Glyph>
        <AppText variant="captionStrong" allowFontScaling={false}>
          {getMountainCode(mountain)}
        </AppText>
      </View>
      {isCenterOfDirection && <Badge label={getPalaceName(mountain.direction)} tone="gold" />}
    </View>
  );
}

/** The 24 Mountains along the horizon. The strip slides with the camera heading without rendering. */
export const MarkerStrip = memo(function MarkerStrip({
  store,
  previewHeight,
}: Props): ReactElement {
  const pointsPerDegree = getPreviewPointsPerDegree(previewHeight);
  const markerWidth = pointsPerDegree * MOUNTAIN_SPAN_DEGREES;
  const headingDegrees = useAnimatedAngle(store, selectCameraHeading);
  const offsetStyle = useAnimatedStyle(() => {
    const turnCount = Math.floor(headingDegrees.get() / FULL_TURN_DEGREES);
    const offsetDegrees =
      headingDegrees.get() - turnCount * FULL_TURN_DEGREES - STRIP_START_DEGREES;
    return { transform: [{ translateX: -offsetDegrees * pointsPerDegree }] };
  });

  return (
    <View aria-hidden style={styles.viewport}>
      <Animated.View
        style={[styles.strip, { width: markerWidth * MARKER_ANGLES.length }, offsetStyle]}
      >
        {MARKER_ANGLES.map(degrees => (
          <Marker key={degrees} mountain={findMountain(degrees)} width={markerWidth} />
        ))}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { alignSelf: 'stretch', height: STRIP_HEIGHT, overflow: 'hidden' },
  strip: { position: 'absolute', left: '50%', height: STRIP_HEIGHT, flexDirection: 'row' },
  marker: { alignItems: 'center', gap: spacing.xxs, borderLeftWidth: 1 },
  directionStart: { borderLeftWidth: 3 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
