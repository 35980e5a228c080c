import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Stack';
import { PillarGlyphs } from '../../../../components/molecules/PillarGlyphs';
import type { EventDate } from '../../../../features/almanac';
import { useFormatters } from '../../../../hooks/useFormatters';
import { sizes } from '../../../../theme';
import { LIST_ICONS } from '../../activityLists';
import { useSearchText } from '../../hooks/useSearchText';
import type { SearchDraft } from '../../searchDraft';
import { IconLine } from '../IconLine';
import { DayLink } from './DayLink';

type Props = {
  draft: SearchDraft;
  eventDate: EventDate;
  /** 1 is the best date. */
  rank: number;
  isShortlisted: boolean;
  onToggleShortlist: () => void;
};

export function EventDateCard({
  draft,
  eventDate,
  rank,
  isShortlisted,
  onToggleShortlist,
}: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { formatDate, formatDelta } = useFormatters();
  const { describeListing, describeFactor, listHourLabels } = useSearchText(draft);
  const { day, factors } = eventDate;
  const hourLabels = listHourLabels(day);
  return (
    <Card gap="xs">
      <Row justify="space-between">
        <Row gap="xs" isFlexible>
          <Badge tone="gold" label={t('results.rank', { rank })} />
          <PillarGlyphs pillar={day.dayPillar} />
        </Row>
        <IconButton
          icon={Star}
          label={t('results.shortlist', { date: formatDate(day.date) })}
          isSelected={isShortlisted}
          onPress={onToggleShortlist}
        />
      </Row>
      <DayLink day={day} />
      <IconLine {...LIST_ICONS.dos}>{describeListing(day)}</IconLine>
      {factors.map(factor => (
        <Row key={factor.kind} accessible gap="xs" align="flex-start">
          <AppText
            variant="label"
            color={factor.points > 0 ? 'wood' : 'onSurfaceVariant'}
            style={styles.points}
          >
            {formatDelta(factor.points)}
          </AppText>
          <AppText variant="bodySmall">{describeFactor(factor)}</AppText>
        </Row>
      ))}
      <AppText variant="caption" color="onSurfaceVariant">
        {t(hourLabels.length > 0 ? 'hours.good' : 'hours.none')}
      </AppText>
      <Row gap="xxs" canWrap>
        {hourLabels.map(label => (
          <Badge key={label} label={label} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ points: { flexShrink: 0, minWidth: sizes.icon } });
