import type { Camera, CameraPermission } from '../../src/services/camera';

export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  /** The user's answer to the system prompt; null leaves `permission` unchanged. */
  promptResult: CameraPermission | null = null;
  isDeviceAvailable = true;
  openSettingsCallCount = 0;

  async checkPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    if (this.permission === 'denied' && this.promptResult) {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCallCount += 1;
  }

  async hasDevice(): Promise<boolean> {
    return this.isDeviceAvailable;
  }
}
