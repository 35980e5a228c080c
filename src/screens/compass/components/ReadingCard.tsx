import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../../components/atoms/Card';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row, Stack } from '../../../components/atoms/Stack';
import { findMountain } from '../../../features/compass';
import { useServices } from '../../../hooks/useServices';
import type { CompassStore } from '../../../store/compassStore';
import { spacing } from '../../../theme';
import { FacingSummary } from './FacingSummary';
import { ManualHeadingField } from './ManualHeadingField';

type Props = { store: CompassStore };

export function ReadingCard({ store }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { triggerHaptic } = useServices();
  const sensorStatus = useStore(store, state => state.sensorStatus);
  const facing = useStore(store, state => findMountain(state.headingDegrees));
  const isLocked = useStore(store, state => state.measurement !== null);

  function toggleLock(): void {
    store.getState().toggleLock();
    triggerHaptic('selection');
  }

  return (
    <Card padding="sm">
      <Row gap="none" style={styles.summary}>
        <Stack isFlexible>{sensorStatus !== 'starting' && <FacingSummary facing={facing} />}</Stack>
        {sensorStatus !== 'unavailable' && (
          <IconButton
            icon={isLocked ? Lock : LockOpen}
            label={t(isLocked ? 'dial.unlock' : 'dial.lock')}
            isSelected={isLocked}
            isDisabled={sensorStatus === 'starting'}
            onPress={toggleLock}
          />
        )}
      </Row>
      {sensorStatus === 'unavailable' && <ManualHeadingField store={store} />}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { paddingLeft: spacing.xxs } });
