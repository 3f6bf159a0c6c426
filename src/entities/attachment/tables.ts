import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { reminders } from '@/entities/reminder';

export const ATTACHMENTS_TOPIC = 'attachments';

export const attachments = sqliteTable(
  'attachments',
  {
    id: text('id').primaryKey(),
    reminderId: text('reminder_id')
      .notNull()
      .references(() => reminders.id, { onDelete: 'cascade' }),
    type: text('type', { enum: ['photo', 'pdf'] }).notNull(),
    /** The name that the person knows the file by. */
    name: text('name').notNull(),
    /** Relative to the app's folder, whose absolute path changes with an iOS update. */
    localPath: text('local_path').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    addedAt: integer('added_at').notNull(),
  },
  (table) => [index('attachments_by_reminder').on(table.reminderId)],
);

export type Attachment = typeof attachments.$inferSelect;
