import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Notice } from '../../../../components/molecules/Notice';
import type { EventDate } from '../../../../features/almanac';
import { useServices } from '../../../../hooks/useServices';
import { useSearchText } from '../../hooks/useSearchText';
import type { SearchDraft } from '../../searchDraft';

type Props = { draft: SearchDraft; eventDates: EventDate[]; shortlist: string[] };

const DEFAULT_SHARE_COUNT = 5;

/** Shares the shortlisted dates as text, or the best ones while the shortlist is empty. */
export function ShareButton({ draft, eventDates, shortlist }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { sharing } = useServices();
  const { createShareText } = useSearchText(draft);
  const [hasFailed, setHasFailed] = useState(false);
  const hasShortlist = shortlist.length > 0;

  function shareDates(): void {
    const sharedDates = hasShortlist
      ? eventDates.filter(({ date }) => shortlist.includes(date))
      : eventDates.slice(0, DEFAULT_SHARE_COUNT);
    setHasFailed(false);
    sharing.shareText(createShareText(sharedDates)).catch(() => setHasFailed(true));
  }

  return (
    <>
      {hasFailed && <Notice tone="error" message={t('results.shareFailed')} />}
      <Button
        icon={Share2}
        label={
          hasShortlist
            ? t('results.shareShortlist', { dayCount: shortlist.length })
            : t('results.shareBest')
        }
        onPress={shareDates}
      />
    </>
  );
}
