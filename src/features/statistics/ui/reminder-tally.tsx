import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REMINDERS_TOPIC } from '@/entities/reminder';
import { useWording } from '@/shared/hooks';
import { Caption } from '@/shared/ui';

import { loadOwnRecord } from '../own-record';
import { MedicineCard } from './medicine-card';
import { OutcomeTiles, TimelinessTiles } from './tally-tiles';
import { useFigures } from './use-figures';

/** A reminder's own record, for its detail screen. Nothing until it has any history. */
export function ReminderTally({ reminderId }: { reminderId: string }): ReactElement | null {
  const { t, format } = useWording();
  const { data: record } = useFigures({
    key: ['own record', reminderId],
    topics: [REMINDERS_TOPIC],
    load: ({ database }) => loadOwnRecord(database, reminderId),
  });
  if (!record) return null;
  const { filter, tally, medicine } = record;
  return (
    <View testID="reminder-tally" className="gap-2">
      <Caption role="heading" aria-level={2} className="pt-1">
        {t('statistics.recordSince', { date: format.date(filter.range.from, 'dayMonthYear') })}
      </Caption>
      <OutcomeTiles tally={tally} filter={filter} />
      <TimelinessTiles tally={tally} filter={filter} showsPaid />
      {medicine && (
        <MedicineCard title={t('statistics.medicine.byTime')} medicine={medicine} filter={filter} />
      )}
    </View>
  );
}
