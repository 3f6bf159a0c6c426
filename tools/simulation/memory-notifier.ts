import type { Clock } from '@/shared/services/clock';
import {
  createLocalNotifier,
  type LocalNotifier,
  type Notifier,
  type NotifierHealth,
  type TrayEntry,
} from '@/shared/services/notifier';

export interface MemoryNotifier extends Notifier, LocalNotifier {
  /** What it reports. A test may change it at any time. */
  health: NotifierHealth;
  /** Fires one pending item now, whether or not it is due. */
  fire(id: string): Promise<TrayEntry>;
}

/** Records what is scheduled, and shows it once the clock has reached it. Asking is granted. */
export function createMemoryNotifier(clock: Clock): MemoryNotifier {
  const local = createLocalNotifier(clock);
  const notifier: MemoryNotifier = {
    ...local,
    platform: 'android',
    answersInBackground: true,
    health: { permission: 'granted', hasExactAlarms: true, blockedChannels: [] },
    getHealth: async () => ({ ...notifier.health }),
    getPermission: async () => notifier.health.permission,

    async requestPermission() {
      if (notifier.health.permission === 'undetermined') notifier.health.permission = 'granted';
      return notifier.health.permission;
    },

    async fire(id) {
      const item = local.items().find((pending) => pending.id === id);
      if (!item) throw new Error(`Nothing is pending with the id ${id}`);
      const { trigger, ...message } = item;
      if (trigger.kind === 'once')
        await local.schedule(local.items().filter((pending) => pending !== item));
      await local.show(message);
      return { ...message, deliveredAt: clock().now };
    },
  };
  return notifier;
}
