import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Glyph } from '../../../components/atoms/Glyph';
import { Row, Stack } from '../../../components/atoms/Stack';
import type { Tone, TonePattern } from '../../../features/names';
import { radius, useTheme } from '../../../theme';

type Props = { pattern: TonePattern };

const CONTOUR_SIZE = 48;

/** The pitch of each tone over time: 55, 35, 214 and 51 on the five-level scale, and a dot. */
const CONTOUR_PATHS: Record<Tone, string> = {
  1: 'M12 14H36',
  2: 'M12 27Q26 25 36 13',
  3: 'M12 28Q22 46 36 19',
  4: 'M12 13Q26 18 36 36',
  5: 'M23.5 26H24.5',
};

export function SoundCard({ pattern }: Props): ReactElement {
  const { t } = useTranslation('names');
  const { colors } = useTheme();
  // A row holds at most three tone names, so four syllables form two rows of two.
  const flexBasis = pattern.syllables.length === 4 ? '40%' : '28%';
  return (
    <Card gap="md">
      <Row gap="sm" align="flex-start" justify="center" canWrap>
        {pattern.syllables.map(({ pinyin, tone }, index) => (
          <Stack key={index} accessible gap="xxs" align="center" style={{ flexBasis, flexGrow: 1 }}>
            <View aria-hidden>
              <Svg width={CONTOUR_SIZE} height={CONTOUR_SIZE}>
                <Rect
                  width={CONTOUR_SIZE}
                  height={CONTOUR_SIZE}
                  rx={radius.field}
                  fill={colors.surfaceContainer}
                />
                <Path
                  d={CONTOUR_PATHS[tone]}
                  stroke={colors.primary}
                  strokeWidth={4}
                  strokeLinecap="round"
                  fill="none"
                />
              </Svg>
            </View>
            <Glyph size="small" maxFontSizeMultiplier={1.3}>
              {pinyin}
            </Glyph>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t(`sound.tones.${tone}`)}
            </AppText>
          </Stack>
        ))}
      </Row>
      <Stack gap="xxs">
        <AppText variant="bodyStrong">{t(`sound.patterns.${pattern.kind}.title`)}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t(`sound.patterns.${pattern.kind}.meaning`)}
        </AppText>
        {pattern.hasAdjacentThirdTones && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('sound.thirdTones')}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}
