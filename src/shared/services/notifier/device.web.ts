import { deviceClock } from '@/shared/services/clock/device';

import { createLocalNotifier, type LocalNotifier, type TrayEntry } from './local-notifier';
import type { NotificationPermission, Notifier } from './notifier';

/** A timer for each alert would be wrong after sleep or a change of the clock. */
const CLOCK_CHECK_MS = 1000;

// Safari on an iPhone has no system notifications for pages.
const hasSystemNotifications = typeof Notification !== 'undefined';

async function getPermission(): Promise<NotificationPermission> {
  const permission = hasSystemNotifications ? Notification.permission : 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

/** Repeats each alert of the page's tray as a system notification, where that is allowed. */
function mirrorTray(local: LocalNotifier): void {
  const mirrored = new Map<TrayEntry, Notification>();
  local.tray.subscribe((entries, earlier) => {
    for (const entry of earlier.filter((one) => !entries.includes(one))) {
      mirrored.get(entry)?.close();
      mirrored.delete(entry);
    }
    if (!hasSystemNotifications || Notification.permission !== 'granted') return;
    for (const entry of entries.filter((one) => !earlier.includes(one))) {
      try {
        const { title, body, channel } = entry;
        const shown = new Notification(title, { body, silent: channel === 'quiet' });
        shown.onclick = () => window.focus();
        mirrored.set(entry, shown);
      } catch {
        // Chrome on Android allows these only from a service worker. The page shows it anyway.
      }
    }
  });
}

/** A page cannot schedule anything, so this alerts only while the page is open. */
export function createDeviceNotifier(): Notifier & LocalNotifier {
  const local = createLocalNotifier(deviceClock);
  mirrorTray(local);
  setInterval(local.deliverDue, CLOCK_CHECK_MS);
  return {
    ...local,
    platform: 'browser',
    getPermission,
    async requestPermission() {
      if (hasSystemNotifications) await Notification.requestPermission();
      return getPermission();
    },
    getHealth: async () => ({
      permission: await getPermission(),
      hasExactAlarms: null,
      blockedChannels: [],
    }),
  };
}
