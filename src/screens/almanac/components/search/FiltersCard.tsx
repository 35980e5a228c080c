import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { Checkbox } from '../../../../components/molecules/Checkbox';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { DAY_FILTERS, type DayFilter } from '../../../../features/almanac';
import { useTerms } from '../../../../hooks/useTerms';
import { toggleItem } from '../../toggleItem';

type Props = { filters: DayFilter[]; onChange: (filters: DayFilter[]) => void };

export function FiltersCard({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { getTermDefinition } = useTerms();
  const descriptions: Record<DayFilter, string> = {
    year_breaker: getTermDefinition('concept.year_breaker'),
    seventh_month: t('filterHint.seventh_month'),
    sanniang: getTermDefinition('concept.sanniang_days'),
    weekday: t('filterHint.weekday'),
  };
  return (
    <Card>
      <SectionTitle title={t('search.filters')} />
      {DAY_FILTERS.map(filter => (
        <Checkbox
          key={filter}
          label={t(`filter.${filter}`)}
          description={descriptions[filter]}
          isChecked={filters.includes(filter)}
          onChange={() => onChange(toggleItem(filters, filter))}
        />
      ))}
    </Card>
  );
}
