/** Milliseconds since 1970, the same everywhere on Earth. */
export type Instant = number;

/** A calendar date, `2027-01-31`. Never an instant. */
export type DateKey = string;

/** A calendar month, `2027-01`. */
export type MonthKey = string;

/** A time on the wall clock, `09:00`. */
export type TimeOfDay = string;

/**
 * A due time: on the wall clock (`2027-01-31T09:00`), which follows the phone from zone to zone,
 * or fixed (`2027-01-31T03:30:00Z`). Stamps of one kind sort as text.
 */
export type Stamp = string;

/** The time and the IANA zone that a rule works with. */
export interface Moment {
  now: Instant;
  zone: string;
}

/** Both ends are included. */
export interface DateSpan {
  from: DateKey;
  to: DateKey;
}

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
