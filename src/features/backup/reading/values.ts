import { z } from 'zod';

import { TENANT_LIMITS } from '@/entities/tenant';
import {
  addDays,
  DAY,
  dateOfDayNumber,
  dayNumberOf,
  EARLIEST_DATE,
  fixedStamp,
  type Instant,
  isDateKey,
  isMonthKey,
  isTimeOfDay,
  LATEST_DATE,
  MINUTE,
  type Stamp,
  wallStamp,
} from '@/shared/time';
import { type Amount, LARGEST_AMOUNT } from '@/shared/typed-input';

import { BackupFault, type Cause, type Place, quoted } from './faults';

/** A value with a written form of its own. `read` gives null for anything else. */
const written = <Value>(cause: Cause, read: (text: string) => Value | null) =>
  z.unknown().transform((input, context): Value => {
    const isScalar = typeof input === 'string' || typeof input === 'number';
    const value = isScalar ? read(String(input).trim()) : null;
    if (value !== null) return value;
    context.issues.push({ code: 'custom', message: cause, input });
    return z.NEVER;
  });

const DATE_AND_TIME =
  /^(\d{4}-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::([0-5]\d(?:\.\d+)?))?(?:(Z)|([+-])([01]\d):?([0-5]\d))?$/i;

function readInstant(text: string): Instant | null {
  const [, date, time = '', seconds = 0, utc, sign, hours = 0, minutes = 0] =
    DATE_AND_TIME.exec(text) ?? [];
  // The first and last days that the app accepts reach into their neighbours in UTC.
  const isInRange = date && date >= addDays(EARLIEST_DATE, -1) && date <= addDays(LATEST_DATE, 2);
  if (!isInRange || !(utc || sign)) return null;
  const day = dayNumberOf(date);
  if (Number.isNaN(day) || dateOfDayNumber(day) !== date) return null;
  const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  const minute = Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) - offset;
  return day * DAY + minute * MINUTE + Math.round(Number(seconds) * 1000);
}

/** Due times fall on whole minutes. */
function readStamp(text: string): Stamp | null {
  const [, date, time, , utc, sign] = DATE_AND_TIME.exec(text) ?? [];
  if (!date || !time) return null;
  if (!utc && !sign) return isDateKey(date) ? wallStamp(date, time) : null;
  const instant = readInstant(text);
  return instant === null ? null : fixedStamp(Math.floor(instant / MINUTE) * MINUTE);
}

function readDecimal(text: string): Amount | null {
  const [, whole, fraction = ''] = /^(\d+)(?:\.(\d\d?))?$/.exec(text) ?? [];
  const amount = Number(whole) * 100 + Number(fraction.padEnd(2, '0'));
  return amount <= LARGEST_AMOUNT ? amount : null;
}

export const id = z.string().min(1);
export const instant = written('instant', readInstant);
export const stamp = written('stamp', readStamp);
export const amount = written('amount', readDecimal);
export const date = written('date', (text) => (isDateKey(text) ? text : null));
export const month = written('month', (text) => (isMonthKey(text) ? text : null));
export const time = written('time', (text) => {
  const padded = text.replace(/^(\d\d?:\d\d):00$/, '$1').padStart(5, '0');
  return text.length >= 4 && isTimeOfDay(padded) ? padded : null;
});
export const phone = written('phone', (text) => {
  const digits = text.replace(/^\+|[\s().-]/g, '');
  return /^\d*$/.test(digits) && digits.length <= TENANT_LIMITS.phoneDigits ? digits : null;
});

export const name = (longest: number): z.ZodString => z.string().trim().min(1).max(longest);

export const whole = (least: number, most: number): z.ZodInt => z.int().min(least).max(most);

/** A field that may be absent or null. */
export const or = <Value, const Fallback>(
  rule: z.ZodType<Value>,
  fallback: Fallback,
): z.ZodType<Value | Fallback> => rule.nullish().transform((value) => value ?? fallback);

function causeOf(issue: z.core.$ZodIssue): [Cause, Record<string, string | number>?] {
  switch (issue.code) {
    case 'custom':
      return [issue.message as Cause];
    case 'invalid_value':
      return ['choice', { choices: issue.values.join(', ') }];
    case 'too_small':
      return issue.origin === 'string' ? ['missing'] : ['below', { least: Number(issue.minimum) }];
    case 'too_big':
      return [issue.origin === 'string' ? 'tooLong' : 'above', { most: Number(issue.maximum) }];
    default:
      return [issue.path.length === 0 ? 'notRecord' : 'wrongKind'];
  }
}

/** The record as its rule reads it, or a fault that names the first field that breaks the rule. */
export function readRecord<Value>(rule: z.ZodType<Value>, record: unknown, place: Place): Value {
  const result = rule.safeParse(record);
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  const value = issue.path.reduce<unknown>((within, key) => Object(within)[key], record);
  const [cause, details] = causeOf(issue);
  const isAbsent = issue.path.length > 0 && (value === undefined || value === null);
  throw new BackupFault(place, isAbsent ? 'missing' : cause, {
    ...details,
    field: String(issue.path[0]),
    value: quoted(value),
  });
}
