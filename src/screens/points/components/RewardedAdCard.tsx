import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { ResultNotice } from '../../../components/molecules/ResultNotice';
import { AWARD_POINTS, DAILY_AD_LIMIT } from '../../../features/points';
import { useOnlineAction } from '../../../hooks/useOnlineAction';
import { usePoints } from '../../../hooks/usePoints';
import type { Ads } from '../../../services/ads';
import { OfferCard } from './OfferCard';

type Props = { ads: Ads };

export function RewardedAdCard({ ads }: Props): ReactElement {
  const { t } = useTranslation('points');
  const { adCountToday, claimAdReward } = usePoints();
  const remainingCount = Math.max(0, DAILY_AD_LIMIT - adCountToday);
  const adAction = useOnlineAction(async () => {
    const result = await ads.showRewarded();
    if (result === 'rewarded') {
      claimAdReward();
    }
    return result;
  });
  const noticeKey = remainingCount === 0 ? 'limit' : adAction.result;
  return (
    <OfferCard
      icon={CirclePlay}
      title={t('ads.title')}
      description={t('ads.remaining', { remaining: remainingCount, limit: DAILY_AD_LIMIT })}
    >
      <Button
        variant="secondary"
        size="medium"
        label={t('ads.action', { points: AWARD_POINTS.ad })}
        isDisabled={remainingCount === 0}
        isLoading={adAction.isPending}
        onPress={adAction.runAction}
      />
      {noticeKey && (
        <ResultNotice message={t(`ads.${noticeKey}`)} isSuccess={noticeKey === 'rewarded'} />
      )}
      {adAction.errorMessage !== null && <Notice tone="error" message={adAction.errorMessage} />}
    </OfferCard>
  );
}
