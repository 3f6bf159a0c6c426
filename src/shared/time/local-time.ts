import { memoize } from '@/shared/collections';

import { addDays, dateOfDayNumber, dayNumberOf, twoDigits } from './calendar';
import {
  DAY,
  type DateKey,
  HOUR,
  type Instant,
  MINUTE,
  type Moment,
  type Stamp,
  type TimeOfDay,
} from './types';
import { offsetAt } from './zone-offsets';

const WALL_STAMP_LENGTH = 16;

export const isTimeOfDay = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

const sinceMidnight = memoize(
  (time: TimeOfDay): number => Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE,
);

/** A time that a clock change skips moves forward by the gap; one that happens twice is the first. */
export function instantAt(date: DateKey, time: TimeOfDay, zone: string): Instant {
  const wall = dayNumberOf(date) * DAY + sinceMidnight(time);
  const before = offsetAt(wall - DAY, zone);
  if (offsetAt(wall - before, zone) === before) return wall - before;
  const after = offsetAt(wall + DAY, zone);
  return offsetAt(wall - after, zone) === after ? wall - after : wall - before;
}

export const startOfDay = (date: DateKey, zone: string): Instant => instantAt(date, '00:00', zone);

/** The first instant that is no longer on that date. */
export const endOfDay = (date: DateKey, zone: string): Instant =>
  startOfDay(addDays(date, 1), zone);

export const dateAt = (instant: Instant, zone: string): DateKey =>
  dateOfDayNumber(Math.floor((instant + offsetAt(instant, zone)) / DAY));

export function timeAt(instant: Instant, zone: string): TimeOfDay {
  const elapsed = (((instant + offsetAt(instant, zone)) % DAY) + DAY) % DAY;
  return `${twoDigits(Math.floor(elapsed / HOUR))}:${twoDigits(Math.floor((elapsed % HOUR) / MINUTE))}`;
}

export const todayOf = ({ now, zone }: Moment): DateKey => dateAt(now, zone);

export const wallStamp = (date: DateKey, time: TimeOfDay): Stamp => `${date}T${time}`;

export const wallStampAt = (instant: Instant, zone: string): Stamp =>
  wallStamp(dateAt(instant, zone), timeAt(instant, zone));

/** To the second, which is what a backup holds. */
export const fixedStamp = (instant: Instant): Stamp =>
  `${new Date(instant).toISOString().slice(0, 19)}Z`;

export const isFixedStamp = (stamp: Stamp): boolean => stamp.length > WALL_STAMP_LENGTH;

export const instantOfStamp = (stamp: Stamp, zone: string): Instant =>
  isFixedStamp(stamp) ? Date.parse(stamp) : instantAt(stamp.slice(0, 10), stamp.slice(11), zone);

export const dateOfStamp = (stamp: Stamp, zone: string): DateKey =>
  isFixedStamp(stamp) ? dateAt(Date.parse(stamp), zone) : stamp.slice(0, 10);

export const timeOfStamp = (stamp: Stamp, zone: string): TimeOfDay =>
  isFixedStamp(stamp) ? timeAt(Date.parse(stamp), zone) : stamp.slice(11);
