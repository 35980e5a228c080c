import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../atoms/AppText';
import { ScoreRing } from './ScoreRing';

type Props = { total: number };

const RING_SIZES = { compact: 76, regular: 96 };
/** The largest font scale at which three digits fit inside the ring. */
const MAX_FONT_SCALE = 1.2;

/** A fortune's total score inside its ring. */
export function TotalRing({ total }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const isCompact = useIsCompact();
  return (
    <ScoreRing score={total} size={isCompact ? RING_SIZES.compact : RING_SIZES.regular}>
      <AppText
        aria-label={t('scoreLabel', { name: t('areas.total'), score: total })}
        variant={isCompact ? 'compactTitle' : 'title'}
        color="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {total}
      </AppText>
    </ScoreRing>
  );
}
