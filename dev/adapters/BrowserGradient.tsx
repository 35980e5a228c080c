import type { ReactElement } from 'react';
import type { GradientProps } from '../../src/services/views';

export function BrowserGradient({ colors, start, end }: GradientProps): ReactElement {
  const angleRadians = Math.atan2(end.x - start.x, start.y - end.y);
  const background = `linear-gradient(${angleRadians}rad, ${colors.join(', ')})`;
  return <div style={{ position: 'absolute', inset: 0, background }} />;
}
