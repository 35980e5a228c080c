import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Stack';
import { PillarGlyphs } from '../../../../components/molecules/PillarGlyphs';
import type { AlmanacDay, EventType } from '../../../../features/almanac';
import { getTermId } from '../../../../features/glossary';
import { LIST_ICONS, LIST_KINDS, type ListKind } from '../../activityLists';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { DayHeading } from '../DayHeading';
import { IconLine } from '../IconLine';
import { LabelledTerm } from '../LabelledTerm';
import { UserClashNotice } from '../UserClashNotice';
import { EventVerdict } from './EventVerdict';

type Props = { day: AlmanacDay; eventType: EventType | null };

const MAX_ENTRY_COUNT = 4;

export function DaySummary({ day, eventType }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { navigate } = useNavigation();
  const { joinList, getEntryName } = useAlmanacText();

  function summarizeList(kind: ListKind): string {
    const names = day[kind].slice(0, MAX_ENTRY_COUNT).map(entry => getEntryName(kind, entry));
    const activities = names.length > 0 ? joinList(names) : t('day.emptyList');
    const hiddenCount = day[kind].length - names.length;
    return hiddenCount > 0 ? t('day.shortenedList', { activities, hiddenCount }) : activities;
  }

  return (
    <Card>
      <Row>
        <DayHeading day={day} format="weekdayDayMonth" />
        <PillarGlyphs pillar={day.dayPillar} size="medium" />
      </Row>
      <Row gap="xs" justify="space-between" align="flex-start" canWrap>
        <LabelledTerm label={t('day.officer')} termId={getTermId('officer', day.officer)} />
        <LabelledTerm label={t('day.mansion')} termId={getTermId('mansion', day.mansion)} />
        <LabelledTerm label={t('clash.title')} termId={getTermId('branch', day.clashBranch)} />
      </Row>
      {LIST_KINDS.map(kind => (
        <IconLine key={kind} {...LIST_ICONS[kind]}>
          <AppText variant="label">{t(`day.${kind}`)}</AppText>
          {'  '}
          {summarizeList(kind)}
        </IconLine>
      ))}
      {eventType && <EventVerdict day={day} eventType={eventType} />}
      <UserClashNotice day={day} />
      <Button
        variant="secondary"
        size="medium"
        label={t('day.open')}
        onPress={() => navigate('AlmanacDay', { date: day.date })}
      />
    </Card>
  );
}
