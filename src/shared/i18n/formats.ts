import { memoize } from '@/shared/collections';
import type { Region } from '@/shared/services/region';
import {
  DAY,
  type DateKey,
  dayNumberOf,
  type MonthKey,
  monthsFromTo,
  type TimeOfDay,
  type Weekday,
} from '@/shared/time';
import { type Amount, type DateHabits, decimalTextOf } from '@/shared/typed-input';

import type { Language } from './languages';

const DATE_STYLES = {
  /** 8 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 8 January */
  dayLongMonth: { day: 'numeric', month: 'long' },
  /** Fri 8 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Fri 8 Jan 2027 */
  weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Friday 8 January */
  longWithoutYear: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Friday 8 January 2027 */
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 08/01/2027 */
  digits: { day: '2-digit', month: '2-digit', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formats {
  locale: string;
  currency: string;
  decimalMark: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  date(date: DateKey, style: DateStyle): string;
  /** With its weekday in this year, and with its year in any other. */
  nearDate(date: DateKey, today: DateKey): string;
  month(month: MonthKey, style?: DateStyle): string;
  time(time: TimeOfDay): string;
  number(value: number): string;
  /** From a fraction: 0.94 is 94%. */
  percent(fraction: number): string;
  /** Hundredths show only where there are any. */
  money(amount: Amount): string;
  /** As a person would type it into a field. */
  typedAmount(amount: Amount): string;
  dateHabits(): DateHabits;
}

export interface FormatChoices {
  language: Language;
  currency: string;
  firstWeekday: Weekday | null;
}

const A_SUNDAY: DateKey = '2023-01-01';

/** A date that falls on the weekday, to format its name from. */
export const dateOnWeekday = (weekday: Weekday): DateKey => `${A_SUNDAY.slice(0, 9)}${weekday + 1}`;

// Dates are formatted as UTC, since Hermes's own zone goes stale when the phone travels.
const dateFormatter = (locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });

function localeOf(language: Language, country: string | null): string {
  if (language === 'hi' || language === 'te') return `${language}-IN`;
  return country && /^[A-Z]{2}$/.test(country) ? `${language}-${country}` : language;
}

export function createFormats(
  { language, currency, firstWeekday }: FormatChoices,
  region: Region,
): Formats {
  const locale = localeOf(language, region.country);
  // Rupees are grouped in lakhs by English readers wherever their phone is set.
  const moneyLocale = language === 'en' && currency === 'INR' ? 'en-IN' : locale;
  const numbers = new Intl.NumberFormat(locale);
  const decimalMark = numbers.format(1.5).charAt(1);
  const uses24HourClock =
    region.uses24HourClock ??
    dateFormatter(locale, { hour: 'numeric' })
      .format(DAY - 1)
      .includes('23');

  const datesIn = memoize((style: DateStyle) => {
    const formatter = dateFormatter(locale, DATE_STYLES[style]);
    return memoize((date: DateKey) => formatter.format(dayNumberOf(date) * DAY));
  });
  const date = (value: DateKey, style: DateStyle): string => datesIn(style)(value);
  const twelveHourTimes = dateFormatter(locale, {
    hour: 'numeric',
    minute: '2-digit',
    hour12: true,
  });
  const moneyWith = memoize(
    (digits: number) =>
      new Intl.NumberFormat(moneyLocale, {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const percents = new Intl.NumberFormat(locale, { style: 'percent' });

  return {
    locale,
    currency,
    decimalMark,
    firstWeekday: firstWeekday ?? region.firstWeekday ?? 1,
    uses24HourClock,
    date,
    nearDate: (value, today) =>
      date(value, value.slice(0, 4) === today.slice(0, 4) ? 'weekdayDayMonth' : 'dayMonthYear'),
    month: (month, style = 'monthYear') => date(`${month}-01`, style),
    time: memoize((time: TimeOfDay) =>
      uses24HourClock ? time : twelveHourTimes.format(Date.parse(`${A_SUNDAY}T${time}:00Z`)),
    ),
    number: (value) => numbers.format(value),
    percent: (fraction) => percents.format(fraction),
    money: (amount) => moneyWith(amount % 100 === 0 ? 0 : 2).format(amount / 100),
    typedAmount: (amount) =>
      amount % 100 === 0 ? String(amount / 100) : decimalTextOf(amount, decimalMark),
    dateHabits() {
      const english = dateFormatter('en', DATE_STYLES.month);
      const sample = date('2023-11-22', 'digits');
      return {
        isMonthFirst: sample.indexOf('11') < sample.indexOf('22'),
        monthNames: monthsFromTo('2023-01', '2023-12').map((month) => [
          date(`${month}-01`, 'month'),
          date(`${month}-01`, 'shortMonth'),
          english.format(dayNumberOf(`${month}-01`) * DAY),
        ]),
      };
    },
  };
}
