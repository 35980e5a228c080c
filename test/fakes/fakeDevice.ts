import type {
  AppStateSource,
  Clock,
  KeyValueStorage,
  Network,
  Sharing,
} from '../../src/services/device';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** While set, setItem rejects with this error. */
  writeError: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeError) {
      throw this.writeError;
    }
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}

export class FakeClock implements Clock {
  utcOffsetMin = 0;
  private skewMs = 0;

  /**
   * Runs from startInstant (ISO 8601) in UTC. By default it runs at the real time, as the emulators
   * do, in the zone where the hour is 11, so that the local date never changes during a test.
   */
  constructor(startInstant?: string) {
    if (startInstant) {
      this.skewMs = Date.parse(startInstant) - Date.now();
    } else {
      this.utcOffsetMin = (11 - new Date().getUTCHours()) * 60;
    }
  }

  getNow(): number {
    return Date.now() + this.skewMs;
  }

  getUtcOffsetMin(): number {
    return this.utcOffsetMin;
  }

  advanceDays(dayCount: number): void {
    this.skewMs += dayCount * 86_400_000;
  }
}

class ObservableFlag {
  protected value = true;
  private readonly listeners = new Set<(value: boolean) => void>();

  subscribe = (listener: (value: boolean) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected setValue(value: boolean): void {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}

export class FakeNetwork extends ObservableFlag implements Network {
  isOnline = (): boolean => this.value;
  setOnline = (isOnline: boolean): void => this.setValue(isOnline);
}

export class FakeAppState extends ObservableFlag implements AppStateSource {
  isForeground = (): boolean => this.value;
  setForeground = (isForeground: boolean): void => this.setValue(isForeground);
}

export class FakeSharing implements Sharing {
  readonly texts: string[] = [];
  readonly files: { fileName: string; json: string }[] = [];

  async shareText(text: string): Promise<void> {
    this.texts.push(text);
  }

  async shareJsonFile(fileName: string, json: string): Promise<void> {
    this.files.push({ fileName, json });
  }
}
