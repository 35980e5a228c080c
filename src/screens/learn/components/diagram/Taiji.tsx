import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { darkColors, lightColors, useTheme } from '../../../../theme';

type Props = { radius: number };

/** The yin-yang symbol, centred on the origin. Yang is the lighter half in both colour schemes. */
export function Taiji({ radius }: Props): ReactElement {
  const { colors } = useTheme();
  const lobeRadius = radius / 2;
  const dotRadius = radius / 7;
  const yinPath = [
    `M0 ${-radius}`,
    `A${radius} ${radius} 0 0 1 0 ${radius}`,
    `A${lobeRadius} ${lobeRadius} 0 0 1 0 0`,
    `A${lobeRadius} ${lobeRadius} 0 0 0 0 ${-radius}`,
  ].join('');
  return (
    <>
      <Circle r={radius + 2} fill={colors.onHeroAccent} />
      <Circle r={radius} fill={lightColors.surface} />
      <Path d={yinPath} fill={darkColors.surface} />
      <Circle cy={-lobeRadius} r={dotRadius} fill={darkColors.surface} />
      <Circle cy={lobeRadius} r={dotRadius} fill={lightColors.surface} />
    </>
  );
}
