import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  getNow(): number;
  /** Returns the offset of the device's time zone at epochMs, in minutes east of UTC. */
  getUtcOffsetMin(epochMs: number): number;
}

export interface Network {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateSource {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type HapticKind = 'selection' | 'impact' | 'success';

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
}

/** Returns the device's wall-clock time at epochMs as 'YYYY-MM-DDTHH:mm:ss'. */
export function getLocalDateTime(clock: Clock, epochMs: number = clock.getNow()): string {
  return dayjs
    .utc(epochMs)
    .add(clock.getUtcOffsetMin(epochMs), 'minute')
    .format('YYYY-MM-DDTHH:mm:ss');
}

/** Returns the device's calendar date at epochMs as 'YYYY-MM-DD'. */
export function getLocalDate(clock: Clock, epochMs: number = clock.getNow()): string {
  return getLocalDateTime(clock, epochMs).slice(0, 10);
}
