import {
  countsElapsedTime,
  countSteps,
  type IntervalUnit,
  type Occurrence,
  readTrackedReminders,
  type Reminder,
  type Schedule,
  unsettledOccurrences,
  unsettledOccurrencesIn,
} from '@/entities/reminder';
import { byTime, firstOf, groupBy, sumBy } from '@/shared/collections';
import type { Reading } from '@/shared/services/database';
import {
  dateOfStamp,
  type DateSpan,
  datesIn,
  endOfDay,
  type Moment,
  monthOf,
  startOfDay,
  todayOf,
} from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import { splitByMonth, twelveMonthsFrom } from './periods';

/** One or more unanswered occurrences of a reminder that have an amount. */
export interface Charge {
  reminder: Reminder;
  first: Occurrence;
  count: number;
  amount: Amount;
}

export interface ForecastMonth {
  range: DateSpan;
  /** One for each reminder, soonest first. */
  charges: Charge[];
  amount: Amount;
}

export interface YearlyCost {
  reminder: Reminder;
  amount: Amount;
  /** It ends within the year, so the amount is what is left to pay. */
  endsSoon: boolean;
}

export interface Forecast {
  range: DateSpan;
  /** Unless today is the 1st there are thirteen, of which the first and last are parts. */
  months: ForecastMonth[];
  amount: Amount;
  heaviest: ForecastMonth | null;
  /** The dearest first. */
  yearlyCosts: YearlyCost[];
  withoutAmount: Reminder[];
}

export const amountOf = (items: { amount: Amount }[]): Amount =>
  sumBy(items, ({ amount }) => amount);

const listedCharges = (schedule: Schedule, moment: Moment, range: DateSpan): Charge[] =>
  unsettledOccurrencesIn(schedule, moment, range).flatMap((first) =>
    first.amount === null
      ? []
      : [{ reminder: schedule.reminder, first, count: 1, amount: first.amount }],
  );

/** A year of five-minute steps is counted by the day. Only days that a record touches are listed. */
function countedCharges(schedule: Schedule, moment: Moment, range: DateSpan): Charge[] {
  const { reminder, records } = schedule;
  const { zone } = moment;
  const touched = new Set(
    records.flatMap(({ scheduledAt, dueAt }) =>
      [scheduledAt, dueAt].map((stamp) => dateOfStamp(stamp, zone)),
    ),
  );
  return datesIn(range).flatMap((date) => {
    if (touched.has(date)) return listedCharges(schedule, moment, { from: date, to: date });
    const start = startOfDay(date, zone);
    const count = countSteps(schedule, zone, start, endOfDay(date, zone));
    const first = count > 0 && firstOf(unsettledOccurrences(schedule, moment, start));
    return first && first.amount !== null
      ? [{ reminder, first, count, amount: count * first.amount }]
      : [];
  });
}

function monthlyCharges(schedule: Schedule, moment: Moment, range: DateSpan): Charge[] {
  const { reminder, records } = schedule;
  if (reminder.amount === null && records.every(({ amount }) => amount === null)) return [];
  const find = countsElapsedTime(reminder) ? countedCharges : listedCharges;
  const byMonth = groupBy(find(schedule, moment, range), ({ first }) => monthOf(first.date));
  return [...byMonth.values()].map((charges) => ({
    ...charges[0]!,
    count: sumBy(charges, ({ count }) => count),
    amount: amountOf(charges),
  }));
}

const remembered = new WeakMap<Schedule, { key: string; charges: Charge[] }>();

/** Remembered for the day, so that answering one reminder does not work out all the others. */
function chargesOf(schedule: Schedule, moment: Moment, range: DateSpan): Charge[] {
  const key = range.from + moment.zone;
  let known = remembered.get(schedule);
  if (known?.key !== key) {
    known = { key, charges: monthlyCharges(schedule, moment, range) };
    remembered.set(schedule, known);
  }
  return known.charges;
}

const UNITS_IN_A_YEAR: Record<IntervalUnit, number> = {
  minute: 365 * 24 * 60,
  hour: 365 * 24,
  day: 365,
  week: 52,
  month: 12,
  year: 1,
};

function yearlyCostOf(schedule: Schedule, moment: Moment, range: DateSpan): YearlyCost[] {
  const { reminder, doses } = schedule;
  const { amount: price, intervalCount, intervalUnit, repeatUntil } = reminder;
  if (price === null || !intervalCount || !intervalUnit) return [];
  const endsSoon = repeatUntil !== null && repeatUntil < range.to;
  const amount = endsSoon
    ? amountOf(chargesOf(schedule, moment, range))
    : Math.round((price * (doses.length || 1) * UNITS_IN_A_YEAR[intervalUnit]) / intervalCount);
  return amount > 0 ? [{ reminder, amount, endsSoon }] : [];
}

/** What is still to pay from today until the day before this date next year. */
export async function readForecast(reading: Reading): Promise<Forecast> {
  const { moment } = reading;
  const range = twelveMonthsFrom(todayOf(moment));
  const active = [...(await readTrackedReminders(reading)).values()].filter(
    ({ reminder }) => reminder.status === 'active',
  );
  const byMonth = groupBy(
    active.flatMap((schedule) => chargesOf(schedule, moment, range)),
    ({ first }) => monthOf(first.date),
  );
  const months = splitByMonth(range).map((part) => {
    const charges = byMonth.get(monthOf(part.from)) ?? [];
    charges.sort((one, other) => byTime(one.first, other.first));
    return { range: part, charges, amount: amountOf(charges) };
  });
  const most = Math.max(...months.map(({ amount }) => amount));
  return {
    range,
    months,
    amount: amountOf(months),
    heaviest: months.find(({ amount }) => amount === most && amount > 0) ?? null,
    yearlyCosts: active
      .flatMap((schedule) => yearlyCostOf(schedule, moment, range))
      .sort((one, other) => other.amount - one.amount),
    withoutAmount: active.map(({ reminder }) => reminder).filter(({ amount }) => amount === null),
  };
}
