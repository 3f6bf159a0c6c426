import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { DEBTS_TOPIC } from '@/entities/debt';
import { REMINDERS_TOPIC } from '@/entities/reminder';
import { TENANTS_TOPIC } from '@/entities/tenant';
import { CLOCK_TOPIC, useIsInView, useRuntime, useStored, useWording } from '@/shared/hooks';
import { type DateKey, type DateSpan, type MonthKey, shiftMonth } from '@/shared/time';

import type { CalendarFilter, ItemsByDate } from '../model';
import { gridDates } from '../rules/month';
import {
  type AgendaDay,
  type Direction,
  type Overdue,
  readAgendaPage,
  readOverdue,
} from '../storage/read-agenda';
import { readDays } from '../storage/read-days';

const TOPICS = [REMINDERS_TOPIC, TENANTS_TOPIC, DEBTS_TOPIC, CLOCK_TOPIC];
const READ_AHEAD_AFTER_MS = 200;

const keyOfFilter = (filter: CalendarFilter | null): string =>
  JSON.stringify(filter && [[...filter.reminderIds], [...filter.tenantIds], [...filter.debtIds]]);

const keyOfGrid = (range: DateSpan, filter: CalendarFilter | null): QueryKey => [
  'calendar-month',
  range,
  keyOfFilter(filter),
];

/** The months on either side are read ahead, so that turning to one waits for no history. */
export function useMonthDays(
  month: MonthKey,
  filter: CalendarFilter | null,
): UseQueryResult<ItemsByDate> {
  const { database } = useRuntime();
  const client = useQueryClient();
  const { firstWeekday } = useWording().format;
  const range = gridDates(month, firstWeekday);
  const query = useStored({
    key: keyOfGrid(range, filter),
    topics: TOPICS,
    read: (reading) => readDays(reading, range, filter),
    keepsPrevious: true,
  });

  // Not while searching, where each keystroke would read three months.
  const readsAhead = filter === null && query.isSuccess && !query.isPlaceholderData;
  useEffect(() => {
    if (!readsAhead) return;
    const timer = setTimeout(() => {
      for (const by of [1, -1]) {
        const beside = gridDates(shiftMonth(month, by), firstWeekday);
        void client.prefetchQuery({
          queryKey: keyOfGrid(beside, null),
          queryFn: () => database.read((reading) => readDays(reading, beside, null)),
          meta: { topics: TOPICS },
        });
      }
    }, READ_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [client, database, firstWeekday, month, readsAhead]);
  return query;
}

export const useOverdue = (filter: CalendarFilter | null): UseQueryResult<Overdue> =>
  useStored({
    key: ['agenda-overdue', keyOfFilter(filter)],
    topics: TOPICS,
    read: (reading) => readOverdue(reading, filter),
    keepsPrevious: true,
  });

interface AgendaRequest {
  start: DateKey;
  direction: Direction;
  filter: CalendarFilter | null;
  /** A new one starts again from a single page. */
  visit: number;
  enabled?: boolean;
}

/** The days read so far, oldest first. */
export function useAgendaDays({
  start,
  direction,
  filter,
  visit,
  enabled = true,
}: AgendaRequest): UseInfiniteQueryResult<AgendaDay[]> {
  const { database } = useRuntime();
  const isInView = useIsInView();
  return useInfiniteQuery({
    queryKey: ['agenda-days', start, direction, keyOfFilter(filter), visit],
    queryFn: ({ pageParam }) =>
      database.read((reading) => readAgendaPage(reading, pageParam, direction, filter)),
    initialPageParam: start,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) =>
      (direction === 'later' ? pages : [...pages].reverse()).flatMap(({ days }) => days),
    meta: { topics: TOPICS },
    enabled: enabled && isInView,
    placeholderData: enabled ? keepPreviousData : undefined,
    gcTime: 0,
  });
}
