import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Stack } from '../../../../components/atoms/Stack';
import { Term } from '../../../../components/molecules/Term';
import { isAuspiciousSymbol, SYMBOL_GLYPHS, type DaySymbol } from '../../../../features/almanac';
import { EntryTags } from './EntryTags';

type Props = { symbols: readonly DaySymbol[] };

const GROUPS = [
  { termId: 'concept.auspicious_symbols', isAuspicious: true },
  { termId: 'concept.inauspicious_symbols', isAuspicious: false },
] as const;

export function SymbolsCard({ symbols }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  // One row of the source table lists 除神 twice.
  const distinctSymbols = [...new Set(symbols)];
  return (
    <Card>
      {GROUPS.map(({ termId, isAuspicious }) => (
        <Stack key={termId} gap="none">
          <Term id={termId} variant="bodyStrong" />
          <EntryTags
            entries={distinctSymbols
              .filter(symbol => isAuspiciousSymbol(symbol) === isAuspicious)
              .map(symbol => ({ glyph: SYMBOL_GLYPHS[symbol], name: t(`symbol.${symbol}`) }))}
          />
        </Stack>
      ))}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('day.symbolNote')}
      </AppText>
    </Card>
  );
}
