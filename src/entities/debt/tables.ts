import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const DEBTS_TOPIC = 'debts';

export const DEBT_DIRECTIONS = ['lent', 'borrowed'] as const;
export const DEBT_STATUSES = ['open', 'settled'] as const;

export const debts = sqliteTable('debts', {
  id: text('id').primaryKey(),
  party: text('party').notNull(),
  direction: text('direction', { enum: DEBT_DIRECTIONS }).notNull(),
  principal: integer('principal').notNull(),
  startDate: text('start_date').notNull(),
  dueDate: text('due_date'),
  status: text('status', { enum: DEBT_STATUSES }).notNull(),
  settledAt: integer('settled_at'),
  /** Snoozed off Home until this instant. */
  hiddenUntil: integer('hidden_until'),
});

export const debtPayments = sqliteTable(
  'debt_payments',
  {
    id: text('id').primaryKey(),
    debtId: text('debt_id')
      .notNull()
      .references(() => debts.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    amount: integer('amount').notNull(),
    note: text('note').notNull(),
  },
  (table) => [index('debt_payments_by_debt').on(table.debtId, table.date)],
);

export type Debt = typeof debts.$inferSelect;
export type DebtPayment = typeof debtPayments.$inferSelect;
