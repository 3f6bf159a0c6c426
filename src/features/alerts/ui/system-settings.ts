import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import type { Channel } from '@/shared/services/notifier';

export type SettingsPage = 'app' | 'notifications' | 'exactAlarms' | Channel;

function openAndroidPage(page: Exclude<SettingsPage, 'app'>, appId: string): Promise<unknown> {
  if (page === 'exactAlarms')
    return startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${appId}`,
    });
  const extra = { 'android.provider.extra.APP_PACKAGE': appId };
  return page === 'notifications'
    ? startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, { extra })
    : startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
        extra: { ...extra, 'android.provider.extra.CHANNEL_ID': page },
      });
}

/** Where a phone has no such page, the app's own page leads to it. */
export async function openSystemSettings(page: SettingsPage): Promise<void> {
  // Expo Go runs under its own id, which the system knows and the config does not.
  const appId = isRunningInExpoGo() ? undefined : Constants.expoConfig?.android?.package;
  if (Platform.OS !== 'android' || page === 'app' || !appId) return Linking.openSettings();
  await openAndroidPage(page, appId).catch(() => Linking.openSettings());
}
