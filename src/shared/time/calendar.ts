import { memoize } from '@/shared/collections';

import { DAY, type DateKey, type DateSpan, type MonthKey, type Weekday } from './types';

export const EARLIEST_DATE: DateKey = '1900-01-01';
export const LATEST_DATE: DateKey = '2199-12-31';

export const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** Days since 1970. Whole numbers keep a series of any age to one multiplication. */
export const dayNumberOf = memoize(
  (date: DateKey): number => Date.parse(`${date}T00:00:00Z`) / DAY,
);

export const dateOfDayNumber = memoize((dayNumber: number): DateKey =>
  new Date(dayNumber * DAY).toISOString().slice(0, 10),
);

/** Whether the text is a real date within the years that the app accepts. */
export function isDateKey(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < EARLIEST_DATE || text > LATEST_DATE) return false;
  const dayNumber = dayNumberOf(text);
  return !Number.isNaN(dayNumber) && dateOfDayNumber(dayNumber) === text;
}

export const isMonthKey = (text: string): boolean => isDateKey(`${text}-01`);

export const addDays = (date: DateKey, days: number): DateKey =>
  dateOfDayNumber(dayNumberOf(date) + days);

export const daysBetween = (from: DateKey, to: DateKey): number =>
  dayNumberOf(to) - dayNumberOf(from);

export const monthOf = (date: DateKey): MonthKey => date.slice(0, 7);

const monthNumberOf = (month: MonthKey | DateKey): number =>
  Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

export const monthsBetween = (from: MonthKey | DateKey, to: MonthKey | DateKey): number =>
  monthNumberOf(to) - monthNumberOf(from);

export function shiftMonth(month: MonthKey, months: number): MonthKey {
  const monthNumber = monthNumberOf(month) + months;
  return `${Math.floor(monthNumber / 12)}-${twoDigits((monthNumber % 12) + 1)}`;
}

export const datesOfMonth = memoize((month: MonthKey): DateSpan => ({
  from: `${month}-01`,
  to: addDays(`${shiftMonth(month, 1)}-01`, -1),
}));

/** Keeps the day of the month, or takes the last day of a month too short for it. */
export function addMonths(date: DateKey, months: number): DateKey {
  const month = shiftMonth(monthOf(date), months);
  const sameDay = month + date.slice(7);
  const lastDay = datesOfMonth(month).to;
  return sameDay < lastDay ? sameDay : lastDay;
}

export const monthsFromTo = (from: MonthKey, to: MonthKey): MonthKey[] =>
  Array.from({ length: Math.max(0, monthsBetween(from, to) + 1) }, (_, index) =>
    shiftMonth(from, index),
  );

export const datesIn = ({ from, to }: DateSpan): DateKey[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) =>
    addDays(from, index),
  );

// 1 January 1970 was a Thursday.
export const weekdayOf = (date: DateKey): Weekday =>
  ((((dayNumberOf(date) + 4) % 7) + 7) % 7) as Weekday;

export const startOfWeek = (date: DateKey, firstWeekday: Weekday): DateKey =>
  addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
