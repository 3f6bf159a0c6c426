import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRuntime, type Runtime } from '@/shared/runtime';
import { deviceClock } from '@/shared/services/clock/device';
import { connectToDeviceDatabase } from '@/shared/services/database/device';
import { createDeviceNotifier } from '@/shared/services/notifier/device';
import { readDeviceRegion } from '@/shared/services/region/device';

import { version } from '../package.json';
import migrations from './migrations.json';

let opening: Promise<Runtime> | null = null;

/** The screens and the background task share one runtime, and so one connection and one queue. */
export function openDeviceRuntime(): Promise<Runtime> {
  opening ??= createRuntime(
    {
      connect: connectToDeviceDatabase,
      storage: AsyncStorage,
      clock: deviceClock,
      readRegion: readDeviceRegion,
      notifier: createDeviceNotifier(),
      appVersion: version,
    },
    migrations,
  ).catch((error: unknown) => {
    opening = null;
    throw error;
  });
  return opening;
}
