import {
  addDays,
  addMonths,
  type DateKey,
  type DateSpan,
  datesOfMonth,
  monthOf,
  monthsFromTo,
  shiftMonth,
  startOfWeek,
  type Weekday,
} from '@/shared/time';

export const PERIOD_KINDS = ['thirtyDays', 'week', 'month', 'year'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface Period {
  kind: PeriodKind;
  range: DateSpan;
  /** What it is compared with. Null for a period that has not begun. */
  before: DateSpan | null;
}

const daysFrom = (from: DateKey, days: number): DateSpan => ({
  from,
  to: addDays(from, days - 1),
});

export const twelveMonthsFrom = (from: DateKey): DateSpan => ({
  from,
  to: addDays(addMonths(from, 12), -1),
});

/** The date that lies so many periods away. */
const SHIFTS: Record<PeriodKind, (date: DateKey, steps: number) => DateKey> = {
  thirtyDays: (date, steps) => addDays(date, 30 * steps),
  week: (date, steps) => addDays(date, 7 * steps),
  month: addMonths,
  year: (date, steps) => addMonths(date, 12 * steps),
};

const RANGES: Record<PeriodKind, (date: DateKey, firstWeekday: Weekday) => DateSpan> = {
  thirtyDays: (date) => daysFrom(addDays(date, -29), 30),
  week: (date, firstWeekday) => daysFrom(startOfWeek(date, firstWeekday), 7),
  month: (date) => datesOfMonth(monthOf(date)),
  year: (date) => twelveMonthsFrom(`${date.slice(0, 4)}-01-01`),
};

/** The period `steps` away from the present one, which is step 0. */
export function periodAt(
  kind: PeriodKind,
  steps: number,
  today: DateKey,
  firstWeekday: Weekday,
): Period {
  const rangeAt = (step: number): DateSpan => RANGES[kind](SHIFTS[kind](today, step), firstWeekday);
  const [range, earlier] = [rangeAt(steps), rangeAt(steps - 1)];
  if (steps > 0) return { kind, range, before: null };
  const isUnfinished = today < range.to;
  return {
    kind,
    range,
    before: isUnfinished ? { from: earlier.from, to: SHIFTS[kind](today, -1) } : earlier,
  };
}

/** The range cut at the end of each month. */
export const splitByMonth = ({ from, to }: DateSpan): DateSpan[] =>
  monthsFromTo(monthOf(from), monthOf(to))
    .map(datesOfMonth)
    .map((month) => ({
      from: month.from < from ? from : month.from,
      to: month.to > to ? to : month.to,
    }));

export const wholeMonthsOf = ({ from, to }: DateSpan): DateSpan => ({
  from: datesOfMonth(monthOf(from)).from,
  to: datesOfMonth(monthOf(to)).to,
});

/** What charts by month show: the twelve that end with the range, so a week has its context. */
export const twelveMonthsUpTo = ({ to }: DateSpan): DateSpan =>
  twelveMonthsFrom(`${shiftMonth(monthOf(to), -11)}-01`);
