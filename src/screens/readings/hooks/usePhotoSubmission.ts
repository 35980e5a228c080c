import { useTranslation } from 'react-i18next';

import {
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  parseReadingText,
  type PhotoReadingKind,
  type ReadingOverlay,
} from '../../../features/readings';
import { useBackend } from '../../../hooks/useBackend';
import { useLanguage } from '../../../hooks/useLanguage';
import { useOnlineAction } from '../../../hooks/useOnlineAction';
import type { Photo } from '../../../services/camera';

/** After `failed` the same photo can be sent again; after `needs_retake` it cannot. */
export type SubmissionState =
  | { status: 'idle' | 'sending' }
  | { status: 'failed' | 'needs_retake'; message: string }
  | { status: 'done'; text: string; overlay: ReadingOverlay | null };

type PhotoSubmission = {
  state: SubmissionState;
  submitPhoto: (photo: Photo) => void;
  resetSubmission: () => void;
};

export function usePhotoSubmission(kind: PhotoReadingKind): PhotoSubmission {
  const { t } = useTranslation('photo');
  const language = useLanguage();
  const { submitReading } = useBackend();
  const { runAction, resetAction, isPending, result, error, errorMessage } = useOnlineAction(
    (photo: Photo) => submitReading({ kind, image: photo.base64, language }),
  );

  function getState(): SubmissionState {
    if (result?.reading.text) {
      const { status, text } = result.reading;
      return status === 'done'
        ? { status, text, overlay: result.overlay }
        : { status: 'needs_retake', message: parseReadingText(text)[0].body };
    }
    if (error?.reason === 'rejected') {
      const limits = { megabytes: MAX_PHOTO_MEGABYTES, megapixels: MAX_PHOTO_MEGAPIXELS };
      return { status: 'needs_retake', message: t('review.invalidFile', limits) };
    }
    if (errorMessage) {
      return {
        status: 'failed',
        message: error?.reason === 'daily_limit' ? t('review.dailyLimit') : errorMessage,
      };
    }
    return { status: isPending ? 'sending' : 'idle' };
  }

  return { state: getState(), submitPhoto: runAction, resetSubmission: resetAction };
}
