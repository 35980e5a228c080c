import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import type { CoinFace } from '../../../features/iching';
import { fontFamilies, motion, useTheme } from '../../../theme';

type Props = {
  face: CoinFace;
  size: number;
  /** Plays the flip once, on mount. */
  isTossed: boolean;
  delayMs: number;
};

const HALF_TURN_COUNT = 4;
const ELEVATION_RATIO = 0.3;
/** A disc with a square hole, in a 100 x 100 viewBox. */
const COIN_PATH = 'M50 0a50 50 0 1 0 0 100a50 50 0 1 0 0 -100zM41 41h18v18h-18z';
const INSCRIPTION_HEIGHT = 22;
/** The opening words of the Zhouyi in the order of a cash coin: top, bottom, right, left. */
const INSCRIPTION = [
  { glyph: '乾', x: 50, y: 31 },
  { glyph: '元', x: 50, y: 85 },
  { glyph: '亨', x: 77, y: 58 },
  { glyph: '利', x: 23, y: 58 },
];

/** A Chinese cash coin. Heads is the inscribed side. */
export function Coin({ face, size, isTossed, delayMs }: Props): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(isTossed ? 0 : 1);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, motion.hero)));
  }, [progress, delayMs]);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -Math.sin(progress.get() * Math.PI) * size * ELEVATION_RATIO },
      { scaleY: Math.cos(progress.get() * Math.PI * HALF_TURN_COUNT) },
    ],
  }));
  return (
    <Animated.View style={flipStyle}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={COIN_PATH}
          fillRule="evenodd"
          fill={face === 'heads' ? colors.onHeroAccent : colors.earth}
        />
        <G fill="none" stroke={colors.onSecondary} strokeOpacity={0.35} strokeWidth={1.5}>
          <Circle cx={50} cy={50} r={44} />
          <Rect x={37.5} y={37.5} width={25} height={25} />
        </G>
        {face === 'heads' &&
          INSCRIPTION.map(({ glyph, x, y }) => (
            <Text
              key={glyph}
              x={x}
              y={y}
              textAnchor="middle"
              fontFamily={fontFamilies.glyph}
              fontSize={INSCRIPTION_HEIGHT}
              fill={colors.onSecondary}
            >
              {glyph}
            </Text>
          ))}
      </Svg>
    </Animated.View>
  );
}
