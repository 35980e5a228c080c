import { useTranslation } from 'react-i18next';

import {
  formatLunarGlyphs,
  isGeneralEntry,
  type Activity,
  type AlmanacDay,
} from '../../../features/almanac';
import type { LunarDate } from '../../../features/calendar';
import { formatPillar, getYearPillar } from '../../../features/cycle';
import { getTermId } from '../../../features/glossary';
import type { DoubleHour } from '../../../features/hours';
import { useGlyphConverter } from '../../../hooks/useGlyphConverter';
import { useLanguage } from '../../../hooks/useLanguage';
import { useTerms } from '../../../hooks/useTerms';
import type { ListKind } from '../activityLists';

type AlmanacText = {
  /** Chinese readers need no translation beside a glyph. */
  isChinese: boolean;
  joinList: (items: string[]) => string;
  formatLunarYear: (lunarDate: LunarDate) => string;
  formatLunarDate: (lunarDate: LunarDate) => string;
  formatHour: (hour: DoubleHour) => string;
  getAnimalName: (branch: number) => string;
  getEntryName: (kind: ListKind, activity: Activity) => string;
  /** Returns the names of the day's festival and solar term, where it has them. */
  listObservances: (day: AlmanacDay) => string[];
};

export function useAlmanacText(): AlmanacText {
  const { t } = useTranslation(['almanac', 'common']);
  const { getTermName } = useTerms();
  const convertGlyphs = useGlyphConverter();
  const isChinese = useLanguage().startsWith('zh');

  function getAnimalName(branch: number): string {
    return getTermName(getTermId('branch', branch));
  }

  return {
    isChinese,
    getAnimalName,
    joinList: items => items.join(t('common:listSeparator')),
    formatLunarYear: ({ year }) => {
      const pillar = getYearPillar(year);
      return t('month.year', {
        pillar: formatPillar(pillar),
        animal: getAnimalName(pillar.branch),
      });
    },
    formatLunarDate: lunarDate =>
      isChinese
        ? convertGlyphs(`农历${formatLunarGlyphs(lunarDate)}`)
        : t(lunarDate.isLeapMonth ? 'day.leapLunarDate' : 'day.lunarDate', lunarDate),
    formatHour: hour => t('hours.range', { start: hour.startTime, end: hour.endTime }),
    // Under Avoid, the name "Nothing else" would read as a double negative.
    getEntryName: (kind, activity) =>
      kind === 'avoids' && isGeneralEntry(activity)
        ? t(`avoidEntry.${activity}`)
        : t(`activity.${activity}`),
    listObservances: ({ festival, solarTerm }) => [
      ...(festival ? [t(`festival.${festival}`)] : []),
      ...(solarTerm ? [getTermName(`solarTerm.${solarTerm}`)] : []),
    ],
  };
}
