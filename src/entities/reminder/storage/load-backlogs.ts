import { and, count, eq, getTableColumns, gt, max, min, sql } from 'drizzle-orm';

import { isAmong, type Querying } from '@/shared/services/database';

import type { Backlog, Reminder } from '../model';
import { owesEveryMiss } from '../rules/interval';
import { IS_MISSED, occurrences, reminders } from '../tables';

const LAST_ANSWERED = sql`coalesce((
  select answered.scheduled_at from occurrences answered
  where answered.reminder_id = ${reminders.id}
    and answered.scheduled_at < ${reminders.dueAt}
    and answered.outcome in ('done', 'skipped')
  order by answered.scheduled_at desc limit 1), '')`;

/** Bills offer their oldest miss. Other tasks offer their latest, among those since the last answer. */
export async function loadBacklogs(
  { sql: database }: Querying,
  of: Reminder[],
): Promise<Map<string, Backlog>> {
  const backlogs = new Map<string, Backlog>();
  for (const owesAll of [true, false]) {
    const ids = of
      .filter((reminder) => reminder.kind !== 'medicine' && owesEveryMiss(reminder) === owesAll)
      .map(({ id }) => id);
    if (ids.length === 0) continue;
    // Beside a lone min() or max(), SQLite takes the other columns from the row that has it.
    const rows = await database
      .select({
        offered: getTableColumns(occurrences),
        count: count(),
        edge: (owesAll ? min : max)(occurrences.dueAt),
      })
      .from(reminders)
      .crossJoin(occurrences)
      .where(
        and(
          isAmong(reminders.id, ids),
          eq(occurrences.reminderId, reminders.id),
          IS_MISSED,
          owesAll ? undefined : gt(occurrences.scheduledAt, LAST_ANSWERED),
        ),
      )
      .groupBy(reminders.id);
    for (const row of rows)
      backlogs.set(row.offered.reminderId, { count: row.count, offered: row.offered });
  }
  return backlogs;
}
