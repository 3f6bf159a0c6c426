import { max, sql } from 'drizzle-orm';

import { occurrences, reminders } from '@/entities/reminder';
import type { Querying } from '@/shared/services/database';
import type { DateSpan } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import { matching } from './filter';

export interface PriceChange {
  reminderId: string;
  title: string;
  amount: Amount;
  /** What was paid the time before, in the range or earlier. */
  before: Amount | null;
}

/** Each reminder's last payment in the range, beside the one before it. */
export function readPriceChanges(
  { sql: database, moment }: Querying,
  range: DateSpan,
): Promise<PriceChange[]> {
  // Beside a lone max(), SQLite takes the other columns from the row that has it.
  const latest = database
    .select({
      reminderId: sql<string>`${occurrences.reminderId}`.as('owner'),
      title: reminders.title,
      amount: sql<Amount>`${occurrences.amount}`.as('paid'),
      step: max(occurrences.scheduledAt).as('step'),
    })
    .from(occurrences)
    .crossJoin(reminders)
    .where(matching({ range, only: 'paid' }, moment.zone))
    .groupBy(reminders.id)
    .as('latest');
  return database
    .select({
      reminderId: latest.reminderId,
      title: latest.title,
      amount: latest.amount,
      before: sql<Amount | null>`(select amount from occurrences
        where reminder_id = latest.owner and scheduled_at < latest.step and outcome = 'done'
        order by scheduled_at desc limit 1)`,
    })
    .from(latest);
}
