import { eq } from 'drizzle-orm';

import {
  describeRepeat,
  IS_FINAL,
  occurrences,
  readTrackedReminders,
  reminders,
  standingOf,
  type TrackedReminder,
} from '@/entities/reminder';
import { readTenants } from '@/entities/tenant';
import { readVehicles } from '@/entities/vehicle';
import { byTime } from '@/shared/collections';
import { dotted, type Wording } from '@/shared/i18n';
import type { Reading } from '@/shared/services/database';
import {
  dateAt,
  dateOfStamp,
  instantOfStamp,
  type Moment,
  type Stamp,
  timeAt,
  timeOfStamp,
} from '@/shared/time';

import { money, type Sheet, sheetOf, typed } from './cells';

/** As the reminder's row in the app says. An expiry keeps its date even once it has ended. */
const nextDueOf = (tracked: TrackedReminder, moment: Moment): Stamp | null =>
  tracked.reminder.kind === 'expiry'
    ? tracked.reminder.dueAt
    : (standingOf(tracked, moment).current?.dueAt ?? null);

export async function remindersSheet(reading: Reading, wording: Wording): Promise<Sheet> {
  const { t, format } = wording;
  const { moment } = reading;
  const namesOf = (owners: { id: string; name: string }[]): Map<string | null, string> =>
    new Map(owners.map(({ id, name }) => [id, name]));
  const vehicleNames = namesOf(await readVehicles(reading));
  const tenantNames = namesOf(await readTenants(reading));
  const { compare } = new Intl.Collator(format.locale);
  const rows = [...(await readTrackedReminders(reading)).values()]
    .map((tracked) => ({
      ...tracked.reminder,
      doses: tracked.doses,
      next: nextDueOf(tracked, moment),
    }))
    .sort((one, other) => compare(one.title, other.title));

  return sheetOf(rows, {
    title: ({ title }) => typed(title),
    category: ({ category }) => t(`reminder.category.${category}`),
    kind: ({ kind }) => t(`reminder.kind.${kind}`),
    status: ({ status }) => (status === 'active' ? t('csv.active') : t(`reminder.state.${status}`)),
    dueDate: ({ next }) => next && dateOfStamp(next, moment.zone),
    time: ({ next }) => next && timeOfStamp(next, moment.zone),
    repeat: (reminder) => describeRepeat(reminder, wording),
    repeatUntil: ({ repeatUntil }) => repeatUntil,
    leadDays: ({ leadDays }) => leadDays.join(' · '),
    doses: ({ doses, foodTiming }) =>
      dotted(
        ...doses.map(({ time, dosage }) => `${time} ${dosage}`.trim()),
        foodTiming && foodTiming !== 'none' && t(`reminder.food.${foodTiming}`),
      ),
    amount: ({ amount }) => money(amount),
    vehicle: ({ vehicleId }) => typed(vehicleNames.get(vehicleId)),
    tenant: ({ tenantId }) => typed(tenantNames.get(tenantId)),
    notes: ({ notes }) => typed(notes),
  });
}

export async function historySheet({ sql, moment }: Reading, { t }: Wording): Promise<Sheet> {
  const { zone } = moment;
  const { dueAt, outcome, actedAt, dosage, amount } = occurrences;
  const { title, category } = reminders;
  const records = await sql
    .select({ title, category, dueAt, outcome, actedAt, dosage, amount })
    .from(occurrences)
    .innerJoin(reminders, eq(reminders.id, occurrences.reminderId))
    .where(IS_FINAL);
  const rows = records.map((row) => ({ ...row, at: instantOfStamp(row.dueAt, zone) })).sort(byTime);
  // Translating is slow beside all else that is done for each of many rows.
  const categoryNames = t('reminder.category', { returnObjects: true });
  const outcomeNames = t('reminder.outcome', { returnObjects: true });

  return sheetOf(rows, {
    title: (row) => typed(row.title),
    category: (row) => categoryNames[row.category],
    dueDate: (row) => dateOfStamp(row.dueAt, zone),
    time: (row) => timeOfStamp(row.dueAt, zone),
    outcome: (row) => outcomeNames[row.outcome],
    answeredAt: (row) =>
      row.actedAt === null ? null : `${dateAt(row.actedAt, zone)} ${timeAt(row.actedAt, zone)}`,
    dosage: (row) => typed(row.dosage),
    // Only what was done was paid, so that the column can be summed.
    paid: (row) => money(row.outcome === 'done' ? row.amount : null),
  });
}
