import { type Wording, wordingFor } from '@/shared/i18n';
import { type Analytics, createUsageQueue } from '@/shared/services/analytics';
import type { Clock } from '@/shared/services/clock';
import { type Database, openDatabase, type SqlConnection } from '@/shared/services/database';
import type { KeyValueStorage } from '@/shared/services/key-value';
import type { Notifier } from '@/shared/services/notifier';
import type { Region } from '@/shared/services/region';
import { loadSettings, type SettingsStore } from '@/shared/stores';

/** What differs between a phone, a browser and a simulated phone. */
export interface Device {
  connect(): Promise<SqlConnection>;
  storage: KeyValueStorage;
  clock: Clock;
  readRegion(): Region;
  notifier: Notifier;
  appVersion: string;
}

/** The opened app without its screens. Screens, the background task and `replay` all work on one. */
export interface Runtime extends Omit<Device, 'connect'> {
  database: Database;
  settings: SettingsStore;
  analytics: Analytics;
  /** Text and formats in the language, currency and region in force now. */
  wording(): Wording;
}

export async function createRuntime(
  { connect, ...device }: Device,
  migrations: string[],
): Promise<Runtime> {
  const [database, settings] = await Promise.all([
    connect().then((connection) => openDatabase(connection, migrations, device.clock)),
    loadSettings(device.storage, device.readRegion()),
  ]);
  const usage = createUsageQueue(
    device.storage,
    device.appVersion,
    () => settings.getState().analyticsEnabled,
  );
  settings.subscribe((current, previous) => {
    if (previous.analyticsEnabled && !current.analyticsEnabled) usage.drop();
  });

  return {
    ...device,
    database,
    settings,
    analytics: usage,
    wording: () => wordingFor(settings.getState(), device.readRegion()),
  };
}
