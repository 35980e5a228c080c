import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Stack';
import { Notice } from '../../../../components/molecules/Notice';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { ACTIVITY_GLYPHS, isGeneralEntry, type Activity } from '../../../../features/almanac';
import { LIST_ICONS, type ListKind } from '../../activityLists';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { EntryTags } from './EntryTags';

type Props = { kind: ListKind; activities: readonly Activity[] };

/** A do or avoid list, with an explanation of each entry that describes the whole day. */
export function ActivityCard({ kind, activities }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { getEntryName } = useAlmanacText();
  return (
    <Card>
      <Row gap="xs">
        <Icon {...LIST_ICONS[kind]} size="largeIcon" />
        <SectionTitle title={t(`day.${kind}`)} />
      </Row>
      <EntryTags
        entries={activities.map(activity => ({
          glyph: ACTIVITY_GLYPHS[activity],
          name: getEntryName(kind, activity),
        }))}
      />
      {activities.filter(isGeneralEntry).map(entry => (
        <Notice key={entry} tone="neutral" message={t(`entryMeaning.${entry}`)} />
      ))}
    </Card>
  );
}
