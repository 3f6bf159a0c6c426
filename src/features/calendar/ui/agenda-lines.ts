import { type AttentionItem, occurrenceKey } from '@/entities/reminder';
import type { DateKey } from '@/shared/time';

import type { DayItem } from '../model';
import { dayTotal } from '../rules/month';
import type { AgendaDay, Overdue } from '../storage/read-agenda';
import type { Folds, ItemLine } from './use-folds';

export type AgendaLine = { key: string } & (
  | ItemLine
  | { type: 'overdueHeading' | 'earlier' | 'noEarlier' }
  | { type: 'dayHeading'; date: DateKey; total: number }
  | { type: 'overdueReminder'; attention: AttentionItem }
  | ({ type: 'overdueLedger' } & Overdue['ledgers'][number])
);

export const isHeading = ({ type }: AgendaLine): boolean =>
  type === 'overdueHeading' || type === 'dayHeading';

export function overdueLines({ reminders, ledgers }: Overdue): AgendaLine[] {
  if (reminders.length + ledgers.length === 0) return [];
  return [
    { type: 'overdueHeading', key: 'overdue' },
    ...reminders.map((attention): AgendaLine => ({
      type: 'overdueReminder',
      key: `overdue:${attention.tracked.reminder.id}`,
      attention,
    })),
    ...ledgers.map((ledger): AgendaLine => ({
      type: 'overdueLedger',
      key: `overdue:${ledger.item.key}`,
      ...ledger,
    })),
  ];
}

export const dayLines = (days: AgendaDay[], linesOf: Folds['linesOf']): AgendaLine[] =>
  days.flatMap(({ date, items }): AgendaLine[] => [
    { type: 'dayHeading', key: date, date, total: dayTotal(items) },
    ...items.flatMap(linesOf),
  ]);

/** What fell due earlier today stands under Overdue, and not a second time right below it. */
export function withoutOverdue(days: AgendaDay[], { reminders }: Overdue): AgendaDay[] {
  const listed = new Set(reminders.map(({ current }) => occurrenceKey(current)));
  const isListed = (item: DayItem): boolean =>
    item.state === 'overdue' &&
    item.type === 'reminder' &&
    item.count === 1 &&
    item.runs.some(({ first }) => listed.has(occurrenceKey(first)));
  return days
    .map(({ date, items }) => ({ date, items: items.filter((item) => !isListed(item)) }))
    .filter(({ items }) => items.length > 0);
}
