import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraStatus } from '../../hooks/useCameraPermission';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../molecules/Notice';

type Props = { status: CameraStatus; onRequestPermission: () => void };

/** Explains why the camera cannot be used, with the action that resolves it. */
export function CameraPermissionNotice({
  status,
  onRequestPermission,
}: Props): ReactElement | null {
  const { t } = useTranslation('photo');
  const { camera } = useServices();
  if (status === 'checking' || status === 'granted') {
    return null;
  }
  const actions = {
    denied: { label: t('camera.allow'), onPress: onRequestPermission },
    blocked: { label: t('camera.openSettings'), onPress: () => camera.openSettings() },
    unavailable: undefined,
  };
  return <Notice icon={CameraOff} message={t(`camera.${status}`)} action={actions[status]} />;
}
