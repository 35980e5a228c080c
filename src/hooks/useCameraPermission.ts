import { useCallback, useEffect, useState } from 'react';

import type { CameraPermission, CameraPosition } from '../services/camera';
import { useServices } from './useServices';

export type CameraStatus = CameraPermission | 'checking' | 'unavailable';

type CameraAccess = { status: CameraStatus; requestPermission: () => Promise<CameraStatus> };

/** Checks the camera on mount and on each return to the foreground. Only requestPermission prompts. */
export function useCameraPermission(position: CameraPosition): CameraAccess {
  const { camera, appState } = useServices();
  const [result, setResult] = useState<{ position: CameraPosition; status: CameraStatus }>();

  useEffect(() => {
    let isCurrent = true;
    async function checkStatus(): Promise<void> {
      const status = (await camera.hasDevice(position))
        ? await camera.checkPermission()
        : 'unavailable';
      if (isCurrent) {
        // On Android, a check reports a blocked permission as denied.
        setResult(previous => ({
          position,
          status: previous?.status === 'blocked' && status === 'denied' ? 'blocked' : status,
        }));
      }
    }
    void checkStatus();
    const unsubscribe = appState.subscribe(isForeground => {
      if (isForeground) {
        void checkStatus();
      }
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [camera, appState, position]);

  const requestPermission = useCallback(async (): Promise<CameraStatus> => {
    const status = (await camera.hasDevice(position))
      ? await camera.requestPermission()
      : 'unavailable';
    setResult({ position, status });
    return status;
  }, [camera, position]);

  return { status: result?.position === position ? result.status : 'checking', requestPermission };
}
