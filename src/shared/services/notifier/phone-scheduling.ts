import type { NotificationItem, NotificationMessage, Notifier } from './notifier';
import type { PhoneApi } from './phone-api';
import { contentOf, triggerOf } from './phone-formats';

/** iOS silently drops what is past 64, also in the middle of a refill. */
const MOST_WHILE_REFILLING = 60;

/** `readGrants` tells what the system allows; when that changes, every alarm is set again. */
export function createPhoneScheduling(
  { notifications, os, clock }: PhoneApi,
  readGrants: () => Promise<string>,
): Pick<Notifier, 'schedule' | 'show'> {
  // What this process has set. The phone's own list also holds alarms that a force-stop killed.
  const armed = new Map<string, string>();
  let armedUnder = '';

  async function show(message: NotificationMessage): Promise<void> {
    await notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: contentOf(message),
      trigger: { channelId: message.channel },
    });
  }

  async function arm(item: NotificationItem, isListed: boolean): Promise<void> {
    const { id, trigger } = item;
    if (trigger.kind !== 'once' || trigger.at > clock().now) {
      await notifications.scheduleNotificationAsync({
        identifier: id,
        content: contentOf(item),
        trigger: triggerOf(trigger, item.channel, os),
      });
    } else if (!isListed) {
      // It fell due during this very refill, and neither platform takes a past date.
      const shown = await notifications.getPresentedNotificationsAsync();
      if (!shown.some(({ request }) => request.identifier === id)) await show(item);
    }
    armed.set(id, JSON.stringify(item));
  }

  async function cancel(id: string): Promise<void> {
    armed.delete(id);
    await notifications.cancelScheduledNotificationAsync(id);
  }

  return {
    show,

    async schedule(items, { spare = [], rearm = false } = {}) {
      const grants = await readGrants();
      if (rearm || grants !== armedUnder) armed.clear();
      armedUnder = grants;

      const requests = await notifications.getAllScheduledNotificationsAsync();
      const listed = new Set(requests.map(({ identifier }) => identifier));
      const wanted = new Set([...items.map(({ id }) => id), ...spare]);
      const obsolete = [...listed].filter((id) => !wanted.has(id));
      for (const id of [...armed.keys()]) if (!listed.has(id)) armed.delete(id);
      const failures: unknown[] = [];
      const attempt = (step: Promise<void>): Promise<unknown> =>
        step.catch((error: unknown) => failures.push(error));

      // New requests come before cancellations, so that being killed halfway loses the least.
      let count = listed.size;
      for (const item of items.filter(({ id }) => !listed.has(id))) {
        const leaving = count >= MOST_WHILE_REFILLING ? obsolete.pop() : undefined;
        if (leaving === undefined) count++;
        else await attempt(cancel(leaving));
        await attempt(arm(item, false));
      }
      for (const id of obsolete) await attempt(cancel(id));
      for (const item of items.filter(({ id }) => listed.has(id) && !spare.includes(id))) {
        if (armed.get(item.id) !== JSON.stringify(item)) await attempt(arm(item, true));
      }
      if (failures.length > 0) throw failures[0];
    },
  };
}
