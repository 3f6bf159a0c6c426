import { z } from 'zod';

import { DEBT_DIRECTIONS, DEBT_STATUSES } from '@/entities/debt';
import {
  CATEGORIES,
  FOOD_TIMINGS,
  INTERVAL_UNITS,
  OUTCOMES,
  REMINDER_KINDS,
  REMINDER_LIMITS,
  REMINDER_STATUSES,
} from '@/entities/reminder';
import { settingsSchema } from '@/shared/stores';

import { amount, date, id, instant, month, name, or, phone, stamp, time, whole } from './values';

// No less than any form allows, so that whatever the app holds can be restored.
const LONGEST_NAME = 200;
const kilometres = (least = 0): z.ZodInt => whole(least, 99_999_999);
const freeText = or(z.string().max(REMINDER_LIMITS.notesLength), '');
const dosage = z.string().max(REMINDER_LIMITS.dosageLength);
const setting = settingsSchema.shape;

/** The settings that travel. One that is absent stays as it is, except that null is a week start. */
export const settingsRule = z.object({
  theme: or(setting.theme, undefined),
  language: or(setting.language, undefined),
  snoozeMinutes: or(setting.snoozeMinutes, undefined),
  analyticsEnabled: or(setting.analyticsEnabled, undefined),
  currency: or(z.string().toUpperCase().pipe(setting.currency), undefined),
  firstWeekday: or(setting.firstWeekday, null),
  remindersView: or(setting.remindersView, undefined),
});

export const headRule = z.object({ exportedAt: or(instant, null) });

/** What a record of each list looks like in the file. */
export const RECORD_RULES = {
  vehicles: z.object({
    id,
    name: name(LONGEST_NAME),
    regNumber: or(z.string().max(LONGEST_NAME), ''),
    odometerKm: kilometres(),
    createdAt: or(instant, null),
  }),
  serviceLogs: z.object({
    id,
    vehicleId: id,
    date,
    odometerKm: or(kilometres(), null),
    type: name(LONGEST_NAME),
    cost: or(amount, 0),
    notes: freeText,
  }),
  distanceServices: z.object({
    id,
    vehicleId: id,
    name: name(LONGEST_NAME),
    intervalKm: kilometres(1),
    lastServiceKm: kilometres(),
    warnKm: or(kilometres(), 500),
    hiddenUntil: or(instant, null),
  }),
  tenants: z.object({
    id,
    name: name(LONGEST_NAME),
    phone: or(phone, ''),
    monthlyRent: amount,
    startMonth: month,
    endMonth: or(month, null),
    dueDay: whole(1, 28),
  }),
  rentEntries: z.object({ id, tenantId: id, month, due: amount, paid: or(amount, 0) }),
  debts: z.object({
    id,
    party: name(LONGEST_NAME),
    direction: z.enum(DEBT_DIRECTIONS),
    principal: amount,
    startDate: date,
    dueDate: or(date, null),
    status: or(z.enum(DEBT_STATUSES), 'open'),
    settledAt: or(instant, null),
    hiddenUntil: or(instant, null),
  }),
  debtPayments: z.object({ id, debtId: id, date, amount, note: freeText }),
  reminders: z.object({
    id,
    title: name(REMINDER_LIMITS.titleLength),
    category: z.enum(CATEGORIES),
    kind: z.enum(REMINDER_KINDS),
    dueAt: stamp,
    anchorAt: or(stamp, null),
    continuesAt: or(stamp, null),
    leadDays: or(z.array(whole(0, REMINDER_LIMITS.leadDays)), null),
    intervalCount: or(whole(0, REMINDER_LIMITS.intervalCount), null),
    intervalUnit: or(z.enum(INTERVAL_UNITS), null),
    repeatUntil: or(date, null),
    foodTiming: or(z.enum(FOOD_TIMINGS), null),
    notes: freeText,
    amount: or(amount, null),
    vehicleId: or(id, null),
    tenantId: or(id, null),
    status: or(z.enum(REMINDER_STATUSES), 'active'),
    createdAt: or(instant, null),
    updatedAt: or(instant, null),
  }),
  doses: z.object({ id, reminderId: id, time, dosage: or(dosage, '') }),
  occurrences: z.object({
    id,
    reminderId: id,
    scheduledAt: stamp,
    doseId: or(id, null),
    movedTo: or(stamp, null),
    outcome: z.enum(OUTCOMES),
    actedAt: or(instant, null),
    snoozedUntil: or(instant, null),
    hiddenUntil: or(instant, null),
    dosage: or(dosage, null),
    amount: or(amount, null),
    verbatim: or(z.boolean(), false),
  }),
};

export type Filed<List extends keyof typeof RECORD_RULES> = z.infer<(typeof RECORD_RULES)[List]>;
