import { deleteApp } from 'firebase/app';
import { createSeededAccount } from '../../dev/seedAccount';
import { signInWithPassword } from '../../src/services/firebase/auth';
import { DataController } from '../../src/store/DataController';
import { createTestServices } from '../support/createTestServices';
import { waitUntil } from './waitUntil';

const runningDevices = new Set();

afterEach(() => Promise.all([...runningDevices].map(device => device.terminate())));

/** The app's data layer on one simulated phone, without screens. */
export class TestDevice {
  static async launch(serviceOverrides = {}) {
    const device = new TestDevice();
    await device.start(serviceOverrides);
    return device;
  }

  get account() {
    return this.controller.activeAccount.getState();
  }

  get local() {
    return this.account.local;
  }

  get outboxEntries() {
    return this.account.stores.outbox.getState().entries;
  }

  get storageStatus() {
    return this.controller.persistence.status.getState();
  }

  async start(serviceOverrides) {
    this.services = createTestServices(serviceOverrides);
    this.controller = await DataController.start(this.services);
    runningDevices.add(this);
  }

  async terminate() {
    if (runningDevices.delete(this)) {
      await this.controller.stop();
      await deleteApp(this.services.firebase.app);
    }
  }

  async relaunch() {
    const { storage, clock, network } = this.services;
    await this.terminate();
    await this.start({ storage, clock, network });
  }

  async signIn({ uid, email, password }) {
    await signInWithPassword(this.services.firebase.auth, { email, password });
    await waitUntil(() => this.account?.uid === uid);
    await this.syncNow();
  }

  syncNow() {
    return this.account.syncEngine.syncNow();
  }

  disconnect() {
    this.services.network.setOnline(false);
  }

  reconnect() {
    this.services.network.setOnline(true);
    return this.syncNow();
  }
}

export async function signInOnNewDevice(account) {
  const device = await TestDevice.launch();
  await device.signIn(account);
  return device;
}

export async function createSignedInDevice(seedOptions = {}) {
  const account = await createSeededAccount(seedOptions);
  return { account, device: await signInOnNewDevice(account) };
}
