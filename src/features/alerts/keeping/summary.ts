import {
  type AttentionItem,
  attentionList,
  fromItsStart,
  stepsOf,
  type TrackedReminders,
} from '@/entities/reminder';
import { firstOf } from '@/shared/collections';
import type { Wording } from '@/shared/i18n';
import type { NotificationMessage } from '@/shared/services/notifier';
import type { Instant, Moment } from '@/shared/time';

import { packPayload } from '../payload';

export const SUMMARY_ID = 'summary';

const MOST_NAMED = 6;

function fellDueAfter(
  { tracked, current }: AttentionItem,
  since: Instant,
  moment: Moment,
): boolean {
  if (Math.max(current.at, current.snoozedUntil ?? 0) > since) return true;
  // A bill's row shows its oldest miss, while a later month may have fallen due as well.
  const step = firstOf(stepsOf(fromItsStart(tracked), moment.zone, since + 1));
  return tracked.reminder.kind === 'recurring' && step !== null && step.at <= moment.now;
}

export interface SummaryScope {
  /** When the app last ran. Null where it has been running all along. */
  since: Instant | null;
  /** What the summary now in the tray names. */
  listed: string[];
  /** What the person can see, or has just seen, in an alert of its own. */
  seen: ReadonlySet<string>;
}

/** A lost alert looks the same as one swiped away, so both are named once more, silently. */
export function summaryOf(
  reminders: TrackedReminders,
  { since, listed, seen }: SummaryScope,
  moment: Moment,
  { t, format }: Wording,
): NotificationMessage | null {
  const candidates =
    since === null ? listed.flatMap((id) => reminders.get(id) ?? []) : reminders.values();
  const wasListed = new Set(listed);
  const unanswered = attentionList(candidates, moment)
    .filter(
      ({ standing, tracked }) => standing.state === 'overdue' && !seen.has(tracked.reminder.id),
    )
    .filter(
      (item) =>
        wasListed.has(item.tracked.reminder.id) ||
        (since !== null && fellDueAfter(item, since, moment)),
    )
    .map(({ tracked }) => tracked.reminder);
  if (unanswered.length === 0) return null;

  const names = unanswered.slice(0, MOST_NAMED).map(({ title }) => title);
  return {
    id: SUMMARY_ID,
    title: t('alerts.text.summary', {
      count: unanswered.length,
      number: format.number(unanswered.length),
    }),
    body: names.join(', ') + (unanswered.length > MOST_NAMED ? '…' : ''),
    channel: 'quiet',
    buttons: null,
    payload: packPayload({ kind: 'summary', reminderIds: unanswered.map(({ id }) => id) }),
  };
}
