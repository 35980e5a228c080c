import { useTranslation } from 'react-i18next';

import { useChart } from '../../../hooks/useChart';
import { useSelfProfile } from '../../../hooks/useSelfProfile';
import { useAlmanacText } from './useAlmanacText';

/** The year branches whose clash days are marked, and the name of the mark. */
export type ClashMark = { branches: number[]; label: string };

/** Returns the mark of the days that clash with the user's year pillar, or null during sign-out. */
export function useUserClash(): ClashMark | null {
  const { t } = useTranslation('almanac');
  const { getAnimalName } = useAlmanacText();
  const chart = useChart(useSelfProfile());
  if (!chart) {
    return null;
  }
  const { branch } = chart.pillars[0];
  return { branches: [branch], label: t('clash.withUser', { animal: getAnimalName(branch) }) };
}
