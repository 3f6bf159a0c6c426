import type { Wording } from '@/shared/i18n';
import { dateAt, type Instant, timeAt } from '@/shared/time';

import type { Backup } from './model';

const LISTS_TO_TELL = ['reminders', 'occurrences', 'vehicles', 'tenants', 'debts'] as const;

export const describeWhen = (at: Instant, zone: string, { t, format }: Wording): string =>
  t('common.dateAndTime', {
    date: format.date(dateAt(at, zone), 'dayMonthYear'),
    time: format.time(timeAt(at, zone)),
  });

/** When the backup was made and what it holds, a line each. */
export function describeBackup(
  { exportedAt, records }: Backup,
  zone: string,
  wording: Wording,
): string {
  const { t, format } = wording;
  const lines: string[] = LISTS_TO_TELL.map((list) =>
    t(`backup.holds.${list}`, { number: format.number(records[list].length) }),
  );
  if (exportedAt !== null) {
    lines.unshift(t('backup.holds.made', { when: describeWhen(exportedAt, zone, wording) }));
  }
  return lines.join('\n');
}
