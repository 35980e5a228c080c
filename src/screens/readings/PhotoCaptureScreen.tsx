import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Screen } from '../../components/organisms/Screen';
import type { PhotoReadingKind } from '../../features/readings';
import type { Photo } from '../../services/camera';
import { CaptureStep } from './components/CaptureStep';
import { MeasuredPhoto } from './components/MeasuredPhoto';
import { ReadingArticle } from './components/ReadingArticle';
import { ReviewStep } from './components/ReviewStep';
import { usePhotoSubmission } from './hooks/usePhotoSubmission';

type Props = StaticScreenProps<{ kind: PhotoReadingKind }>;

/** Capture, review and result are one route, so that the photo never enters navigation state. */
export function PhotoCaptureScreen({ route }: Props): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation(['photo', 'common']);
  const navigation = useNavigation();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const { state, submitPhoto, resetSubmission } = usePhotoSubmission(kind);

  function discardPhoto(): void {
    resetSubmission();
    setPhoto(null);
  }

  if (!photo) {
    return <CaptureStep kind={kind} onCapture={setPhoto} />;
  }
  if (state.status !== 'done') {
    return (
      <ReviewStep
        kind={kind}
        photo={photo}
        state={state}
        onSubmit={() => submitPhoto(photo)}
        onRetake={discardPhoto}
      />
    );
  }
  const { text, overlay } = state;
  return (
    <Screen eyebrow={t('readings.title')} title={t(`${kind}.title`)}>
      <ReadingArticle
        kind={kind}
        text={text}
        illustration={overlay && <MeasuredPhoto photo={photo} overlay={overlay} />}
      />
      {overlay && <Notice tone="neutral" icon={ShieldCheck} message={t('result.photoNote')} />}
      <Button label={t('common:actions.done')} onPress={navigation.goBack} />
    </Screen>
  );
}
