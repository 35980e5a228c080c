import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import Hand from 'lucide-react-native/icons/hand';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { ListRow } from '../../../components/molecules/ListRow';
import type { PointEntry, PointReason } from '../../../features/points';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { getLocalDate } from '../../../services/device';

type Props = { entry: PointEntry };

const REASON_ICONS: Record<PointReason, LucideIcon> = {
  checkin: CalendarCheck,
  profile: UserRoundCheck,
  ad: CirclePlay,
  invite: Gift,
  report: ScrollText,
  reading: Hand,
  purchase: Coins,
};

export const LedgerRow = memo(function LedgerRow({ entry }: Props): ReactElement {
  const { t } = useTranslation('points');
  const { clock } = useServices();
  const { formatDate, formatDelta } = useFormatters();
  return (
    <View accessible>
      <ListRow
        icon={REASON_ICONS[entry.reason]}
        title={t(`ledger.reasons.${entry.reason}`)}
        subtitle={formatDate(entry.localDate ?? getLocalDate(clock, entry.createdAt), 'medium')}
        trailing={
          <AppText variant="bodyStrong" color={entry.delta > 0 ? 'secondary' : 'onSurfaceVariant'}>
            {formatDelta(entry.delta)}
          </AppText>
        }
      />
    </View>
  );
});
