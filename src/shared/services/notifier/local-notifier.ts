import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/shared/services/clock';
import { addDays, dateAt, type Instant, instantAt } from '@/shared/time';

import type {
  NotificationAction,
  NotificationItem,
  NotificationMessage,
  Notifier,
  PressHandler,
  ShownNotification,
} from './notifier';

export type TrayEntry = NotificationMessage & ShownNotification;

type Permissions = 'getPermission' | 'requestPermission' | 'getHealth';

/** Keeps its requests and its tray in memory. The browser's notifier and the tests' build on it. */
export interface LocalNotifier extends Omit<Notifier, Permissions | 'platform'> {
  tray: StoreApi<TrayEntry[]>;
  /** Soonest first. */
  items(): NotificationItem[];
  /** Shows whatever is due, however far the clock has jumped. */
  deliverDue(): void;
  press(entry: TrayEntry, action: NotificationAction): Promise<void>;
}

function afterFiring(item: NotificationItem, zone: string): NotificationItem[] {
  const { trigger } = item;
  if (trigger.kind === 'once') return [];
  const date = addDays(dateAt(trigger.at, zone), trigger.kind === 'daily' ? 1 : 7);
  return [{ ...item, trigger: { ...trigger, at: instantAt(date, trigger.time, zone) } }];
}

export function createLocalNotifier(clock: Clock): LocalNotifier {
  const tray = createStore<TrayEntry[]>(() => []);
  const handlers = new Set<PressHandler>();
  let pending: NotificationItem[] = [];

  const setPending = (items: readonly NotificationItem[]): void => {
    pending = [...items].sort((one, other) => one.trigger.at - other.trigger.at);
  };
  const without = (id: string): TrayEntry[] => tray.getState().filter((entry) => entry.id !== id);

  const deliver = (message: NotificationMessage, deliveredAt: Instant): void =>
    tray.setState([...without(message.id), { ...message, deliveredAt }], true);

  function deliverDue(): void {
    const { now, zone } = clock();
    for (let [item] = pending; item && item.trigger.at <= now; [item] = pending) {
      const { trigger, ...message } = item;
      setPending([...pending.slice(1), ...afterFiring(item, zone)]);
      const isShown = tray
        .getState()
        .some(({ id, deliveredAt }) => id === message.id && deliveredAt === trigger.at);
      if (!isShown) deliver(message, trigger.at);
    }
  }

  return {
    tray,
    deliverDue,
    items: () => pending,
    answersInBackground: false,
    setLabels: async () => undefined,
    readTaskPress: () => null,
    cancelAll: async () => setPending([]),
    show: async (message) => deliver(message, clock().now),
    dismiss: async (id) => tray.setState(without(id), true),

    // Each of these three delivers first, so that a refill cannot overtake what is already due.
    async schedule(items) {
      deliverDue();
      setPending(items);
    },
    async getPending() {
      deliverDue();
      return pending;
    },
    async getShown() {
      deliverDue();
      return tray.getState();
    },

    onAction(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async press(entry, action) {
      await Promise.all([...handlers].map((handler) => handler({ ...entry, action })));
    },
  };
}
