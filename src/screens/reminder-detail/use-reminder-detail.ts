import type { UseQueryResult } from '@tanstack/react-query';

import {
  historyWithRecentSteps,
  type Occurrence,
  type OccurrenceRef,
  readHistory,
  readOccurrence,
  readTrackedReminders,
  REMINDERS_TOPIC,
  type Standing,
  standingOf,
  type TrackedReminder,
} from '@/entities/reminder';
import { CLOCK_TOPIC, useStored } from '@/shared/hooks';

export interface ReminderDetail {
  tracked: TrackedReminder;
  standing: Standing;
  /** What the screen's buttons act on. */
  subject: Occurrence | null;
  history: Occurrence[];
  hasMoreHistory: boolean;
}

/** Null once the reminder is gone. */
export const useReminderDetail = (
  reminderId: string,
  focus: Omit<OccurrenceRef, 'reminderId'> | undefined,
  historyLength: number,
): UseQueryResult<ReminderDetail | null> =>
  useStored({
    key: ['reminder-detail', reminderId, focus, historyLength],
    topics: [REMINDERS_TOPIC, CLOCK_TOPIC],
    keepsPrevious: true,
    async read(reading) {
      const tracked = (await readTrackedReminders(reading)).get(reminderId);
      if (!tracked) return null;
      const { reminder } = tracked;
      const standing = standingOf(tracked, reading.moment);
      // A skipped expiry has nothing current, yet can still be renewed.
      const expiry =
        reminder.kind === 'expiry' ? { scheduledAt: reminder.anchorAt, doseId: null } : undefined;
      const named = focus ?? (standing.current ? undefined : expiry);
      const found = named && (await readOccurrence(reading, { reminderId, ...named }));
      const recorded = await readHistory(reading, reminderId, historyLength);
      return {
        tracked,
        standing,
        subject: found ?? standing.current,
        history: historyWithRecentSteps(tracked, recorded, reading.moment),
        hasMoreHistory: recorded.length === historyLength,
      };
    },
  });
