import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { LineFigure } from '../../../components/molecules/LineFigure';
import {
  findChangingLineIndexes,
  getLinePolarity,
  getLineValue,
  HEXAGRAM_LINE_COUNT,
  resolveCasting,
  type CoinFace,
} from '../../../features/iching';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHexagramTexts } from '../../../hooks/useHexagramTexts';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useLineNames } from '../../../hooks/useLineNames';
import { Coin } from './Coin';

type Props = {
  tosses: CoinFace[][];
  /** Shown before the first toss. */
  hint: string;
};

const INITIAL_FACES: CoinFace[] = ['heads', 'heads', 'heads'];
const COIN_DELAY_MS = 70;
const MAX_CAPTION_FONT_SCALE = 1.5;
const COMPACT_LAYOUT = { figureWidth: 76, coinSize: 52, gap: 'sm' } as const;
const REGULAR_LAYOUT = { figureWidth: 140, coinSize: 80, gap: 'lg' } as const;

/** The lines cast so far, the coins of the latest toss, and the progress. */
export function CastingBoard({ tosses, hint }: Props): ReactElement {
  const { t } = useTranslation(['iching', 'common']);
  const { getNumberedName } = useHexagramTexts();
  const { figureWidth, coinSize, gap } = useIsCompact() ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const tossCount = tosses.length;
  const hasStarted = tossCount > 0;
  const lineValues = tosses.map(getLineValue);
  const lines = lineValues.map(getLinePolarity);
  const changingLineIndexes = findChangingLineIndexes(lineValues);
  const lineNames = useLineNames(lines, changingLineIndexes);

  function getStatus(): { title: string; detail: string } {
    if (!hasStarted) {
      return { title: t('cast.ready'), detail: hint };
    }
    if (tossCount < HEXAGRAM_LINE_COUNT) {
      return { title: t('cast.progress', { number: tossCount }), detail: lineNames[tossCount - 1] };
    }
    return { title: getNumberedName(resolveCasting(lineValues).primary), detail: t('cast.saved') };
  }

  const { title, detail } = getStatus();
  const separator = t('common:listSeparator');
  useAnnouncement(hasStarted ? [title, detail].join(separator) : null);

  return (
    <HeroCard>
      <Stack align="center" gap={gap}>
        <LineFigure
          lines={lines}
          width={figureWidth}
          rowCount={HEXAGRAM_LINE_COUNT}
          color="secondary"
          changingLineIndexes={changingLineIndexes}
          label={hasStarted ? lineNames.join(separator) : undefined}
        />
        <Row key={tossCount} aria-hidden align="flex-start">
          {(tosses[tossCount - 1] ?? INITIAL_FACES).map((face, index) => (
            <Stack key={index} align="center" gap="xxs" style={styles.coin}>
              <Coin
                face={face}
                size={coinSize}
                isTossed={hasStarted}
                delayMs={index * COIN_DELAY_MS}
              />
              <AppText
                variant="caption"
                color="onSurfaceVariant"
                align="center"
                maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
                style={!hasStarted && styles.hiddenCaption}
              >
                {t(`coin.${face}`)}
              </AppText>
            </Stack>
          ))}
        </Row>
        <Stack gap="none" align="center">
          <AppText variant="bodyStrong" align="center">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
            {detail}
          </AppText>
        </Stack>
      </Stack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  coin: { flexShrink: 1 },
  // Keeps its height, so that the first toss causes no layout shift.
  hiddenCaption: { opacity: 0 },
});
