import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Stack';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import {
  ALMANAC_RANGE,
  createSearchRange,
  MAX_SEARCH_MONTH_COUNT,
  moveRangeStart,
  type DateRange,
} from '../../../../features/almanac';
import { DateButton } from './DateButton';

type Props = { range: DateRange; onChange: (range: DateRange) => void };

const PRESET_MONTH_COUNTS = [3, 6, 12, MAX_SEARCH_MONTH_COUNT];

export function RangeCard({ range, onChange }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { startDate, endDate } = range;
  const selectedMonthCount = PRESET_MONTH_COUNTS.find(
    monthCount => createSearchRange(startDate, monthCount).endDate === endDate,
  );
  return (
    <Card>
      <SectionTitle title={t('search.range')} />
      <Row gap="xs" canWrap>
        <DateButton
          label={t('search.startDate')}
          date={startDate}
          range={ALMANAC_RANGE}
          onChange={date => onChange(moveRangeStart(range, date))}
        />
        <DateButton
          label={t('search.endDate')}
          date={endDate}
          range={createSearchRange(startDate, MAX_SEARCH_MONTH_COUNT)}
          onChange={date => onChange({ startDate, endDate: date })}
        />
      </Row>
      <ChipGroup
        label={t('search.range')}
        options={PRESET_MONTH_COUNTS.map(count => ({
          value: count,
          label: t('search.months', { count }),
        }))}
        value={selectedMonthCount ?? null}
        onChange={monthCount => onChange(createSearchRange(startDate, monthCount))}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('search.rangeHint')}
      </AppText>
    </Card>
  );
}
