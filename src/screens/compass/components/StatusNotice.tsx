import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Tone } from '../../../components/atoms/tones';
import { Notice } from '../../../components/molecules/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCompassLabels } from '../../../hooks/useCompassLabels';
import {
  selectReadingStatus,
  type CompassStore,
  type ReadingStatus,
} from '../../../store/compassStore';
import { CalibrationPrompt } from './CalibrationPrompt';

type Props = { store: CompassStore };

const STATUS_TONES: Record<ReadingStatus, Tone> = {
  starting: 'neutral',
  manual: 'neutral',
  ready: 'neutral',
  locked: 'neutral',
  tilted: 'gold',
  nearBoundary: 'gold',
  lockedNearBoundary: 'gold',
  unsteady: 'gold',
};

export function StatusNotice({ store }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { formatDegrees } = useCompassLabels();
  const status = useStore(store, selectReadingStatus);
  const measurement = useStore(store, state => state.measurement);
  const needsCalibration = useStore(store, state => state.needsCalibration);
  const message = t(`status.${status}`, { spread: formatDegrees(measurement?.spreadDegrees ?? 0) });
  useAnnouncement(measurement ? message : null);

  return needsCalibration ? (
    <CalibrationPrompt />
  ) : (
    <Notice message={message} tone={STATUS_TONES[status]} />
  );
}
