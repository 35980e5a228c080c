import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getHexagram } from '../../features/iching';
import { useHexagramTexts } from '../../hooks/useHexagramTexts';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLineNames } from '../../hooks/useLineNames';
import { Glyph } from '../atoms/Glyph';
import { Stack } from '../atoms/Stack';
import { LineFigure } from './LineFigure';

type Props = { hexagramNumber: number; changingLineIndexes?: number[] };

/** A hexagram's figure above its Chinese name and pinyin. */
export function HexagramEmblem({ hexagramNumber, changingLineIndexes = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, pinyin } = useHexagramTexts().getClassicalText(hexagramNumber);
  const { lines } = getHexagram(hexagramNumber);
  const label = useLineNames(lines, changingLineIndexes).join(t('listSeparator'));
  const figureWidth = useIsCompact() ? 68 : 88;
  return (
    <Stack align="center" gap="xs">
      <LineFigure
        lines={lines}
        width={figureWidth}
        color="secondary"
        changingLineIndexes={changingLineIndexes}
        label={label}
      />
      <Stack align="center" gap="none">
        <Glyph size="pillar" isVerbatim>
          {name}
        </Glyph>
        <Glyph size="small" color="onSurfaceVariant" isVerbatim>
          {pinyin}
        </Glyph>
      </Stack>
    </Stack>
  );
}
