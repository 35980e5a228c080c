import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { HeroTheme } from '../../../../components/atoms/HeroTheme';
import { IconBadge } from '../../../../components/atoms/IconBadge';
import { RING_RADII } from '../../../../components/organisms/luopan/dialGeometry';
import { DialPointer } from '../../../../components/organisms/luopan/DialPointer';
import type { CompassStore } from '../../../../store/compassStore';
import { SCREEN_GUTTER } from '../../../../theme';
import { DialReadout } from './DialReadout';
import { LevelIndicator } from './LevelIndicator';
import { RotatingDial } from './RotatingDial';

type Props = { store: CompassStore; kuaNumber: number };

/** Below this size the labels of adjacent rings touch. */
const MIN_DIAL_SIZE = 280;
/** Leaves room for the reading and the buttons below the dial. */
const MAX_HEIGHT_RATIO = 0.41;

export function Luopan({ store, kuaNumber }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const isSensorActive = useStore(store, state => state.sensorStatus === 'active');
  const needsCalibration = useStore(store, state => state.needsCalibration);
  const availableSize = Math.min(width - 2 * SCREEN_GUTTER, height * MAX_HEIGHT_RATIO);
  const size = Math.max(Math.floor(availableSize), MIN_DIAL_SIZE);

  return (
    <View style={styles.centered}>
      <DialPointer />
      <View style={styles.centered}>
        <HeroTheme>
          <RotatingDial store={store} size={size} kuaNumber={kuaNumber} />
        </HeroTheme>
        <DialReadout store={store} size={size * RING_RADII.readout} />
      </View>
      {/* On a short screen the calibration prompt is below the viewport. */}
      {needsCalibration && (
        <View style={styles.warning}>
          <IconBadge icon={TriangleAlert} />
        </View>
      )}
      {isSensorActive && (
        <View style={styles.level}>
          <LevelIndicator store={store} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  warning: { position: 'absolute', left: 0, bottom: 0 },
  level: { position: 'absolute', right: 0, bottom: 0 },
});
