import { useNavigation } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Glyph } from '../../../../components/atoms/Glyph';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { getCellGlyphs, listMonthDays } from '../../../../features/almanac';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useAlmanacText } from '../../hooks/useAlmanacText';

type Props = { date: string };

/** Replace the glyphs where those would repeat the title. */
const OBSERVANCE_ICONS = { festival: MoonStar, solarTerm: Sun };

/** The festivals and solar terms of the month that contains date. */
export function ObservanceList({ date }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  const { isChinese, listObservances } = useAlmanacText();
  const days = listMonthDays(date).filter(day => day.festival || day.solarTerm);
  return (
    <>
      <SectionTitle title={t('month.observances')} />
      {days.map(day => (
        <ListRow
          key={day.date}
          icon={isChinese ? OBSERVANCE_ICONS[day.festival ? 'festival' : 'solarTerm'] : undefined}
          leading={
            <Glyph aria-hidden color={day.festival ? 'primary' : 'secondary'}>
              {getCellGlyphs(day)}
            </Glyph>
          }
          title={listObservances(day).join(' · ')}
          subtitle={formatDate(day.date, 'weekdayDayMonth')}
          onPress={() => navigate('AlmanacDay', { date: day.date })}
        />
      ))}
    </>
  );
}
