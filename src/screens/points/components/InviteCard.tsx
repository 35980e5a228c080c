import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Stack';
import { ResultNotice } from '../../../components/molecules/ResultNotice';
import { AWARD_POINTS } from '../../../features/points';
import { useServices } from '../../../hooks/useServices';
import { radius, spacing, useTheme } from '../../../theme';
import { OfferCard } from './OfferCard';

type Props = { referralCode: string };

export function InviteCard({ referralCode }: Props): ReactElement {
  const { t } = useTranslation('points');
  const { colors } = useTheme();
  const { copyText, sharing } = useServices();
  const [result, setResult] = useState<'copied' | 'shareFailed' | null>(null);
  const points = AWARD_POINTS.invite;

  function copyCode(): void {
    copyText(referralCode);
    setResult('copied');
  }

  function shareCode(): void {
    setResult(null);
    sharing
      .shareText(t('invite.message', { code: referralCode, points }))
      .catch(() => setResult('shareFailed'));
  }

  return (
    <OfferCard
      icon={Gift}
      title={t('invite.title')}
      description={t('invite.description', { points })}
    >
      <View style={[styles.codeBox, { backgroundColor: colors.surfaceContainer }]}>
        <AppText
          // The spaces make a screen reader spell the code.
          aria-label={t('invite.codeLabel', { code: [...referralCode].join(' ') })}
          variant="compactTitle"
          align="center"
          style={styles.code}
        >
          {referralCode}
        </AppText>
      </View>
      <Row gap="xs" canWrap>
        <Button
          variant="secondary"
          size="medium"
          icon={Copy}
          label={t('invite.copy')}
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          size="medium"
          icon={Share2}
          label={t('invite.share')}
          onPress={shareCode}
          style={styles.button}
        />
      </Row>
      {result && <ResultNotice message={t(`invite.${result}`)} isSuccess={result === 'copied'} />}
    </OfferCard>
  );
}

const styles = StyleSheet.create({
  codeBox: { borderRadius: radius.row, paddingVertical: spacing.sm },
  code: { letterSpacing: 2 },
  button: { flexGrow: 1 },
});
