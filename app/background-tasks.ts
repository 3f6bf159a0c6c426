import { isRunningInExpoGo } from 'expo';
import { BackgroundTaskResult, registerTaskAsync as registerRefill } from 'expo-background-task';
import { registerTaskAsync as registerPresses } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { answerInBackground, refillInBackground } from '@/features/alerts';

import { openDeviceRuntime } from './device-runtime';

const PRESS_TASK = 'answer-alert';
const REFILL_TASK = 'refill-alerts';
const REFILL_EVERY_MINUTES = 6 * 60;

/** The system may start the app with no screen, so the entry file itself must call this. */
export function defineBackgroundTasks(): void {
  if (isRunningInExpoGo()) return;

  defineTask(PRESS_TASK, async ({ data }) => answerInBackground(await openDeviceRuntime(), data));
  defineTask(REFILL_TASK, async () => {
    await refillInBackground(await openDeviceRuntime());
    return BackgroundTaskResult.Success;
  });

  // iOS never hands a press to a task.
  if (Platform.OS === 'android') registerPresses(PRESS_TASK).catch(console.warn);
  registerRefill(REFILL_TASK, { minimumInterval: REFILL_EVERY_MINUTES }).catch(console.warn);
}
