import { useState, type CSSProperties, type ReactElement } from 'react';

import { normalizeDegrees } from '../../src/features/compass';
import type { CameraPermission } from '../../src/services/camera';
import type { FakeCamera } from '../../test/fakes/FakeCamera';
import type { FakeCompass } from '../../test/fakes/FakeCompass';

type Props = {
  compass: FakeCompass;
  camera: FakeCamera;
};

const INITIAL_SETTINGS = {
  headingDegrees: 0,
  isTilted: false,
  isCameraVertical: false,
  hasLowAccuracy: false,
  isSensorMissing: false,
};

const CHECKBOXES = [
  { key: 'isTilted', label: 'Tilted' },
  { key: 'isCameraVertical', label: 'Camera vertical' },
  { key: 'hasLowAccuracy', label: 'Low accuracy' },
  { key: 'isSensorMissing', label: 'No sensor' },
] as const;

const CAMERA_PERMISSIONS: CameraPermission[] = ['granted', 'denied', 'blocked'];

/** Drives the fake compass and camera, so that the browser preview can show each of their states. */
export function ControlPanel({ compass, camera }: Props): ReactElement {
  const [settings, setSettings] = useState(INITIAL_SETTINGS);

  function updateSettings(changes: Partial<typeof INITIAL_SETTINGS>): void {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    compass.setAvailable(!nextSettings.isSensorMissing);
    compass.emitSteadySamples({
      headingDegrees: nextSettings.headingDegrees,
      cameraHeadingDegrees: nextSettings.isCameraVertical ? null : nextSettings.headingDegrees,
      tilt: { pitchDegrees: nextSettings.isTilted ? 20 : 0, rollDegrees: 0 },
      needsCalibration: nextSettings.hasLowAccuracy,
    });
  }

  return (
    <details id="control-panel" style={styles.panel}>
      <summary>Sensors</summary>
      <label style={styles.row}>
        Sensor heading
        <input
          type="number"
          defaultValue={INITIAL_SETTINGS.headingDegrees}
          style={styles.numberInput}
          onChange={event =>
            updateSettings({ headingDegrees: normalizeDegrees(Number(event.target.value)) })
          }
        />
      </label>
      {CHECKBOXES.map(({ key, label }) => (
        <label key={key} style={styles.row}>
          {label}
          <input
            type="checkbox"
            checked={settings[key]}
            onChange={event => updateSettings({ [key]: event.target.checked })}
          />
        </label>
      ))}
      <label style={styles.row}>
        Camera permission
        <select
          defaultValue={camera.permission}
          onChange={event => setCameraPermission(camera, event.target.value as CameraPermission)}
        >
          {CAMERA_PERMISSIONS.map(permission => (
            <option key={permission}>{permission}</option>
          ))}
        </select>
      </label>
    </details>
  );
}

function setCameraPermission(camera: FakeCamera, permission: CameraPermission): void {
  camera.permission = permission;
}

const styles = {
  panel: {
    position: 'fixed',
    top: 0,
    left: '50%',
    transform: 'translateX(-50%)',
    zIndex: 10000,
    padding: '0 8px 2px',
    borderRadius: '0 0 8px 8px',
    background: 'black',
    color: 'white',
    font: '11px system-ui',
    whiteSpace: 'nowrap',
    opacity: 0.85,
  },
  row: {
    display: 'flex',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: 12,
    margin: 4,
  },
  numberInput: { width: 56 },
} satisfies Record<string, CSSProperties>;
