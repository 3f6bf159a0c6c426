import { addDays, type Moment, todayOf } from '@/shared/time';

import type { Occurrence, TrackedReminder } from '../model';
import { type Standing, standingOf } from './standing';

export const ATTENTION_DAYS = 7;

export interface AttentionItem {
  tracked: TrackedReminder;
  standing: Standing;
  current: Occurrence;
  group: 'overdue' | 'today' | 'soon';
}

/** Home's rows, soonest first: one for each reminder that is overdue or due within seven days. */
export function attentionList(
  reminders: Iterable<TrackedReminder>,
  moment: Moment,
): AttentionItem[] {
  const today = todayOf(moment);
  const lastDate = addDays(today, ATTENTION_DAYS);
  const items: AttentionItem[] = [];
  for (const tracked of reminders) {
    const standing = standingOf(tracked, moment);
    const { current } = standing;
    if (!current || current.date > lastDate || (current.hiddenUntil ?? 0) > moment.now) continue;
    const group = current.at <= moment.now ? 'overdue' : current.date <= today ? 'today' : 'soon';
    items.push({ tracked, standing, current, group });
  }
  return items.sort(
    (one, other) =>
      one.current.at - other.current.at ||
      one.tracked.reminder.createdAt - other.tracked.reminder.createdAt,
  );
}
