import fc from 'fast-check';

import {
  alertsOf,
  countsElapsedTime,
  createSchedule,
  type Dose,
  type Reminder,
  type ReminderDraft,
  type Schedule,
} from '@/entities/reminder';
import { answer, hide, snooze } from '@/entities/reminder/rules/answers';
import { settle } from '@/entities/reminder/rules/bookkeeping';
import { reschedule } from '@/entities/reminder/rules/rescheduling';
import { firingOf, MOST_PENDING, planAlerts, reminderIdsOf } from '@/features/alerts';
import { byTime, takeFirst, takeWhile } from '@/shared/collections';
import { type Language, wordingFor } from '@/shared/i18n';
import type { NotificationItem } from '@/shared/services/notifier';
import {
  addDays,
  DAY,
  dateAt,
  fixedStamp,
  instantAt,
  instantOfStamp,
  MINUTE,
  type Moment,
  timeAt,
} from '@/shared/time';
import cases from '~tests/cases/schedule.json';
import { expiring, medicine, repeating } from '~tests/support/drafts';
import { INDIA } from '~tools/simulation/node-device';

const OPEN_THE_APP = 'Open the app';

const wordingIn = (language: Language) =>
  wordingFor({ language, currency: 'INR', firstWeekday: null }, INDIA);
const at = (now: string, zone = 'Asia/Kolkata'): Moment => ({
  now: instantOfStamp(now, zone),
  zone,
});
const NOW = at('2027-01-06T07:00');
const saved = (drafts: ReminderDraft[], moment = NOW) =>
  drafts.map((draft, index) => createSchedule(`r${index}`, draft, moment));
const plan = (schedules: Schedule[], moment = NOW) =>
  planAlerts(schedules, moment, wordingIn('en'));
const kinds = (schedules: Schedule[], moment = NOW) =>
  plan(schedules, moment).items.map(({ trigger }) => trigger.kind);

/** What an untouched phone shows up to `end`. */
function firings(items: NotificationItem[], { zone }: Moment, end: number) {
  return items
    .flatMap((item) => {
      const { trigger } = item;
      if (trigger.kind === 'once') return [{ at: trigger.at, item }];
      const period = trigger.kind === 'daily' ? 1 : 7;
      return Array.from({ length: Math.ceil((end - trigger.at) / DAY / period) + 1 }, (_, n) => ({
        at: instantAt(addDays(dateAt(trigger.at, zone), n * period), trigger.time, zone),
        item,
      }));
    })
    .filter((firing) => firing.at <= end)
    .sort(byTime);
}

test.each(cases)('$name', ({ zone, now, days, reminders, doses, alerts }) => {
  const moment = at(now, zone);
  const defaults = { amount: null, repeatUntil: null, intervalCount: null, intervalUnit: null };
  const schedules = reminders.map((reminder) => ({
    reminder: { ...defaults, anchorAt: reminder.dueAt, ...reminder } as unknown as Reminder,
    doses: (doses as Dose[]).filter(({ reminderId }) => reminderId === reminder.id),
    records: [],
  }));
  const shown = firings(plan(schedules, moment).items, moment, moment.now + days * DAY);
  expect(
    shown.map((one) => ({ at: fixedStamp(one.at), reminderIds: reminderIdsOf(one.item) })),
  ).toEqual(alerts);
});

describe('text stands alone', () => {
  const bill = repeating('2027-01-09T18:30', 1, 'month', { amount: 184000, leadDays: [3, 1] });

  test('for a bill and an expiry', () => {
    const titles = (draft: ReminderDraft) => plan(saved([draft])).items.map(({ title }) => title);
    expect(titles(bill).slice(0, 3)).toEqual([
      'Electricity, ₹1,840, due in 3 days',
      'Electricity, ₹1,840, due tomorrow',
      'Electricity, ₹1,840, due today',
    ]);
    expect(titles(expiring('2027-01-15'))).toEqual([
      'Passport expires in 7 days',
      'Passport expires tomorrow',
      'Passport expires today',
    ]);
  });

  test('for a dose, on its own channel', () => {
    const [item] = plan(saved([medicine('2027-01-06', ['08:00'], { foodTiming: 'after' })])).items;
    expect(item).toMatchObject({
      title: 'Time for Metformin',
      body: '500 mg · after food · 08:00',
      channel: 'doses',
    });
  });

  test.each(['hi', 'te', 'fr', 'es'] as const)('in %s, with the title as typed', (language) => {
    const title = '{{count}} $t(common.ok) <b>';
    const [item] = planAlerts(saved([{ ...bill, title }]), NOW, wordingIn(language)).items;
    expect(item!.title).toContain(title);
    expect(item!.title).not.toMatch(/due|alerts\./);
  });
});

describe('repeating requests', () => {
  const daily = medicine('2027-01-06', ['08:00']);

  test('a daily dose and a daily task each take one', () => {
    expect(kinds(saved([daily, repeating('2027-01-06T08:00', 1, 'day')]))).toEqual([
      'daily',
      'daily',
    ]);
  });

  test('a weekly dose in the same minute makes it one for each weekday', () => {
    const weekly = medicine('2027-01-08', ['08:00'], { title: 'Vitamin D', intervalUnit: 'week' });
    const { items, cover } = plan(saved([daily, weekly]));
    expect(items.map((item) => reminderIdsOf(item).length)).toEqual([1, 1, 2, 1, 1, 1, 1]);
    expect(items[2]!.trigger).toMatchObject({ kind: 'weekly', weekday: 5 });
    expect(cover.endsAt).toBeNull();
  });

  test.each([
    ['not yet started', [medicine('2027-01-08', ['08:00'])]],
    ['a short course', [daily, { ...daily, repeatUntil: '2027-01-10' }]],
    ['a monthly dose', [daily, { ...daily, intervalUnit: 'month' as const }]],
  ])('single requests serve for %s', (_, drafts) => {
    expect(new Set(kinds(saved(drafts)))).toEqual(new Set(['once']));
  });

  test('a dose taken early has single requests until its time has passed', () => {
    const [schedule] = saved([daily]) as [Schedule];
    const [alert] = alertsOf(schedule, NOW);
    const taken = settle(answer(schedule, alert!.occurrence, 'done', NOW), NOW.zone);
    expect(kinds([taken])).toHaveLength(MOST_PENDING);
    expect(kinds([taken], at('2027-01-06T08:00'))).toEqual(['daily']);
  });

  test('a time that a near clock change repeats has single requests at fixed instants', () => {
    const moment = at('2027-10-30T12:00', 'Europe/Paris');
    const { items } = plan(saved([medicine('2027-10-30', ['02:30', '08:00'])], moment), moment);
    expect(items.slice(0, 3).map(({ trigger }) => trigger)).toMatchObject([
      { kind: 'once', wall: null },
      { kind: 'daily' },
      { kind: 'once', wall: '2027-11-01T02:30' },
    ]);
  });

  test.each([
    ['hours late, past midnight', '23:30', '2027-01-07T03:00', 'Asia/Kolkata', '2027-01-06T23:30'],
    ['a day late', '20:00', '2027-01-07T19:30', 'Asia/Kolkata', '2027-01-06T20:00'],
    ['early, after flying west', '08:00', '2027-01-06T03:30', 'Europe/Paris', '2027-01-06T08:00'],
    ['across the date line', '08:00', '2027-01-05T16:30', 'Pacific/Honolulu', '2027-01-06T08:00'],
  ])('one delivered %s names its own day', (_, time, delivered, zone, scheduledAt) => {
    const [item] = plan(saved([medicine('2027-01-06', [time])])).items;
    const firing = firingOf({ ...item!, deliveredAt: instantOfStamp(delivered, zone) }, zone);
    expect(firing?.subjects).toMatchObject([{ scheduledAt }]);
  });
});

describe('when places are short', () => {
  const bills = Array.from({ length: 10 }, (_, n) => repeating(`2027-01-1${n}T09:00`, 1, 'month'));
  const often = (minutes: number) => repeating('2027-01-06T07:05', minutes, 'minute');
  const countOf = (items: NotificationItem[], id: string) =>
    items.filter((item) => reminderIdsOf(item).includes(id)).length;

  test('minute repeats share 25 evenly, and everything else has 25', () => {
    const { items } = plan(saved([often(5), often(90), ...bills]));
    expect([countOf(items, 'r0'), countOf(items, 'r1'), items.length]).toEqual([13, 12, 50]);
  });

  test('either side takes what the other leaves', () => {
    const { items, cover } = plan(saved([often(5), expiring('2027-07-01')]));
    expect([countOf(items, 'r0'), countOf(items, 'r1')]).toEqual([45, 5]);
    expect(cover).toEqual({ endsAt: null, frequentEndsAt: at('2027-01-06T10:50').now });
  });

  test('only the last alert of a reminder that is cut off asks to open the app', () => {
    const { items } = plan(saved([medicine('2027-01-06', ['08:00']), ...bills]));
    expect(items.map(({ body }) => body.includes(OPEN_THE_APP))).toEqual([
      ...Array(40).fill(false),
      ...Array(10).fill(true),
    ]);
  });

  test('so does the last one before a reminder that has no place at all', () => {
    const course = repeating('2027-01-06T09:00', 1, 'day', { repeatUntil: '2027-02-24' });
    const { items } = plan(saved([course, expiring('2030-01-01')]));
    expect(items.filter(({ body }) => body.includes(OPEN_THE_APP))).toEqual([items[49]]);
  });
});

describe('for any reminders and answers', () => {
  const time = fc.constantFrom('00:00', '02:30', '03:30', '08:00', '08:15', '20:00');
  const household = (today: string) => {
    const date = fc.integer({ min: -3, max: 9 }).map((days) => addDays(today, days));
    const repeatUntil = fc.constantFrom(null, null, null, addDays(today, 12));
    const count = fc.constantFrom(1, 1, 1, 2, 7);
    return fc.array(
      fc.oneof(
        fc
          .tuple(
            date,
            fc.uniqueArray(time, { minLength: 1, maxLength: 3 }),
            fc.record({
              intervalCount: count,
              intervalUnit: fc.constantFrom('day', 'day', 'week', 'month'),
              repeatUntil,
            }),
          )
          .map((parts) => medicine(...parts)),
        fc
          .tuple(date, time, count, fc.constantFrom('hour', 'day', 'week', 'month'), repeatUntil)
          .map(([day, hour, every, unit, until]) =>
            repeating(`${day}T${hour}`, every, unit, { repeatUntil: until, leadDays: [2] }),
          ),
        date.map((day) => expiring(addDays(day, 20))),
      ),
      { maxLength: 14 },
    );
  };
  const act = fc.tuple(fc.nat(20), fc.nat(3), fc.constantFrom('done', 'snooze', 'hide', 'move'));
  const lives = fc
    .constantFrom(
      at('2027-01-06T07:00'),
      at('2027-03-26T08:00', 'Europe/Paris'),
      at('2027-10-29T21:00', 'Europe/Paris'),
    )
    .chain((start) =>
      fc.tuple(
        fc.constant(start),
        household(dateAt(start.now, start.zone)),
        fc.array(act, { maxLength: 5 }),
        fc.nat(3000),
      ),
    );

  test('the plan rings just what is owed, once, for as long as it says', () => {
    fc.assert(
      fc.property(lives, ([start, drafts, acts, minutesLater]) => {
        const schedules = saved(drafts, start);
        for (const [which, nth, action] of acts) {
          const before = schedules[which % schedules.length];
          const ref = before && takeFirst(alertsOf(before, start), nth + 1).pop()?.occurrence;
          if (!ref) continue;
          const to = ref.at + 15 * MINUTE;
          const move = { date: dateAt(to, start.zone), time: timeAt(to, start.zone) };
          const after = {
            done: () => answer(before, ref, 'skipped', start),
            snooze: () => snooze(before, ref, start.now + 75 * MINUTE, start),
            hide: () => hide(before, ref, start),
            move: () => reschedule(before, ref, { ...move, reach: 'one' }, start),
          }[action]();
          schedules[which % schedules.length] = settle(after, start.zone);
        }
        plan(schedules, start);
        const moment = { ...start, now: start.now + minutesLater * MINUTE };
        const { items, cover } = plan(schedules, moment);
        const end = moment.now + 40 * DAY;

        expect(items.length).toBeLessThanOrEqual(MOST_PENDING);
        if (cover.endsAt ?? cover.frequentEndsAt) expect(items).toHaveLength(MOST_PENDING);
        expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);

        const shown = firings(items, moment, end);
        const rung = shown.flatMap(({ at: deliveredAt, item }) =>
          firingOf({ ...item, deliveredAt }, moment.zone)!.subjects.map(
            (one) => `${deliveredAt} ${one.reminderId} ${one.scheduledAt} ${one.doseId}`,
          ),
        );
        const owed = schedules.flatMap((schedule) => {
          const endsAt = countsElapsedTime(schedule.reminder) ? cover.frequentEndsAt : cover.endsAt;
          return takeWhile(alertsOf(schedule, moment), (alert) => alert.at <= end).map(
            ({ at: ringsAt, occurrence: one }) => ({
              key: `${ringsAt} ${one.reminderId} ${one.scheduledAt} ${one.doseId}`,
              isCovered: ringsAt < (endsAt ?? Infinity),
            }),
          );
        });
        const [rungKeys, owedKeys] = [new Set(rung), new Set(owed.map(({ key }) => key))];
        expect(rungKeys.size).toBe(rung.length);
        expect(rung.filter((key) => !owedKeys.has(key))).toEqual([]);
        expect(owed.filter(({ key, isCovered }) => isCovered && !rungKeys.has(key))).toEqual([]);
        const doseTimes = shown.filter(({ item }) => item.channel === 'doses').map((one) => one.at);
        expect(new Set(doseTimes).size).toBe(doseTimes.length);
      }),
      { numRuns: Number(process.env.RUNS ?? 150) },
    );
  });
});
