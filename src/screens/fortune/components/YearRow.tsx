import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/molecules/Notice';
import { computeYearlyFortune } from '../../../features/fortune';
import type { FortuneSubject } from '../../../hooks/useFortuneSubject';
import type { ColorRole } from '../../../theme';
import { PeriodRow } from './PeriodRow';

type Props = {
  subject: FortuneSubject;
  solarYear: number;
  isComparing: boolean;
  selectedYear: number | null;
  onPress: (solarYear: number) => void;
  background?: ColorRole;
};

export function YearRow({
  subject: { chart, loveStar },
  solarYear,
  isComparing,
  selectedYear,
  onPress,
  background,
}: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const fortune = useMemo(
    () => computeYearlyFortune(chart, solarYear, loveStar),
    [chart, solarYear, loveStar],
  );
  const isSelected = solarYear === selectedYear;
  return (
    <>
      <PeriodRow
        title={String(solarYear)}
        fortune={fortune}
        isChecked={isComparing ? isSelected : undefined}
        background={background}
        onPress={() => onPress(solarYear)}
      />
      {isSelected && <Notice message={t('years.selectSecond', { year: solarYear })} />}
    </>
  );
}
