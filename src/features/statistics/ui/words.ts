import { describeRepeat } from '@/entities/reminder';
import { useToday, useWording } from '@/shared/hooks';
import { dotted, type Wording } from '@/shared/i18n';
import { type DateKey, type DateSpan, daysBetween, monthOf } from '@/shared/time';

import type { YearlyCost } from '../forecast';
import { FINAL_OUTCOMES } from '../history/filter';
import { countOf, type Tally } from '../history/tallies';
import { wholeMonthsOf } from '../periods';

/** So short that "8 Dec – 6 Jan" needs no years. */
const SHORT_RANGE_DAYS = 60;

/** "2027", "January 2027", "Feb 2026 – Jan 2027", "Wed 6 Jan" or "3 Jan – 9 Jan". */
function describeRange(range: DateSpan, today: DateKey, { format }: Wording): string {
  const { from, to } = range;
  if (from === to) return format.nearDate(from, today);
  const year = from.slice(0, 4);
  if (from === `${year}-01-01` && to === `${year}-12-31`) return year;
  const whole = wholeMonthsOf(range);
  if (whole.from === from && whole.to === to) {
    return monthOf(from) === monthOf(to)
      ? format.month(monthOf(from))
      : `${format.date(from, 'shortMonthYear')} – ${format.date(to, 'shortMonthYear')}`;
  }
  const isShort = daysBetween(from, to) < SHORT_RANGE_DAYS;
  const isOneYear = to.startsWith(year);
  const isThisYear = to.startsWith(today.slice(0, 4));
  const first = format.date(
    from,
    isOneYear || (isShort && isThisYear) ? 'dayMonth' : 'dayMonthYear',
  );
  const last = format.date(to, isThisYear && (isOneYear || isShort) ? 'dayMonth' : 'dayMonthYear');
  return `${first} – ${last}`;
}

export function useRangeWords(): (range: DateSpan) => string {
  const wording = useWording();
  const today = useToday();
  return (range) => describeRange(range, today, wording);
}

/** "5 done · 1 missed". Empty with no entries. */
export const describeTally = (tally: Tally, { t }: Wording): string =>
  dotted(
    ...FINAL_OUTCOMES.map(
      (outcome) =>
        tally[outcome] > 0 && t(`statistics.count.${outcome}`, { count: tally[outcome] }),
    ),
  );

/** "168 of 176". */
export const describeShare = (part: number, tally: Tally, { t, format }: Wording): string =>
  t('statistics.share', { part: format.number(part), whole: format.number(countOf(tally)) });

/** "₹799 · Every month". */
export function describeYearlyCost({ reminder, endsSoon }: YearlyCost, wording: Wording): string {
  const { t, format } = wording;
  const { amount, repeatUntil } = reminder;
  return dotted(
    amount !== null && format.money(amount),
    describeRepeat(reminder, wording),
    endsSoon &&
      repeatUntil &&
      t('statistics.forecast.until', { date: format.date(repeatUntil, 'dayMonthYear') }),
  );
}
