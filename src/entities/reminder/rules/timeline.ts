import { byTime, takeWhile } from '@/shared/collections';
import { DAY, type Moment } from '@/shared/time';

import type { Occurrence, Schedule } from '../model';
import { computedOccurrences, isOpen } from './occurrences';

/**
 * A reminder's history, latest first: its records, and the last day's unanswered steps, which have
 * none yet. A dose that has left Home is recorded from here.
 */
export function historyWithRecentSteps(
  schedule: Schedule,
  recorded: Occurrence[],
  moment: Moment,
): Occurrence[] {
  const { now } = moment;
  const recent = takeWhile(computedOccurrences(schedule, moment, now - DAY), ({ at }) => at <= now);
  const hasHappened = (occurrence: Occurrence): boolean =>
    !isOpen(occurrence) ||
    occurrence.at <= now ||
    occurrence.dueAt !== occurrence.scheduledAt ||
    Math.max(occurrence.snoozedUntil ?? 0, occurrence.hiddenUntil ?? 0) > now;
  return [...recorded.filter(hasHappened), ...recent].sort(byTime).reverse();
}
