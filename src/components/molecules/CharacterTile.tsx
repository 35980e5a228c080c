import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { lightColors, radius } from '../../theme';
import { AppText } from '../atoms/AppText';

type Props = { character: string; size?: keyof typeof TILE_SIZES };

const TILE_SIZES = {
  small: { side: 40, variant: 'compactTitle' },
  medium: { side: 54, variant: 'title' },
  large: { side: 74, variant: 'display' },
} as const;

/** A character in ink on a square of calligraphy practice paper, in either scheme. */
export function CharacterTile({ character, size = 'medium' }: Props): ReactElement {
  const { side, variant } = TILE_SIZES[size];
  return (
    <View style={[styles.tile, { width: side, height: side }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
          <Path
            d={`M0 ${side / 2}H${side}M${side / 2} 0V${side}`}
            stroke={lightColors.outlineVariant}
            strokeDasharray="3 3"
          />
        </Svg>
      </View>
      <AppText variant={variant} isUserText allowFontScaling={false} style={styles.character}>
        {character}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: lightColors.outlineVariant,
    backgroundColor: lightColors.surface,
  },
  character: { flexShrink: 0, color: lightColors.onSurface, fontWeight: '400' },
});
