import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { DialFace } from '../../../../components/organisms/luopan/DialFace';
import { getPointAngleDegrees } from '../../../../components/organisms/luopan/dialGeometry';
import { roundHeading } from '../../../../features/compass';
import type { CompassState, CompassStore } from '../../../../store/compassStore';
import { radius, useTheme } from '../../../../theme';
import { useAnimatedAngle } from '../../hooks/useAnimatedAngle';

type Props = { store: CompassStore; size: number; kuaNumber: number };

function selectHeading(state: CompassState): number {
  return state.headingDegrees;
}

/** The dial under its fixed crosshair. It follows the heading, or a finger when there is no sensor. */
export function RotatingDial({ store, size, kuaNumber }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { colors } = useTheme();
  const isManual = useStore(store, state => state.sensorStatus === 'unavailable');
  const headingDegrees = useAnimatedAngle(store, selectHeading);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(-headingDegrees.get()).toFixed(2)}deg` }],
  }));

  // The marking that the finger first touches stays under the finger.
  const touchedMarkingDegrees = useRef(0);
  function getTouchDegrees({ x, y }: { x: number; y: number }): number {
    return getPointAngleDegrees(x - size / 2, y - size / 2);
  }
  const panGesture = usePanGesture({
    enabled: isManual,
    // Activates before the enclosing ScrollView does.
    minDistance: 1,
    runOnJS: true,
    onBegin: touch => {
      touchedMarkingDegrees.current = store.getState().headingDegrees + getTouchDegrees(touch);
    },
    onUpdate: touch => {
      const degrees = touchedMarkingDegrees.current - getTouchDegrees(touch);
      store.getState().setManualHeading(roundHeading(degrees, 0));
    },
  });

  const crosshairStyle = [styles.crosshair, { backgroundColor: colors.fire }];
  return (
    <GestureDetector gesture={panGesture}>
      <View accessible role="img" aria-label={t('dial.description')} style={styles.dial}>
        <Animated.View testID="dial-rotation" renderToHardwareTextureAndroid style={rotationStyle}>
          <DialFace size={size} kuaNumber={kuaNumber} />
        </Animated.View>
        <View style={[crosshairStyle, { height: size }]} />
        <View style={[crosshairStyle, { width: size }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  crosshair: { position: 'absolute', width: 1, height: 1, opacity: 0.85 },
});
