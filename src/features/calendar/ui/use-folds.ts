import { useState } from 'react';

import { type Occurrence, occurrenceKey, REMINDERS_TOPIC } from '@/entities/reminder';
import { CLOCK_TOPIC, useStored } from '@/shared/hooks';
import type { DateKey } from '@/shared/time';

import type { DayItem, ReminderItem } from '../model';
import { readOccurrences } from '../storage/read-days';

export type ItemLine =
  | { type: 'item'; key: string; item: DayItem; isOpen: boolean }
  | { type: 'entry'; key: string; item: ReminderItem; occurrence: Occurrence };

interface Fold {
  key: string;
  reminderId: string;
  date: DateKey;
}

export interface Folds {
  /** The item's row and, if it is open, a row for each of its occurrences. */
  linesOf(item: DayItem): ItemLine[];
  toggle(item: ReminderItem): void;
}

/** Which folded rows are open. Their entries are rows of the list itself, and so virtualised. */
export function useFolds(): Folds {
  const [opened, setOpened] = useState<Fold[]>([]);
  const { data: entriesOf } = useStored({
    key: ['calendar-folds', opened],
    topics: [REMINDERS_TOPIC, CLOCK_TOPIC],
    keepsPrevious: true,
    async read(reading) {
      const entries = new Map<string, Occurrence[]>();
      for (const { key, reminderId, date } of opened) {
        entries.set(key, await readOccurrences(reading, { from: date, to: date }, reminderId));
      }
      return entries;
    },
  });

  return {
    linesOf(item) {
      const isOpen = opened.some(({ key }) => key === item.key);
      const row: ItemLine = { type: 'item', key: item.key, item, isOpen };
      if (!isOpen || item.type !== 'reminder' || item.count === 1) return [row];
      const entries = (entriesOf?.get(item.key) ?? []).map((occurrence): ItemLine => ({
        type: 'entry',
        key: occurrenceKey(occurrence),
        item,
        occurrence,
      }));
      return [row, ...entries];
    },
    toggle: ({ key, date, tracked }) =>
      setOpened((folds) =>
        folds.some((fold) => fold.key === key)
          ? folds.filter((fold) => fold.key !== key)
          : [...folds, { key, date, reminderId: tracked.reminder.id }],
      ),
  };
}
