import {
  type Category,
  type FoodTiming,
  type IntervalUnit,
  intervalLength,
  LEAD_ALERT_TIME,
  type ReminderDraft,
  type ReminderKind,
} from '@/entities/reminder';
import type { Wording } from '@/shared/i18n';
import { DAY, type DateKey, type TimeOfDay } from '@/shared/time';
import { readWholeNumber } from '@/shared/typed-input';

import { type Rhythm, type Template, USUAL_RHYTHMS } from './templates';

/** What the editor's fields hold, as typed. It keeps the fields of every kind, shown or not. */
export interface ReminderInput {
  title: string;
  category: Category;
  kind: ReminderKind;
  date: string;
  time: string;
  leadDays: number[];
  intervalCount: string;
  intervalUnit: IntervalUnit;
  repeatUntil: string;
  foodTiming: FoodTiming;
  doses: { doseId: string | null; time: string; dosage: string }[];
  amount: string;
  notes: string;
  vehicleId: string | null;
  tenantId: string | null;
}

export const MEDICINE_UNITS: IntervalUnit[] = ['day', 'week', 'month'];

const FIRST_DOSE_TIME: TimeOfDay = '08:00';
const USUAL_DOSE_HOURS = [8, 20, 14, 22];

const newDose = (time: TimeOfDay): ReminderInput['doses'][number] => ({
  doseId: null,
  time,
  dosage: '',
});

/** One more dose, at a usual hour that no other has. */
export function doseAfter(doses: ReminderInput['doses']): ReminderInput['doses'][number] {
  const free = [...USUAL_DOSE_HOURS, ...Array.from({ length: 24 }, (_, hour) => (hour + 6) % 24)]
    .map((hour) => `${String(hour).padStart(2, '0')}:00`)
    .find((time) => doses.every((dose) => dose.time !== time));
  return newDose(free ?? FIRST_DOSE_TIME);
}

type RhythmInput = Pick<ReminderInput, 'intervalCount' | 'intervalUnit' | 'leadDays'>;

const inputOfRhythm = ({ intervalCount, intervalUnit, leadDays }: Rhythm): RhythmInput => ({
  intervalCount: String(intervalCount),
  intervalUnit,
  leadDays,
});

export function inputOfTemplate(
  template: Template,
  hints: Partial<Record<'title' | 'date' | 'vehicleId' | 'tenantId', string>>,
  today: DateKey,
  { t }: Wording,
): ReminderInput {
  const { id, category, kind, doseTimes = [FIRST_DOSE_TIME], foodTiming = 'none' } = template;
  return {
    ...inputOfRhythm(template),
    title: hints.title ?? (id === 'custom' ? '' : t(`templates.name.${id}`)),
    category,
    kind,
    // Only the person knows when a bill is due, so no date is guessed for one.
    date: hints.date ?? (kind === 'medicine' ? today : ''),
    time: LEAD_ALERT_TIME,
    repeatUntil: '',
    foodTiming,
    doses: doseTimes.map(newDose),
    amount: '',
    notes: '',
    vehicleId: hints.vehicleId ?? null,
    tenantId: hints.tenantId ?? null,
  };
}

export const inputOfDraft = (draft: ReminderDraft, { format }: Wording): ReminderInput => ({
  ...draft,
  intervalCount: String(draft.intervalCount ?? 1),
  intervalUnit: draft.intervalUnit ?? 'month',
  repeatUntil: draft.repeatUntil ?? '',
  foodTiming: draft.foodTiming ?? 'none',
  doses:
    draft.doses.length > 0
      ? draft.doses.map(({ id = null, time, dosage }) => ({ doseId: id, time, dosage }))
      : [newDose(FIRST_DOSE_TIME)],
  amount: draft.amount === null ? '' : format.typedAmount(draft.amount),
});

const isSame = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

export const changedFields = (input: ReminderInput, from: ReminderInput): (keyof ReminderInput)[] =>
  (Object.keys(from) as (keyof ReminderInput)[]).filter((name) => !isSame(input[name], from[name]));

/** What goes with a switch of kind: that kind's usual values, where the person has set none. */
export function changesForKind(
  kind: ReminderKind,
  input: ReminderInput,
  initial: ReminderInput,
  today: DateKey,
): Partial<ReminderInput> {
  const usualFor = (some: ReminderKind): RhythmInput =>
    some === initial.kind ? initial : inputOfRhythm(USUAL_RHYTHMS[some]);
  const [old, { leadDays, intervalCount, intervalUnit }] = [usualFor(input.kind), usualFor(kind)];
  const isIntervalUsual =
    input.intervalCount === old.intervalCount && input.intervalUnit === old.intervalUnit;
  const isIntervalUnfit = kind === 'medicine' && !MEDICINE_UNITS.includes(input.intervalUnit);
  return {
    kind,
    ...(isSame(input.leadDays, old.leadDays) && { leadDays }),
    ...((isIntervalUsual || isIntervalUnfit) && { intervalCount, intervalUnit }),
    ...(kind === 'medicine' && input.date === '' && { date: today }),
    ...(kind === 'medicine' && input.category === 'custom' && { category: 'medicine' }),
  };
}

type IntervalInput = Pick<ReminderInput, 'kind' | 'intervalCount' | 'intervalUnit'>;

/** The interval as far as it can be read while it is being typed. */
export const intervalOfInput = ({
  kind,
  intervalCount,
  intervalUnit,
}: IntervalInput): Pick<ReminderDraft, keyof IntervalInput> =>
  kind === 'expiry'
    ? { kind, intervalCount: null, intervalUnit: null }
    : { kind, intervalCount: readWholeNumber(intervalCount).value || 1, intervalUnit };

/** A longer lead would ring before the previous date, and be taken for that one. */
export const longestLead = (input: IntervalInput): number =>
  Math.ceil(intervalLength(intervalOfInput(input)) / DAY) - 1;

/** The chosen lead days that fit the interval. One that is already saved always stays. */
export const fittingLeadDays = (
  input: IntervalInput & Pick<ReminderInput, 'leadDays'>,
  saved: number[],
): number[] => input.leadDays.filter((days) => days <= longestLead(input) || saved.includes(days));
