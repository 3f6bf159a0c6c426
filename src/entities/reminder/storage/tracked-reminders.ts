import type { Database, Reading } from '@/shared/services/database';

import type { TrackedReminder } from '../model';
import { REMINDERS_TOPIC } from '../tables';
import { loadBacklogs } from './load-backlogs';
import { loadSchedules } from './load-schedules';

export type TrackedReminders = ReadonlyMap<string, TrackedReminder>;

interface Mirror {
  reminders: TrackedReminders;
  outdated: Set<string> | 'all';
}

const mirrors = new WeakMap<Database, Mirror>();

function mirrorOf(database: Database): Mirror {
  const existing = mirrors.get(database);
  if (existing) return existing;
  const mirror: Mirror = { reminders: new Map(), outdated: 'all' };
  database.onChange((changes) => {
    const ids = changes.get(REMINDERS_TOPIC);
    if (!ids) return;
    const { outdated } = mirror;
    mirror.outdated = ids === 'all' || outdated === 'all' ? 'all' : new Set([...outdated, ...ids]);
  });
  mirrors.set(database, mirror);
  return mirror;
}

/**
 * Every reminder, by id. Only those that a write touched are read again; the others stay the very
 * same objects, so work on them can be remembered in a WeakMap. So does the map, if none changed.
 */
export async function readTrackedReminders(reading: Reading): Promise<TrackedReminders> {
  const mirror = mirrorOf(reading.database);
  const ids = mirror.outdated === 'all' ? undefined : [...mirror.outdated];
  if (ids?.length === 0) return mirror.reminders;

  const schedules = await loadSchedules(reading, ids);
  const backlogs = await loadBacklogs(
    reading,
    schedules.map(({ reminder }) => reminder),
  );
  const reminders = new Map(ids ? mirror.reminders : []);
  for (const id of ids ?? []) reminders.delete(id);
  for (const schedule of schedules) {
    const { id } = schedule.reminder;
    reminders.set(id, { ...schedule, backlog: backlogs.get(id) ?? null });
  }
  mirror.reminders = reminders;
  mirror.outdated = new Set();
  return reminders;
}
