import type { DateKey, Instant, Stamp, TimeOfDay } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

export const CATEGORIES = [
  'vehicle',
  'documents',
  'bills',
  'home',
  'rental',
  'medicine',
  'garden',
  'pets',
  'custom',
] as const;
export const REMINDER_KINDS = ['expiry', 'recurring', 'medicine'] as const;
export const INTERVAL_UNITS = ['minute', 'hour', 'day', 'week', 'month', 'year'] as const;
export const FOOD_TIMINGS = ['before', 'after', 'none'] as const;
export const REMINDER_STATUSES = ['active', 'paused', 'ended'] as const;
export const OUTCOMES = ['pending', 'done', 'skipped', 'snoozed', 'missed'] as const;

export type Category = (typeof CATEGORIES)[number];
export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type IntervalUnit = (typeof INTERVAL_UNITS)[number];
export type FoodTiming = (typeof FOOD_TIMINGS)[number];
export type ReminderStatus = (typeof REMINDER_STATUSES)[number];
export type Outcome = (typeof OUTCOMES)[number];

export const LEAD_ALERT_TIME: TimeOfDay = '09:00';
export const DEFAULT_LEAD_DAYS = [30, 15, 7, 1];

/** The editor and the backup reader refuse what is past these. */
export const REMINDER_LIMITS = {
  titleLength: 80,
  notesLength: 10_000,
  dosageLength: 80,
  doses: 24,
  fewestMinutes: 5,
  intervalCount: 999,
  leadDays: 730,
  leadAlerts: 12,
};

export interface Reminder {
  id: string;
  title: string;
  category: Category;
  kind: ReminderKind;
  /** The start of the series, or the expiry. Fixed for minute and hour repeats, else wall-clock. */
  anchorAt: Stamp;
  /** The first step of the series that has no record. Nothing before it is generated. */
  dueAt: Stamp;
  leadDays: number[];
  /** Both null for an expiry. */
  intervalCount: number | null;
  intervalUnit: IntervalUnit | null;
  repeatUntil: DateKey | null;
  foodTiming: FoodTiming | null;
  notes: string;
  amount: Amount | null;
  vehicleId: string | null;
  tenantId: string | null;
  status: ReminderStatus;
  createdAt: Instant;
  /** When a person last changed the reminder itself. Answers leave it alone. */
  updatedAt: Instant;
}

export interface Dose {
  id: string;
  reminderId: string;
  time: TimeOfDay;
  dosage: string;
}

/** Names one occurrence, whether or not it has a record yet. */
export interface OccurrenceRef {
  reminderId: string;
  /** Where the series put it. Rescheduling does not change this. */
  scheduledAt: Stamp;
  doseId: string | null;
}

interface OccurrenceFacts extends OccurrenceRef {
  /** `scheduledAt`, unless it was rescheduled. */
  dueAt: Stamp;
  outcome: Outcome;
  actedAt: Instant | null;
  /** It rings again at this instant. */
  snoozedUntil: Instant | null;
  /** It stays off Home until this instant, and rings nothing early. */
  hiddenUntil: Instant | null;
  dosage: string | null;
  amount: Amount | null;
}

/** A stored row. Only an occurrence that something has happened to has one. */
export interface OccurrenceRecord extends OccurrenceFacts {
  id: string;
}

/** An occurrence, stored or computed, as it stands at some moment in some zone. */
export interface Occurrence extends OccurrenceFacts {
  at: Instant;
  date: DateKey;
}

/** A reminder with all that it takes to tell when it is due. */
export interface Schedule {
  reminder: Reminder;
  /** In order of time. */
  doses: Dose[];
  /** At least every open record, and every record from the date of `reminder.dueAt` on. */
  records: OccurrenceRecord[];
}

/** The recorded misses that still ask for an answer, and the one to offer first. */
export interface Backlog {
  count: number;
  offered: OccurrenceRecord;
}

export interface TrackedReminder extends Schedule {
  backlog: Backlog | null;
}
