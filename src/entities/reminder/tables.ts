import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { tenants } from '@/entities/tenant';
import { vehicles } from '@/entities/vehicle';

import {
  CATEGORIES,
  FOOD_TIMINGS,
  INTERVAL_UNITS,
  OUTCOMES,
  REMINDER_KINDS,
  REMINDER_STATUSES,
} from './model';

/** Covers a reminder's doses and occurrences too. Its ids are reminder ids. */
export const REMINDERS_TOPIC = 'reminders';

export const reminders = sqliteTable(
  'reminders',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    category: text('category', { enum: CATEGORIES }).notNull(),
    kind: text('kind', { enum: REMINDER_KINDS }).notNull(),
    anchorAt: text('anchor_at').notNull(),
    dueAt: text('due_at').notNull(),
    leadDays: text('lead_days', { mode: 'json' }).$type<number[]>().notNull(),
    intervalCount: integer('interval_count'),
    intervalUnit: text('interval_unit', { enum: INTERVAL_UNITS }),
    repeatUntil: text('repeat_until'),
    foodTiming: text('food_timing', { enum: FOOD_TIMINGS }),
    notes: text('notes').notNull(),
    amount: integer('amount'),
    vehicleId: text('vehicle_id').references(() => vehicles.id, { onDelete: 'set null' }),
    tenantId: text('tenant_id').references(() => tenants.id, { onDelete: 'set null' }),
    status: text('status', { enum: REMINDER_STATUSES }).notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [
    index('reminders_by_vehicle').on(table.vehicleId),
    index('reminders_by_tenant').on(table.tenantId),
  ],
);

const ownerReminder = () =>
  text('reminder_id')
    .notNull()
    .references(() => reminders.id, { onDelete: 'cascade' });

export const doses = sqliteTable(
  'doses',
  {
    id: text('id').primaryKey(),
    reminderId: ownerReminder(),
    time: text('time').notNull(),
    dosage: text('dosage').notNull(),
  },
  (table) => [index('doses_by_reminder').on(table.reminderId)],
);

export const occurrences = sqliteTable(
  'occurrences',
  {
    id: text('id').primaryKey(),
    reminderId: ownerReminder(),
    scheduledAt: text('scheduled_at').notNull(),
    /** No foreign key: history outlives a dose that is taken off the list. */
    doseId: text('dose_id'),
    dueAt: text('due_at').notNull(),
    outcome: text('outcome', { enum: OUTCOMES }).notNull(),
    actedAt: integer('acted_at'),
    snoozedUntil: integer('snoozed_until'),
    hiddenUntil: integer('hidden_until'),
    dosage: text('dosage'),
    amount: integer('amount'),
  },
  (table) => [
    uniqueIndex('occurrences_by_step').on(table.reminderId, table.scheduledAt, table.doseId),
    index('occurrences_by_due').on(table.dueAt),
    index('occurrences_open')
      .on(table.reminderId)
      .where(sql`outcome in ('pending', 'snoozed')`),
    index('occurrences_missed')
      .on(table.reminderId, table.scheduledAt, table.dueAt)
      .where(sql`outcome = 'missed'`),
  ],
);

// Literals, because SQLite picks a partial index only where it can see the values.
export const IS_OPEN = sql`${occurrences.outcome} in ('pending', 'snoozed')`;
export const IS_MISSED = sql`${occurrences.outcome} = 'missed'`;
export const IS_FINAL = sql`${occurrences.outcome} in ('done', 'skipped', 'missed')`;
