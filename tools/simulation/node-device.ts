import type { Device } from '@/shared/runtime';
import type { KeyValueStorage } from '@/shared/services/key-value';
import type { Notifier } from '@/shared/services/notifier';
import type { Region } from '@/shared/services/region';
import { instantOfStamp, type Moment, type Stamp } from '@/shared/time';

import { version } from '../../package.json';
import { createMemoryNotifier } from './memory-notifier';
import { type NodeDatabase, openNodeDatabase } from './node-database';

export const INDIA: Region = {
  languages: ['en'],
  country: 'IN',
  currency: 'INR',
  firstWeekday: 0,
  uses24HourClock: true,
};

export interface MemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createMemoryStorage(): MemoryStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export interface NodeDeviceOptions {
  /** Local time in `zone`, or a fixed instant. */
  now: Stamp;
  zone?: string;
  region?: Region;
  notifier?: Notifier;
  sqlite?: NodeDatabase;
}

/** A device whose time stands still until it is set. Its data outlives the runtimes opened on it. */
export interface NodeDevice extends Device {
  moment: Moment;
  setTime(now: Stamp): void;
  sqlite: NodeDatabase;
  storage: MemoryStorage;
}

export function createNodeDevice({
  now,
  zone = 'Asia/Kolkata',
  region = INDIA,
  notifier,
  sqlite = openNodeDatabase(),
}: NodeDeviceOptions): NodeDevice {
  const moment = { now: instantOfStamp(now, zone), zone };
  return {
    moment,
    setTime(stamp) {
      moment.now = instantOfStamp(stamp, moment.zone);
    },
    sqlite,
    connect: async () => sqlite,
    storage: createMemoryStorage(),
    clock: () => ({ ...moment }),
    readRegion: () => region,
    notifier: notifier ?? createMemoryNotifier(() => moment),
    appVersion: version,
  };
}
