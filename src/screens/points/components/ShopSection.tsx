import { useQuery } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Stack } from '../../../components/atoms/Stack';
import { Notice } from '../../../components/molecules/Notice';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Billing } from '../../../services/billing';
import { OfferCard } from './OfferCard';
import { ProductList } from './ProductList';
import { QueryPlaceholder } from './QueryPlaceholder';
import { RestoreButton } from './RestoreButton';

type Props = { billing: Billing };

export function ShopSection({ billing }: Props): ReactElement {
  const { t } = useTranslation('points');
  const isMember = useAccount()?.isMember ?? false;
  const isOnline = useIsOnline();
  const {
    data: products,
    error,
    refetch,
  } = useQuery({
    queryKey: ['shopProducts'],
    queryFn: () => billing.listProducts(),
    enabled: isOnline,
  });
  const memberships = products?.filter(({ kind }) => kind === 'membership') ?? [];
  const packs = products?.filter(({ kind }) => kind === 'pack') ?? [];
  return (
    <Stack>
      <SectionTitle title={t('shop.title')} />
      {!products && (
        <QueryPlaceholder error={error} offlineMessage={t('shop.offline')} onRetry={refetch} />
      )}
      {products?.length === 0 && <Notice tone="neutral" message={t('shop.empty')} />}
      {memberships.length > 0 && (
        <OfferCard
          icon={Crown}
          title={isMember ? t('membership.activeTitle') : t('membership.title')}
          description={t('membership.description')}
        >
          <ProductList billing={billing} products={isMember ? [] : memberships} />
          <AppText variant="caption" color="onSurfaceVariant">
            {t('membership.terms')}
          </AppText>
        </OfferCard>
      )}
      {packs.length > 0 && (
        <OfferCard icon={Coins} title={t('packs.title')} description={t('packs.description')}>
          <ProductList billing={billing} products={packs} />
        </OfferCard>
      )}
      <RestoreButton billing={billing} />
    </Stack>
  );
}
