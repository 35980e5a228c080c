import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/molecules/ListRow';
import { ScoreBadge } from '../../../../components/molecules/ScoreBadge';
import { computeDailyFortune } from '../../../../features/fortune';
import { useFortuneSubject } from '../../../../hooks/useFortuneSubject';

type Props = { date: string };

/** The user's own total for a date, which opens its explanation. */
export function ScoreRow({ date }: Props): ReactElement | null {
  const { t } = useTranslation('almanac');
  const { navigate } = useNavigation();
  const subject = useFortuneSubject();
  if (!subject) {
    return null;
  }
  return (
    <ListRow
      leading={
        <ScoreBadge score={computeDailyFortune(subject.chart, date, subject.loveStar).total} />
      }
      title={t('day.score')}
      subtitle={t('day.scoreHint')}
      onPress={() => navigate('FortuneDay', { date })}
    />
  );
}
