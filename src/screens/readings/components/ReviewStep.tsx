import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Stack } from '../../../components/atoms/Stack';
import { Notice } from '../../../components/molecules/Notice';
import { Screen } from '../../../components/organisms/Screen';
import { READING_PRICE_POINTS } from '../../../features/points';
import type { PhotoReadingKind } from '../../../features/readings';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePoints } from '../../../hooks/usePoints';
import type { Photo } from '../../../services/camera';
import type { SubmissionState } from '../hooks/usePhotoSubmission';
import { PhotoFrame } from './PhotoFrame';

type Props = {
  kind: PhotoReadingKind;
  photo: Photo;
  state: SubmissionState;
  onSubmit: () => void;
  onRetake: () => void;
};

export function ReviewStep({ kind, photo, state, onSubmit, onRetake }: Props): ReactElement {
  const { t } = useTranslation('photo');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { pointBalance, pendingPoints } = usePoints();
  const isMember = useAccount()?.isMember ?? false;
  const isOnline = useIsOnline();
  const isSending = state.status === 'sending';
  // Pending points count, because the outbox is sent before the photo.
  const shortfall = isMember ? 0 : READING_PRICE_POINTS - pointBalance - pendingPoints;

  function renderFooter(): ReactElement {
    if (state.status === 'needs_retake') {
      return (
        <>
          <Notice tone="error" message={state.message} />
          <Button icon={Camera} label={t('review.retake')} onPress={onRetake} />
        </>
      );
    }
    // Offline, the stored balance may be out of date, and the offline message takes precedence.
    if (shortfall > 0 && isOnline && !isSending) {
      return (
        <>
          <Notice icon={Coins} message={t('review.shortfall', { count: shortfall })} />
          <Button label={t('review.earnPoints')} onPress={() => navigation.navigate('Points')} />
        </>
      );
    }
    const submitLabel = isMember
      ? t('review.submitFree')
      : t('review.submit', { count: READING_PRICE_POINTS });
    return (
      <>
        {state.status === 'failed' && <Notice tone="error" message={state.message} />}
        <Button
          variant="gold"
          label={isSending ? t('review.measuring') : submitLabel}
          isLoading={isSending}
          onPress={onSubmit}
        />
      </>
    );
  }

  const retakeButton = state.status !== 'needs_retake' && (
    <Button
      variant="secondary"
      size="medium"
      icon={Camera}
      label={t('review.retake')}
      isDisabled={isSending}
      onPress={onRetake}
    />
  );

  return (
    <Screen
      eyebrow={t(`${kind}.title`)}
      title={t('review.title')}
      actions={retakeButton}
      footer={renderFooter()}
    >
      <PhotoFrame photo={photo} label={t('review.photoLabel')} style={styles.photo} />
      <Stack gap="xxs">
        {!isMember && (
          <AppText variant="label">
            {state.status === 'needs_retake'
              ? t('review.notCharged')
              : t('review.balance', { balance: formatNumber(pointBalance) })}
          </AppText>
        )}
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('review.privacy')}
        </AppText>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, minHeight: 128 } });
