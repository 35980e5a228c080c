import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components/molecules/EmptyState';
import { findStrictestFilter } from '../../../../features/almanac';
import { createQuery, type SearchDraft } from '../../searchDraft';

type Props = { draft: SearchDraft };

/** Names the filter that removed the most days, and returns to the form. */
export function NoMatchState({ draft }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { goBack } = useNavigation();
  const effect = findStrictestFilter(createQuery(draft));
  const message = effect
    ? t('empty.filter', { filter: t(`filter.${effect.filter}`), dayCount: effect.dayCount })
    : t('empty.almanac');
  return (
    <EmptyState
      icon={CalendarX}
      title={t('empty.title')}
      message={message}
      action={{ label: t('empty.action'), onPress: goBack }}
    />
  );
}
