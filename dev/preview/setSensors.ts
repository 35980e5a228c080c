import type { Page } from '@playwright/test';

import type { CameraPermission } from '../../src/services/camera';

type SensorSettings = {
  headingDegrees: number;
  hasLowAccuracy?: boolean;
  isSensorMissing?: boolean;
  cameraPermission?: CameraPermission;
};

/** Opens the preview's control panel, applies settings and collapses the panel again. */
export async function setSensors(page: Page, settings: SensorSettings): Promise<void> {
  const panel = page.locator('#control-panel');
  await panel.getByText('Sensors').click();
  await panel.getByLabel('Sensor heading').fill(String(settings.headingDegrees));
  await panel.getByLabel('Low accuracy').setChecked(settings.hasLowAccuracy ?? false);
  await panel.getByLabel('No sensor').setChecked(settings.isSensorMissing ?? false);
  await panel.getByLabel('Camera permission').selectOption(settings.cameraPermission ?? 'granted');
  await panel.getByText('Sensors').click();
}
