// What a person types into the editor.
import type { IntervalUnit, ReminderDraft } from '@/entities/reminder';

import type { Life } from './life';
import { isFrequent, later } from './model';

// Few, so that doses and snoozes often meet, and with the hours that clock changes upset.
const TIMES = [
  '08:00',
  '08:00',
  '08:15',
  '09:00',
  '14:00',
  '20:00',
  '23:55',
  '00:00',
  '01:30',
  '02:30',
];

type Interval = [count: number, unit: IntervalUnit];

export const someTime = ({ dice }: Life): string => dice.oneOf(...TIMES);

const someLeadDays = ({ dice }: Life): number[] => [30, 15, 7, 1].filter(() => dice.chance(50));

function someDose(life: Life): ReminderDraft['doses'][number] {
  const dosage = life.newName('mg');
  return { id: dosage, time: someTime(life), dosage };
}

const every = ([intervalCount, intervalUnit]: Interval): Partial<ReminderDraft> => ({
  intervalCount,
  intervalUnit,
});

function someKind(life: Life): Partial<ReminderDraft> {
  const { dice, today } = life;
  const endsWithin = (days: number): string => later(today, dice.between(1, days));
  return dice.weighted<() => Partial<ReminderDraft>>([
    [
      6,
      () => ({
        title: life.newName('Pill'),
        kind: 'medicine',
        ...every(
          dice.oneOf<Interval>(
            [1, 'day'],
            [1, 'day'],
            [1, 'day'],
            [2, 'day'],
            [1, 'week'],
            [1, 'month'],
          ),
        ),
        time: '00:00',
        doses: Array.from({ length: dice.between(1, 3) }, () => someDose(life)),
        repeatUntil: dice.chance(25) ? endsWithin(20) : null,
      }),
    ],
    [
      5,
      () => ({
        title: life.newName('Bill'),
        ...every(
          dice.oneOf<Interval>([1, 'week'], [1, 'month'], [1, 'month'], [3, 'month'], [1, 'year']),
        ),
        date: dice.chance(30) ? '2026-12-31' : later(today, dice.between(-3, 30)),
        leadDays: someLeadDays(life),
        amount: dice.oneOf(null, 184_000),
      }),
    ],
    [
      3,
      () => ({
        title: life.newName('Task'),
        ...every([dice.oneOf(1, 1, 3), 'day']),
        repeatUntil: dice.chance(25) ? endsWithin(40) : null,
      }),
    ],
    [
      3,
      () => ({
        title: life.newName('Paper'),
        kind: 'expiry',
        date: later(today, dice.between(-2, 90)),
        time: '09:00',
        leadDays: someLeadDays(life),
      }),
    ],
    [1, () => ({ title: life.newName('Drops'), ...every([dice.oneOf(8, 13, 36), 'hour']) })],
    [
      1,
      () => ({
        title: life.newName('Sip'),
        ...every([dice.oneOf(5, 45, 90), 'minute']),
        repeatUntil: endsWithin(2),
      }),
    ],
  ])();
}

export const BLANK_DRAFT: Omit<ReminderDraft, 'date'> = {
  title: '',
  category: 'custom',
  kind: 'recurring',
  time: '09:00',
  leadDays: [],
  intervalCount: null,
  intervalUnit: null,
  repeatUntil: null,
  foodTiming: null,
  doses: [],
  notes: '',
  amount: null,
  vehicleId: null,
  tenantId: null,
};

export const someDraft = (life: Life): ReminderDraft => ({
  ...BLANK_DRAFT,
  date: later(life.today, life.dice.between(-3, 1)),
  time: someTime(life),
  ...someKind(life),
});

export function someEdit(life: Life, typed: ReminderDraft): Partial<ReminderDraft> {
  const { dice, today } = life;
  const { kind, doses, leadDays, intervalUnit } = typed;
  const chosen = dice.pick(doses);
  const withDose = (changes: object): Partial<ReminderDraft> => ({
    doses: doses.map((dose) => (dose === chosen ? { ...dose, ...changes } : dose)),
  });
  const isSeries = kind !== 'expiry' && intervalUnit !== 'minute';
  const lastDay = later(typed.date > today ? typed.date : today, dice.between(0, 30));
  const edits: (Partial<ReminderDraft> | false)[] = [
    { title: life.newName(typed.title.split('#')[0]!) },
    leadDays.length > 0 && { leadDays: someLeadDays(life) },
    kind === 'expiry' && { date: later(typed.date, dice.between(1, 40)) },
    kind === 'recurring' && !isFrequent(typed) && { time: someTime(life) },
    isSeries && { repeatUntil: dice.oneOf(null, lastDay) },
    isSeries && { date: later(today, dice.between(0, 3)), repeatUntil: null },
    isSeries && !isFrequent(typed) && { intervalCount: dice.between(1, 2) },
    kind === 'medicine' && withDose({ time: someTime(life) }),
    kind === 'medicine' && withDose({ dosage: life.newName('mg') }),
    kind === 'medicine' && doses.length < 4 && { doses: [...doses, someDose(life)] },
    doses.length > 1 && { doses: doses.filter((dose) => dose !== chosen) },
  ];
  return dice.pick(edits.filter((edit) => edit !== false))!;
}
