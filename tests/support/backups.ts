import { parseBackup, restoreBackup } from '@/features/backup';
import type { NodeDeviceOptions } from '~tools/simulation/node-device';

import { openTestApp, type TestApp } from './test-app';

/** A whole backup file, from one that may give only the lists that a test cares about. */
export const backupText = (backup: object): string =>
  JSON.stringify({ format: 'recurring-bill-reminder', version: 1, reminders: [], ...backup });

export const restoreInto = ({ runtime }: TestApp, backup: object) =>
  restoreBackup(runtime, parseBackup(backupText(backup), runtime.clock().zone));

/** The app just after a restore. Misses are not yet written down: that is the lifecycle's job. */
export async function openTestAppFrom(backup: object, options: NodeDeviceOptions) {
  const app = await openTestApp(options);
  await restoreInto(app, backup);
  return app;
}
