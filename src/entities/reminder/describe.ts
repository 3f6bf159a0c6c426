import { dotted, type Wording } from '@/shared/i18n';
import {
  dateAt,
  daysBetween,
  type DateKey,
  type Instant,
  type Moment,
  timeAt,
  todayOf,
} from '@/shared/time';

import type { Occurrence, Reminder } from './model';

/** "Every 3 months". Null for an expiry. */
export const describeRepeat = (
  { intervalCount, intervalUnit }: Pick<Reminder, 'intervalCount' | 'intervalUnit'>,
  { t }: Wording,
): string | null =>
  intervalCount && intervalUnit
    ? t(`reminder.every.${intervalUnit}`, { count: intervalCount })
    : null;

/** "Today", "Tomorrow" or "Fri 8 Jan". */
export function describeDate(date: DateKey, today: DateKey, { t, format }: Wording): string {
  const days = daysBetween(today, date);
  if (days === 0) return t('common.today');
  if (days === 1) return t('common.tomorrow');
  return days === -1 ? t('common.yesterday') : format.nearDate(date, today);
}

/** "20:00" today, and "Tomorrow, 08:00" on another day. */
export function describeInstant(at: Instant, moment: Moment, wording: Wording): string {
  const date = dateAt(at, moment.zone);
  const time = wording.format.time(timeAt(at, moment.zone));
  const today = todayOf(moment);
  return date === today
    ? time
    : wording.t('common.dateAndTime', { date: describeDate(date, today, wording), time });
}

/** "Expires in 5 days" while it is near, and by its date otherwise. */
export function describeExpiry(date: DateKey, today: DateKey, { t, format }: Wording): string {
  const days = daysBetween(today, date);
  if (days === 0) return t('reminder.expiry.today');
  if (Math.abs(days) > 60) {
    return t(days > 0 ? 'reminder.expiry.on' : 'reminder.expiry.expiredOn', {
      date: format.date(date, 'dayMonthYear'),
    });
  }
  return t(days > 0 ? 'reminder.expiry.inDays' : 'reminder.expiry.daysAgo', {
    count: Math.abs(days),
  });
}

/** "500 mg · after food". Empty for anything but a dose. */
export const describeDose = (
  { foodTiming }: Reminder,
  { dosage }: Pick<Occurrence, 'dosage'>,
  { t }: Wording,
): string =>
  dotted(dosage, foodTiming && foodTiming !== 'none' && t(`reminder.food.${foodTiming}`));
