import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { Notice } from '../../../components/molecules/Notice';
import { useFailureMessage } from '../../../hooks/useFailureMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { toBackendError } from '../../../services/firebase/errors';

type Props = { error: Error | null; offlineMessage: string; onRetry: () => void };

const SKELETON_HEIGHT = 68;

/** The offline, error or loading state of content that needs a connection. */
export function QueryPlaceholder({ error, offlineMessage, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = useFailureMessage(error && toBackendError(error).reason);
  if (!isOnline) {
    return <Notice tone="neutral" icon={WifiOff} message={offlineMessage} />;
  }
  if (errorMessage) {
    return (
      <Notice
        tone="error"
        message={errorMessage}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    );
  }
  return <Skeleton height={SKELETON_HEIGHT} />;
}
