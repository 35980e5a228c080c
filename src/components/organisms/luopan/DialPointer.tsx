import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../theme';

/** The triangle that marks the current heading on a scale below it. */
export function DialPointer(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={18} height={18}>
      <Path d="M0 0H18L9 16Z" fill={colors.primary} />
    </Svg>
  );
}
