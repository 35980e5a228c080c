import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeReferralCode } from '../../features/points';
import { useAccountState, useActiveAccount } from '../../hooks/useDataStores';
import { useSelfProfile } from '../../hooks/useSelfProfile';
import { Button } from '../atoms/Button';
import { Card } from '../atoms/Card';
import { Row } from '../atoms/Stack';
import { Notice } from '../molecules/Notice';
import { ReferralCodeField } from '../molecules/ReferralCodeField';

/** Reports the result for the referral code, and lets the user correct one that was not accepted. */
export function ReferralNotice(): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const local = useActiveAccount()?.local;
  const referralStatus = useAccountState(state => state.referralStatus);
  const submittedCode = useSelfProfile()?.referralCode ?? '';
  const [typedCode, setTypedCode] = useState<string | null>(null);
  const code = normalizeReferralCode(typedCode ?? submittedCode);

  if (!local || referralStatus === 'none') {
    return null;
  }

  const dismissStatus = (): void => local.dismissReferralStatus();
  const submitCode = (): void => local.submitReferralCode(code);

  if (referralStatus === 'applied') {
    const action = { label: t('common:actions.close'), onPress: dismissStatus };
    return <Notice icon={Gift} message={t('referral.applied')} action={action} />;
  }
  return (
    <Card>
      <ReferralCodeField
        label={t('referral.code')}
        value={typedCode ?? submittedCode}
        error={code === submittedCode ? t(`referral.${referralStatus}`) : null}
        onChangeText={setTypedCode}
        onSubmitEditing={submitCode}
      />
      <Row justify="flex-end" gap="xs" canWrap>
        <Button variant="text" size="medium" label={t('referral.skip')} onPress={dismissStatus} />
        <Button
          size="medium"
          label={t('referral.apply')}
          isDisabled={code === ''}
          onPress={submitCode}
        />
      </Row>
    </Card>
  );
}
