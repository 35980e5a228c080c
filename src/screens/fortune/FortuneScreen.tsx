import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { Screen } from '../../components/organisms/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useFortuneSubject, type FortuneSubject } from '../../hooks/useFortuneSubject';
import { useToday } from '../../hooks/useToday';
import { DayDetail } from './components/DayDetail';
import { Planner } from './components/Planner';
import { Trend } from './components/Trend';
import { YearIndex } from './components/YearIndex';

const SECTIONS = ['today', 'planner', 'trend', 'years'] as const;
type Section = (typeof SECTIONS)[number];

const SECTION_COMPONENTS: Record<
  Section,
  ComponentType<{ subject: FortuneSubject; date: string }>
> = {
  today: DayDetail,
  planner: Planner,
  trend: Trend,
  years: YearIndex,
};

export function FortuneScreen(): ReactElement {
  const { t } = useTranslation('fortune');
  const { formatDate } = useFormatters();
  const today = useToday();
  const subject = useFortuneSubject();
  const [section, setSection] = useState<Section>('today');
  const SectionComponent = SECTION_COMPONENTS[section];
  return (
    <Screen eyebrow={formatDate(today, 'weekdayDayMonth')} title={t('title')}>
      <ChipGroup
        role="tab"
        layout="scroll"
        label={t('title')}
        options={SECTIONS.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {subject && <SectionComponent subject={subject} date={today} />}
      <Disclaimer />
    </Screen>
  );
}
