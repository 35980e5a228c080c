import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraViewProps, Photo } from '../../src/services/camera';
import { BLANK_PHOTO } from '../../test/fakes/blankPhoto';
import { encodeCanvasPhoto } from './encodeCanvasPhoto';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/** Shows the webcam. Without one the view stays empty, so that overlays can still be previewed. */
export function BrowserCameraView({
  ref,
  position,
  isActive,
  style,
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return undefined;
    }
    const stream = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: position === 'front' ? 'user' : 'environment' } })
      .catch(() => null);
    stream.then(openedStream => {
      video.srcObject = openedStream;
    });
    return () => {
      stream.then(openedStream => openedStream?.getTracks().forEach(track => track.stop()));
    };
  }, [isActive, position]);

  useImperativeHandle(ref, () => ({
    async capturePhoto(): Promise<Photo> {
      return videoRef.current?.srcObject ? encodeCanvasPhoto(videoRef.current) : BLANK_PHOTO;
    },
  }));

  return (
    <View testID="camera-view" style={style}>
      <video ref={videoRef} autoPlay muted playsInline style={VIDEO_STYLE} />
    </View>
  );
}
