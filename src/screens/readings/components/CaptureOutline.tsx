import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Stack } from '../../../components/atoms/Stack';
import type { PhotoReadingKind } from '../../../features/readings';
import { useTheme } from '../../../theme';

type Props = { kind: PhotoReadingKind };

const SHAPES: Record<PhotoReadingKind, { outline: string; guides: string }> = {
  palm: {
    outline: [
      'M118 385L119 334C92 318 74 290 54 260L22 212C12 196 34 180 50 194L80 232Q93 246 94 224',
      'L93 175L80 68C78 46 106 44 109 64L124 158Q129 170 133 158L135 42C135 21 164 21 164 42',
      'L164 158Q168 170 173 158L186 60C189 40 215 44 214 64L202 168Q203 182 211 170',
      'L236 107C243 91 265 99 259 117L229 200C231 250 223 298 204 334L206 385',
    ].join(''),
    guides: 'M218 220Q164 218 132 192M106 210Q155 216 194 253M106 222Q152 248 149 316',
  },
  face: {
    outline:
      'M150 48C218 48 258 100 258 180C258 272 208 352 150 352C92 352 42 272 42 180C42 100 82 48 150 48Z',
    guides: 'M62 182H238M150 70V330',
  },
};

/** Shows where the palm or face belongs in the camera preview. */
export function CaptureOutline({ kind }: Props): ReactElement {
  const { colors } = useTheme();
  const { outline, guides } = SHAPES[kind];
  return (
    <Stack aria-hidden isFlexible>
      <Svg
        viewBox="0 0 300 400"
        width="100%"
        height="100%"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={StyleSheet.absoluteFill}
      >
        <Path d={outline} stroke={colors.scrim} strokeWidth={5} opacity={0.5} />
        <Path d={outline} stroke={colors.secondary} strokeWidth={2.5} />
        <Path
          d={guides}
          stroke={colors.onSurface}
          strokeWidth={1.5}
          strokeDasharray="2 7"
          opacity={0.6}
        />
      </Svg>
    </Stack>
  );
}
