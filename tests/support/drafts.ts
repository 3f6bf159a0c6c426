import { DEFAULT_LEAD_DAYS, type IntervalUnit, type ReminderDraft } from '@/entities/reminder';

type Changes = Partial<ReminderDraft>;

/** `start` is a local `2027-01-31T09:00`. */
export const repeating = (
  start: string,
  intervalCount: number,
  intervalUnit: IntervalUnit,
  changes: Changes = {},
): ReminderDraft => ({
  title: 'Electricity',
  category: 'bills',
  kind: 'recurring',
  date: start.slice(0, 10),
  time: start.slice(11),
  leadDays: [],
  intervalCount,
  intervalUnit,
  repeatUntil: null,
  foodTiming: null,
  doses: [],
  notes: '',
  amount: null,
  vehicleId: null,
  tenantId: null,
  ...changes,
});

export const expiring = (date: string, changes: Changes = {}): ReminderDraft =>
  repeating(`${date}T09:00`, 1, 'year', {
    title: 'Passport',
    category: 'documents',
    kind: 'expiry',
    leadDays: DEFAULT_LEAD_DAYS,
    ...changes,
  });

export const medicine = (date: string, times: string[], changes: Changes = {}): ReminderDraft =>
  repeating(`${date}T00:00`, 1, 'day', {
    title: 'Metformin',
    category: 'medicine',
    kind: 'medicine',
    doses: times.map((time) => ({ time, dosage: '500 mg' })),
    ...changes,
  });
