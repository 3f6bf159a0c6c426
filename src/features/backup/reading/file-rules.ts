import { z } from 'zod';

import { DEBT_DIRECTIONS, DEBT_LIMITS, DEBT_STATUSES } from '@/entities/debt';
import {
  CATEGORIES,
  FOOD_TIMINGS,
  INTERVAL_UNITS,
  OUTCOMES,
  REMINDER_KINDS,
  REMINDER_LIMITS,
  REMINDER_STATUSES,
} from '@/entities/reminder';
import { TENANT_LIMITS } from '@/entities/tenant';
import { VEHICLE_LIMITS } from '@/entities/vehicle';
import { settingsSchema } from '@/shared/stores';

import { amount, date, id, instant, month, name, or, phone, stamp, time, whole } from './values';

// The limits are those of the forms, so whatever the app holds can be restored, and then edited.
const kilometres = (least = 0): z.ZodInt => whole(least, VEHICLE_LIMITS.km);
const freeText = (longest: number): z.ZodType<string> => or(z.string().max(longest), '');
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
    name: name(VEHICLE_LIMITS.nameLength),
    regNumber: freeText(VEHICLE_LIMITS.regNumberLength),
    odometerKm: kilometres(),
    createdAt: or(instant, null),
  }),
  serviceLogs: z.object({
    id,
    vehicleId: id,
    date,
    odometerKm: or(kilometres(), null),
    type: name(VEHICLE_LIMITS.nameLength),
    cost: or(amount, 0),
    notes: freeText(VEHICLE_LIMITS.notesLength),
  }),
  distanceServices: z.object({
    id,
    vehicleId: id,
    name: name(VEHICLE_LIMITS.nameLength),
    intervalKm: kilometres(1),
    lastServiceKm: kilometres(),
    warnKm: or(kilometres(), 500),
    hiddenUntil: or(instant, null),
  }),
  tenants: z.object({
    id,
    name: name(TENANT_LIMITS.nameLength),
    phone: or(phone, ''),
    monthlyRent: amount,
    startMonth: month,
    endMonth: or(month, null),
    dueDay: whole(1, TENANT_LIMITS.dueDay),
  }),
  rentEntries: z.object({ id, tenantId: id, month, due: amount, paid: or(amount, 0) }),
  debts: z.object({
    id,
    party: name(DEBT_LIMITS.partyLength),
    direction: z.enum(DEBT_DIRECTIONS),
    principal: amount,
    startDate: date,
    dueDate: or(date, null),
    status: or(z.enum(DEBT_STATUSES), 'open'),
    settledAt: or(instant, null),
    hiddenUntil: or(instant, null),
  }),
  debtPayments: z.object({ id, debtId: id, date, amount, note: freeText(DEBT_LIMITS.noteLength) }),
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
    notes: freeText(REMINDER_LIMITS.notesLength),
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
