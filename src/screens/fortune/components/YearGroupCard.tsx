import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Glyph } from '../../../components/atoms/Glyph';
import { Stack } from '../../../components/atoms/Stack';
import { formatPillar } from '../../../features/cycle';
import type { YearGroup } from '../../../features/fortune';
import { ExpandableCard } from './ExpandableCard';

type Props = { group: YearGroup; isInitiallyExpanded: boolean; children: ReactNode };

/** One luck cycle. Its years are mounted, and so scored, only while it is expanded. */
export function YearGroupCard({
  group: { luckCycle, solarYears },
  isInitiallyExpanded,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('fortune');
  return (
    <ExpandableCard
      isInitiallyExpanded={isInitiallyExpanded}
      header={
        <>
          <Stack gap="none" isFlexible>
            <AppText variant="bodyStrong">
              {t('range', { start: solarYears[0], end: solarYears[solarYears.length - 1] })}
            </AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {luckCycle ? t('years.cycle', { age: luckCycle.startAge }) : t('years.beforeCycles')}
            </AppText>
          </Stack>
          {luckCycle && <Glyph color="secondary">{formatPillar(luckCycle)}</Glyph>}
        </>
      }
    >
      {children}
    </ExpandableCard>
  );
}
