import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/molecules/Notice';
import {
  findBoundaryNotices,
  type BirthInput,
  type BoundaryNotice,
  type PillarChange,
} from '../../../features/chart';
import { formatPillar, type Pillar } from '../../../features/cycle';
import { getTermId } from '../../../features/glossary';
import { usePreferences } from '../../../hooks/usePreferences';
import { useTerms } from '../../../hooks/useTerms';

type Props = { birth: BirthInput };

type NoticeContent = { message: string; action?: { label: string; onPress: () => void } };

const WORD_JOINER = '\u2060';

function formatUnbreakablePillar(pillar: Pillar): string {
  return [...formatPillar(pillar)].join(WORD_JOINER);
}

/** Explains each way in which another source could arrive at different pillars. */
export function BoundaryNotices({ birth }: Props): ReactElement {
  const { t } = useTranslation('chart', { keyPrefix: 'notices' });
  const { getTermName } = useTerms();
  const { updatePreferences } = usePreferences();
  const notices = findBoundaryNotices(birth);

  function getSolarTermName(termIndex: number): string {
    return getTermName(getTermId('solarTerm', termIndex));
  }

  function describeCause(notice: BoundaryNotice): NoticeContent {
    switch (notice.kind) {
      case 'time_basis':
        return {
          message: t(`${notice.timeBasis}.message`),
          action: {
            label: t(`${notice.timeBasis}.action`),
            onPress: () => updatePreferences({ timeBasis: notice.timeBasis }),
          },
        };
      case 'day_boundary':
        return {
          message: t(`${notice.dayBoundary}.message`),
          action: {
            label: t(`${notice.dayBoundary}.action`),
            onPress: () => updatePreferences({ dayBoundary: notice.dayBoundary }),
          },
        };
      case 'near_hour':
        return { message: t('nearHour', { count: notice.distanceMin }) };
      case 'near_term':
        return {
          message: t('nearTerm', {
            count: notice.distanceMin,
            term: getSolarTermName(notice.termIndex),
          }),
        };
      case 'term_on_date':
        return {
          message: t(`termOnDate.${notice.alternativeSide}`, {
            term: getSolarTermName(notice.termIndex),
            time: notice.clockTime,
          }),
        };
    }
  }

  function describeChange({ position, current, alternative }: PillarChange): string {
    return t('change', {
      pillar: getTermName(`concept.${position}_pillar`),
      current: formatUnbreakablePillar(current),
      alternative: formatUnbreakablePillar(alternative),
    });
  }

  return (
    <>
      {notices.map(notice => {
        const { message, action } = describeCause(notice);
        const lines = [message, ...notice.changes.map(describeChange)];
        return (
          <Notice key={notice.kind} tone="neutral" message={lines.join('\n')} action={action} />
        );
      })}
    </>
  );
}
