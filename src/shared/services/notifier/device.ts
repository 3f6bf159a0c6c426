import { isRunningInExpoGo } from 'expo';
import * as notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceClock } from '@/shared/services/clock/device';

import type { Notifier } from './notifier';
import { createPhoneNotifier } from './phone-notifier';

// Loaded on first use: importing it throws in Expo Go.
async function canScheduleExactAlarms(): Promise<boolean> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const permissions: typeof import('react-native-permissions') = require('react-native-permissions');
  return permissions.canScheduleExactAlarms();
}

export function createDeviceNotifier(): Notifier {
  const os = Platform.OS === 'ios' ? 'ios' : 'android';
  const isOwnBuild = !isRunningInExpoGo();
  return createPhoneNotifier({
    notifications,
    os,
    clock: deviceClock,
    canScheduleExactAlarms: os === 'android' && isOwnBuild ? canScheduleExactAlarms : null,
    hasBackgroundTasks: isOwnBuild,
  });
}
