import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const TENANTS_TOPIC = 'tenants';

export const tenants = sqliteTable('tenants', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** International digits with no plus sign, or empty. */
  phone: text('phone').notNull(),
  monthlyRent: integer('monthly_rent').notNull(),
  startMonth: text('start_month').notNull(),
  endMonth: text('end_month'),
  dueDay: integer('due_day').notNull(),
});

/** A month with no row is due at the tenant's present rent and unpaid. */
export const rentEntries = sqliteTable(
  'rent_entries',
  {
    id: text('id').primaryKey(),
    tenantId: text('tenant_id')
      .notNull()
      .references(() => tenants.id, { onDelete: 'cascade' }),
    month: text('month').notNull(),
    due: integer('due').notNull(),
    paid: integer('paid').notNull(),
  },
  (table) => [uniqueIndex('rent_entries_by_tenant').on(table.tenantId, table.month)],
);

export type Tenant = typeof tenants.$inferSelect;
export type RentEntry = typeof rentEntries.$inferSelect;
