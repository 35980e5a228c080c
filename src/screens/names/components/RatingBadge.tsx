import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/atoms/Badge';
import { getNumberRating } from '../../../features/names';

type Props = { number: number };

export function RatingBadge({ number }: Props): ReactElement {
  const { t } = useTranslation('names');
  const rating = getNumberRating(number);
  return (
    <Badge label={t(`ratings.${rating}`)} tone={rating === 'auspicious' ? 'gold' : 'neutral'} />
  );
}
