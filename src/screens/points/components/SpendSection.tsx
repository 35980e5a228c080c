import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/atoms/Stack';
import { ListRow } from '../../../components/molecules/ListRow';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { READING_PRICE_POINTS, REPORT_PRICE_POINTS } from '../../../features/points';
import { SELF_PROFILE_ID } from '../../../features/records';

type Props = { isMember: boolean };

export function SpendSection({ isMember }: Props): ReactElement {
  const { t } = useTranslation('points');
  const { navigate } = useNavigation();
  const formatPrice = (points: number): string =>
    isMember ? t('spend.included') : t('amount', { points });
  return (
    <Stack>
      <SectionTitle title={t('spend.title')} />
      <ListRow
        icon={ScrollText}
        title={t('ledger.reasons.report')}
        subtitle={formatPrice(REPORT_PRICE_POINTS)}
        onPress={() => navigate('Reports', { profileId: SELF_PROFILE_ID })}
      />
      <ListRow
        icon={Hand}
        title={t('ledger.reasons.reading')}
        subtitle={formatPrice(READING_PRICE_POINTS)}
        onPress={() => navigate('Readings')}
      />
    </Stack>
  );
}
