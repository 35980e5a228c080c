import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/atoms/Stack';
import { SectionTitle } from '../../components/molecules/SectionTitle';
import { ListScreen } from '../../components/organisms/ListScreen';
import { ReferralNotice } from '../../components/organisms/ReferralNotice';
import { SyncNotice } from '../../components/organisms/SyncNotice';
import { useAccount } from '../../hooks/useAccount';
import { useBilling } from '../../hooks/useBilling';
import { useServices } from '../../hooks/useServices';
import { BalanceHero } from './components/BalanceHero';
import { InviteCard } from './components/InviteCard';
import { LedgerFooter } from './components/LedgerFooter';
import { LedgerRow } from './components/LedgerRow';
import { RewardedAdCard } from './components/RewardedAdCard';
import { ShopSection } from './components/ShopSection';
import { SpendSection } from './components/SpendSection';
import { useLedger } from './useLedger';

export function PointsScreen(): ReactElement | null {
  const { t } = useTranslation('points');
  const { ads } = useServices();
  const account = useAccount();
  const billing = useBilling();
  const ledger = useLedger();
  if (!account) {
    return null;
  }
  return (
    <ListScreen
      testID="ledger"
      eyebrow={t('eyebrow')}
      title={billing ? t('titleWithShop') : t('title')}
      data={ledger.entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <LedgerRow entry={item} />}
      onEndReached={ledger.loadNextPage}
      ListFooterComponent={<LedgerFooter ledger={ledger} />}
    >
      <Stack gap="lg">
        <Stack>
          <BalanceHero account={account} />
          <SyncNotice />
          <ReferralNotice />
        </Stack>
        <Stack>
          <SectionTitle title={t('earnTitle')} />
          {ads && <RewardedAdCard ads={ads} />}
          <InviteCard referralCode={account.referralCode} />
        </Stack>
        <SpendSection isMember={account.isMember} />
        {billing && <ShopSection billing={billing} />}
        <SectionTitle title={t('ledger.title')} />
      </Stack>
    </ListScreen>
  );
}
