import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { fontFamilies, sealColors } from '../../theme';
import { Stack } from './Stack';

type Props = { size?: number };

/** The logo: 甲子 on a cinnabar seal. */
export function Seal({ size = 56 }: Props): ReactElement {
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.26,
        backgroundColor: sealColors.background,
      }}
    >
      <Text
        allowFontScaling={false}
        style={{
          fontFamily: fontFamilies.glyph,
          fontSize: size * 0.35,
          lineHeight: size * 0.4,
          color: sealColors.glyph,
        }}
      >
        {'甲\n子'}
      </Text>
    </Stack>
  );
}
