import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Stack } from '../../components/atoms/Stack';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { Notice } from '../../components/molecules/Notice';
import { PointBalanceChip } from '../../components/organisms/PointBalanceChip';
import { Screen } from '../../components/organisms/Screen';
import type { ReportSubject } from '../../features/points';
import type { Profile } from '../../features/records';
import { composeAnnualReport, composeNatalReport, isChildOnDate } from '../../features/reports';
import { useChart } from '../../hooks/useChart';
import { useChartProfile } from '../../hooks/useChartProfile';
import { usePreferences } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { BirthChangedCard } from './components/BirthChangedCard';
import { ContentsCard } from './components/ContentsCard';
import { PeriodCard } from './components/PeriodCard';
import { ReportHero } from './components/ReportHero';
import { SectionCard } from './components/SectionCard';
import { UnlockControls } from './components/UnlockControls';
import { useReportAccess } from './useReportAccess';
import { useReportTitle } from './useReportTitle';

type ReaderProps = { subject: ReportSubject; profile: Profile };

const FREE_SECTION_COUNT = 1;

export function ReportScreen({ route }: StaticScreenProps<ReportSubject>): ReactElement | null {
  const profile = useChartProfile(route.params.profileId);
  return profile ? (
    <ReportReader subject={{ ...route.params, profileId: profile.id }} profile={profile} />
  ) : null;
}

function ReportReader({ subject, profile }: ReaderProps): ReactElement {
  const { t } = useTranslation(['reports', 'chart']);
  const title = useReportTitle(subject);
  const today = useToday();
  const { loveStar } = usePreferences();
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffsets = useRef<number[]>([]);

  const accessState = useReportAccess(subject, profile);
  const { access, unlock } = accessState;
  const birth = unlock?.birth ?? profile;
  const chart = useChart(birth);
  const isChild = isChildOnDate(birth.birthDate, today);
  const year = subject.kind === 'annual' ? subject.year : null;
  const sections = useMemo(
    () =>
      year === null
        ? composeNatalReport(chart, { isChild })
        : composeAnnualReport(chart, year, { loveStar, isChild }),
    [chart, year, loveStar, isChild],
  );
  const readableCount = unlock ? sections.length : FREE_SECTION_COUNT;

  function scrollToSection(sectionIndex: number): void {
    const y = sectionOffsets.current[sectionIndex] - spacing.sm;
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <Screen
      eyebrow={profile.name}
      title={title}
      actions={!unlock && <PointBalanceChip />}
      footer={!unlock && <UnlockControls accessState={accessState} />}
      scrollRef={scrollRef}
    >
      {unlock && access !== 'unlocked' && (
        <BirthChangedCard unlockedBirth={birth} accessState={accessState} />
      )}
      <ReportHero subject={subject} birth={birth} pillars={chart.pillars} />
      {chart.isApproximate && <Notice tone="neutral" message={t('chart:approximate')} />}
      {isChild && <Notice tone="neutral" message={t('child')} />}
      <ContentsCard sections={sections} readableCount={readableCount} onSelect={scrollToSection} />
      {sections.slice(0, readableCount).map((section, sectionIndex) => (
        <Stack
          key={section.titleKey}
          onLayout={({ nativeEvent }) => {
            sectionOffsets.current[sectionIndex] = nativeEvent.layout.y;
          }}
        >
          <SectionCard section={section} chapterNumber={sectionIndex + 1} />
          {section.periods?.map(period => (
            <PeriodCard key={period.question.key} period={period} today={today} />
          ))}
        </Stack>
      ))}
      <Disclaimer />
    </Screen>
  );
}
