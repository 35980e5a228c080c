import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Row, Stack } from '../../../components/atoms/Stack';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { CheckInButton } from '../../../components/organisms/CheckInButton';
import type { Account } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePoints } from '../../../hooks/usePoints';
import { useServices } from '../../../hooks/useServices';
import { getLocalDate } from '../../../services/device';

type Props = { account: Account };

export function BalanceHero({ account: { isMember, membershipUntil } }: Props): ReactElement {
  const { t } = useTranslation('points');
  const { clock } = useServices();
  const { formatDate, formatNumber } = useFormatters();
  const { pointBalance, pendingPoints } = usePoints();
  return (
    <HeroCard watermark="财">
      <Stack accessible gap="xxs">
        <AppText variant="eyebrow" color="secondary">
          {t('balance.title')}
        </AppText>
        <Row canWrap>
          <AppText testID="point-balance" variant="display">
            {formatNumber(pointBalance)}
          </AppText>
          {pendingPoints > 0 && (
            <Badge
              tone="gold"
              label={t('balance.pending', { points: formatNumber(pendingPoints) })}
            />
          )}
        </Row>
        {isMember && membershipUntil !== null && (
          <AppText variant="label" color="secondary">
            {t('membership.activeUntil', {
              date: formatDate(getLocalDate(clock, membershipUntil)),
            })}
          </AppText>
        )}
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {isMember ? t('membership.description') : t('balance.description')}
        </AppText>
      </Stack>
      <CheckInButton />
    </HeroCard>
  );
}
