import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components/molecules/Notice';
import { findListExclusion, type AlmanacDay, type EventType } from '../../../../features/almanac';

type Props = { day: AlmanacDay; eventType: EventType };

/** What the do and avoid lists of a day say about an event. */
export function EventVerdict({ day, eventType }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const event = t(`event.${eventType}`);
  const exclusion = findListExclusion(day, eventType);
  if (exclusion === null) {
    return <Notice icon={Check} message={t('verdict.suitable', { event })} />;
  }
  const lines = [t('verdict.excluded', { event }), t(`exclusion.${exclusion}`)];
  return <Notice tone="neutral" message={lines.join('\n')} />;
}
