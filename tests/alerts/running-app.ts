import type { ReminderDraft } from '@/entities/reminder';
import type { NotificationAction } from '@/shared/services/notifier';
import { wallStampAt } from '@/shared/time';
import { startLifecycle } from '~app/lifecycle';
import { openTestApp } from '~tests/support/test-app';
import type { MemoryNotifier } from '~tools/simulation/memory-notifier';
import { createNodeDevice } from '~tools/simulation/node-device';

/** The opened app over the in-memory notifier. Pass `device` to open the same phone again. */
export async function runApp(now: string, device = createNodeDevice({ now })) {
  device.setTime(now);
  const app = await openTestApp({ now }, device);
  const notifier = device.notifier as MemoryNotifier;
  const lifecycle = startLifecycle(app.runtime);
  const settle = async <Result>(work: Promise<Result>) => {
    const result = await work;
    await lifecycle.settled();
    return result;
  };
  await settle(lifecycle.wake());
  const tray = () => notifier.tray.getState();

  return {
    ...app,
    notifier,
    lifecycle,
    settle,
    tray,
    add: (draft: ReminderDraft) => settle(app.add(draft)),
    write: ((job) => settle(app.write(job))) as typeof app.write,
    /** The local time of each pending request's next firing. */
    pendingTimes: () =>
      notifier.items().map(({ trigger }) => wallStampAt(trigger.at, device.moment.zone)),
    /** Time passes with the app in the background. */
    waitUntil(time: string) {
      device.setTime(time);
      notifier.deliverDue();
    },
    press: (action: NotificationAction, entry = tray().at(-1)!) =>
      settle(notifier.press(entry, action)),
  };
}
