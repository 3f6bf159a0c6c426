import type { ReactElement } from 'react';

import {
  countsElapsedTime,
  describeRepeat,
  type Occurrence,
  type Reminder,
} from '@/entities/reminder';
import { CATEGORY_LOOKS, OUTCOME_LOOKS } from '@/entities/reminder/ui';
import { useMoment, useWording } from '@/shared/hooks';
import { dotted, type Wording } from '@/shared/i18n';
import { openScreen } from '@/shared/navigation';
import { type Moment, timeOfStamp, todayOf } from '@/shared/time';
import { ItemRow, type ItemRowProps, Span } from '@/shared/ui';

import type { Entry } from '../listings';
import { describeYearlyCost } from './words';

const reminderRow = ({ id, title, category }: Reminder, occurrence?: Occurrence): ItemRowProps => ({
  ...CATEGORY_LOOKS[category],
  title,
  onPress: () =>
    openScreen('ReminderDetail', {
      reminderId: id,
      focus: occurrence && { scheduledAt: occurrence.scheduledAt, doseId: occurrence.doseId },
    }),
});

function rowOf(entry: Entry, moment: Moment, wording: Wording): ItemRowProps {
  const { t, format } = wording;
  const dateWords = (date: string): string => format.nearDate(date, todayOf(moment));
  switch (entry.type) {
    case 'occurrence': {
      const { reminder, occurrence } = entry;
      const { outcome, amount, isLate } = occurrence;
      const isTimed = reminder.kind === 'medicine' || countsElapsedTime(reminder);
      return {
        ...reminderRow(reminder, occurrence),
        detail: dotted(
          dateWords(occurrence.date),
          isTimed && format.time(timeOfStamp(occurrence.dueAt, moment.zone)),
          occurrence.dosage,
        ),
        value: outcome === 'done' && amount !== null && format.money(amount),
        valueDetail: (
          <Span tone={isLate ? 'caution' : OUTCOME_LOOKS[outcome].tone}>
            {isLate ? t('statistics.late') : t(`reminder.outcome.${outcome}`)}
          </Span>
        ),
      };
    }
    case 'charge': {
      const { reminder, first, count } = entry;
      const date = dateWords(first.date);
      return {
        ...reminderRow(reminder, first),
        detail:
          count === 1
            ? date
            : t('statistics.forecast.times', { number: format.number(count), date }),
      };
    }
    case 'yearlyCost':
      return { ...reminderRow(entry.reminder), detail: describeYearlyCost(entry, wording) };
    case 'reminder': {
      const { reminder } = entry;
      return {
        ...reminderRow(reminder),
        detail: dotted(
          t(`reminder.category.${reminder.category}`),
          describeRepeat(reminder, wording),
        ),
      };
    }
    case 'expense':
      return {
        ...CATEGORY_LOOKS.vehicle,
        title: entry.log.type,
        detail: dotted(entry.vehicle.name, dateWords(entry.log.date)),
        onPress: () => openScreen('VehicleDetail', { vehicleId: entry.vehicle.id }),
      };
    case 'rent': {
      const { tenant, month, paid, pending } = entry.rent;
      return {
        ...CATEGORY_LOOKS.rental,
        title: tenant.name,
        detail: dotted(
          format.month(month, 'shortMonthYear'),
          paid > 0 && `${t('statistics.rent.received')} ${format.money(paid)}`,
          pending > 0 && `${t('statistics.rent.pending')} ${format.money(pending)}`,
        ),
        onPress: () => openScreen('TenantLedger', { tenantId: tenant.id }),
      };
    }
    case 'debt':
      return {
        icon: 'cash',
        tone: 'teal',
        title: entry.debt.party,
        detail: t('statistics.since', { date: format.date(entry.debt.startDate, 'dayMonthYear') }),
        onPress: () => openScreen('DebtDetail', { debtId: entry.debt.id }),
      };
  }
}

export function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const wording = useWording();
  return (
    <ItemRow
      testID="statistics-entry"
      value={'amount' in entry && wording.format.money(entry.amount)}
      {...rowOf(entry, useMoment(), wording)}
    />
  );
}
