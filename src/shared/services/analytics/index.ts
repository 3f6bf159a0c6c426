import type { KeyValueStorage } from '@/shared/services/key-value';

/** A closed list, so that nothing a person typed can become an event. */
export type UsageEventName =
  | 'app_opened'
  | 'reminder_saved'
  | 'reminder_answered'
  | 'search_used'
  | 'calendar_opened'
  | 'statistics_opened'
  | 'ledger_changed'
  | 'backup_made'
  | 'backup_restored'
  | 'csv_exported';

export interface UsageEvent {
  name: UsageEventName;
  count: number;
  appVersion: string;
}

export interface Analytics {
  track(name: UsageEventName, count?: number): void;
}

export interface UsageQueue extends Analytics {
  /** Forgets every queued event. */
  drop(): void;
}

export const USAGE_QUEUE_KEY = 'usage-events';
const MOST_QUEUED = 100;

/** Nothing sends the queue anywhere; each start of the app writes over the last one's. */
export function createUsageQueue(
  storage: KeyValueStorage,
  appVersion: string,
  isEnabled: () => boolean,
): UsageQueue {
  let events: UsageEvent[] = [];
  const ignore = (): void => undefined;
  return {
    track(name, count = 1) {
      if (!isEnabled()) return;
      events = [...events, { name, count, appVersion }].slice(-MOST_QUEUED);
      storage.setItem(USAGE_QUEUE_KEY, JSON.stringify(events)).catch(ignore);
    },
    drop() {
      events = [];
      storage.removeItem(USAGE_QUEUE_KEY).catch(ignore);
    },
  };
}
