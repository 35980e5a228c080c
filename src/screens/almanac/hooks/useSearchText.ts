import { useTranslation } from 'react-i18next';

import {
  findEventActivities,
  listGoodHours,
  type AlmanacDay,
  type EventDate,
  type Exclusion,
  type RankingFactor,
} from '../../../features/almanac';
import { getTermId } from '../../../features/glossary';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTerms } from '../../../hooks/useTerms';
import type { SearchDraft } from '../searchDraft';
import { useAlmanacText } from './useAlmanacText';

type SearchText = {
  describeListing: (day: AlmanacDay) => string;
  describeFactor: (factor: RankingFactor) => string;
  describeExclusion: (day: AlmanacDay, exclusion: Exclusion) => string;
  listHourLabels: (day: AlmanacDay) => string[];
  createShareText: (eventDates: EventDate[]) => string;
};

export function useSearchText({ eventType, participants }: SearchDraft): SearchText {
  const { t } = useTranslation(['almanac', 'common']);
  const { formatDate } = useFormatters();
  const { getTermName } = useTerms();
  const { joinList, formatHour, formatLunarDate, getAnimalName } = useAlmanacText();
  const participantBranches = participants.map(participant => participant.branch);

  function formatParticipants(branches: number[]): string {
    const labels = participants
      .filter(({ branch }) => branches.includes(branch))
      .map(({ name, branch }) => {
        const animal = getAnimalName(branch);
        return name === null ? animal : t('participants.named', { name, animal });
      });
    return joinList(labels);
  }

  function describeListing(day: AlmanacDay): string {
    const names = findEventActivities(eventType, day.dos).map(key => t(`activity.${key}`));
    return t('factor.listed', { activities: joinList(names) });
  }

  function describeFactor(factor: RankingFactor): string {
    switch (factor.kind) {
      case 'officer':
        return t('factor.officer', { officer: getTermName(getTermId('officer', factor.officer)) });
      case 'symbols':
        return t('factor.symbols', {
          symbols: joinList(factor.symbols.map(key => t(`symbol.${key}`))),
        });
      default:
        return t(`factor.${factor.kind}`, { names: formatParticipants(factor.branches) });
    }
  }

  function describeExclusion(day: AlmanacDay, exclusion: Exclusion): string {
    return t(`exclusion.${exclusion}`, { names: formatParticipants([day.clashBranch]) });
  }

  function listHourLabels(day: AlmanacDay): string[] {
    return listGoodHours(day, participantBranches).map(formatHour);
  }

  function listDateLines({ day, factors }: EventDate): string[] {
    const hourLabels = listHourLabels(day);
    return [
      formatDate(day.date, 'full'),
      formatLunarDate(day.lunarDate),
      ...factors.map(describeFactor),
      hourLabels.length > 0 ? t('share.hours', { hours: joinList(hourLabels) }) : t('hours.none'),
    ];
  }

  function createShareText(eventDates: EventDate[]): string {
    const headingLines: string[] = [t('share.title', { event: t(`event.${eventType}`) })];
    if (participants.length > 0) {
      headingLines.push(
        t('share.participants', { names: formatParticipants(participantBranches) }),
      );
    }
    return [headingLines, ...eventDates.map(listDateLines), [t('common:disclaimer')]]
      .map(lines => lines.join('\n'))
      .join('\n\n');
  }

  return { describeListing, describeFactor, describeExclusion, listHourLabels, createShareText };
}
