import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { PillarGlyphs } from '../../../components/molecules/PillarGlyphs';
import { ScoreBadge } from '../../../components/molecules/ScoreBadge';
import { splitDate } from '../../../features/calendar';
import { YEARS_PER_CYCLE, type LuckCycle } from '../../../features/chart';
import type { Pillar } from '../../../features/cycle';
import type { MonthlyFortune } from '../../../features/fortune';
import { useMonthFormatter } from '../../../hooks/useMonthFormatter';

type HeaderProps = { pillar: Pillar; title: string; subtitle: string; trailing?: ReactNode };

function PeriodHeader({ pillar, title, subtitle, trailing }: HeaderProps): ReactElement {
  return (
    <Row>
      <PillarGlyphs pillar={pillar} size="medium" />
      <Stack gap="none" isFlexible>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      </Stack>
      {trailing}
    </Row>
  );
}

export function CycleHeader({ luckCycle }: { luckCycle: LuckCycle }): ReactElement {
  const { t } = useTranslation(['reports', 'fortune']);
  const { startAge, startDate, endDate } = luckCycle;
  return (
    <PeriodHeader
      pillar={luckCycle}
      title={t('reader.ages', { start: startAge, end: startAge + YEARS_PER_CYCLE - 1 })}
      subtitle={t('fortune:range', {
        start: splitDate(startDate).year,
        end: splitDate(endDate).year,
      })}
    />
  );
}

export function MonthHeader({ fortune }: { fortune: MonthlyFortune }): ReactElement {
  const formatMonth = useMonthFormatter();
  return (
    <PeriodHeader
      pillar={fortune.pillar}
      title={formatMonth(fortune.month)}
      subtitle={String(splitDate(fortune.month.startDate).year)}
      trailing={<ScoreBadge score={fortune.total} />}
    />
  );
}
