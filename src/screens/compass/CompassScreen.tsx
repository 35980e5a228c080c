import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Grid from 'lucide-react-native/icons/grid-3x3';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/atoms/Button';
import { DeferredContent } from '../../components/atoms/DeferredContent';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Stack';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { Notice } from '../../components/molecules/Notice';
import { CameraPermissionNotice } from '../../components/organisms/CameraPermissionNotice';
import { Screen } from '../../components/organisms/Screen';
import type { Profile } from '../../features/records';
import { useChart } from '../../hooks/useChart';
import { useSelfProfile } from '../../hooks/useSelfProfile';
import { selectChosenFacing } from '../../store/compassStore';
import { ArView } from './components/ar/ArView';
import { Luopan } from './components/dial/Luopan';
import { GuideSheet } from './components/GuideSheet';
import { KuaDirectionsCard } from './components/KuaDirectionsCard';
import { ReadingCard } from './components/ReadingCard';
import { StatusNotice } from './components/StatusNotice';
import { useArMode } from './hooks/useArMode';
import { useCompassStore } from './hooks/useCompassStore';

export function CompassScreen(): ReactElement | null {
  const profile = useSelfProfile();
  return profile ? <CompassContent profile={profile} /> : null;
}

function CompassContent({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('compass');
  const navigation = useNavigation();
  const { kuaNumber } = useChart(profile);
  const store = useCompassStore();
  const hasSensor = useStore(store, state => state.sensorStatus !== 'unavailable');
  const ar = useArMode(hasSensor);
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  function openFlyingStars(): void {
    navigation.navigate('FlyingStars', { measurement: selectChosenFacing(store.getState()) });
  }

  if (ar.status === 'on') {
    return <ArView store={store} onClose={ar.closeAr} onCameraError={ar.reportCameraError} />;
  }

  return (
    <Screen
      eyebrow={t('eyebrow')}
      title={t('title')}
      actions={
        <IconButton icon={BookOpen} label={t('guide.title')} onPress={() => setIsGuideOpen(true)} />
      }
    >
      <Luopan store={store} kuaNumber={kuaNumber} />
      <ReadingCard store={store} />
      <StatusNotice store={store} />
      {ar.status === 'needs_permission' && (
        <CameraPermissionNotice status={ar.permissionStatus} onRequestPermission={ar.openAr} />
      )}
      {ar.status === 'camera_failed' && <Notice message={t('ar.cameraFailed')} tone="error" />}
      <Row canWrap>
        <Button
          label={t('stars.title')}
          icon={Grid}
          onPress={openFlyingStars}
          style={styles.button}
        />
        {hasSensor && (
          <Button
            label={t('ar.open')}
            icon={Camera}
            variant="secondary"
            onPress={ar.openAr}
            style={styles.button}
          />
        )}
      </Row>
      <DeferredContent>
        <KuaDirectionsCard store={store} kuaNumber={kuaNumber} />
        <Disclaimer />
      </DeferredContent>
      <GuideSheet isOpen={isGuideOpen} onClose={() => setIsGuideOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
