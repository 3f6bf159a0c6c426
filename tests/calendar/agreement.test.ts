import fc from 'fast-check';

import {
  answerOccurrence,
  attentionList,
  isAnswered,
  type Occurrence,
  occurrenceKey,
  readTrackedReminders,
  recordAllMisses,
  type ReminderDraft,
  rescheduleOccurrence,
} from '@/entities/reminder';
import { planAlerts, unpackPayload } from '@/features/alerts';
import { readAgendaPage, readDays, readOccurrences } from '@/features/calendar';
import { addDays, HOUR, todayOf } from '@/shared/time';
import { expiring, medicine, repeating } from '~tests/support/drafts';
import { openTestApp } from '~tests/support/test-app';

/** Each a few days before the zone's clocks change, where they do. */
const PLACES = [
  ['Europe/Paris', '2027-03-25'],
  ['Europe/Paris', '2027-10-28'],
  ['America/Los_Angeles', '2027-03-11'],
  ['America/Los_Angeles', '2027-11-04'],
  ['America/Santiago', '2027-04-01'],
  ['America/Santiago', '2027-09-02'],
  ['Pacific/Auckland', '2027-04-01'],
  ['Asia/Kolkata', '2027-01-28'],
] as const;

const time = fc.constantFrom('00:00', '00:30', '01:30', '02:30', '09:00', '23:30');
const draft = fc
  .tuple(fc.nat(7), time, fc.nat(7), fc.option(fc.nat(8)), fc.option(fc.constant(1250)))
  .map(([offset, at, sort, lasts, amount]) => (start: string): ReminderDraft => {
    const date = addDays(start, offset);
    const changes = { amount, repeatUntil: lasts === null ? null : addDays(date, lasts) };
    if (sort === 6) return medicine(date, [at, '20:00'], { repeatUntil: changes.repeatUntil });
    if (sort === 7) return expiring(date, { leadDays: [1] });
    const [count, unit] = (
      [
        [50, 'minute'],
        [7, 'hour'],
        [1, 'day'],
        [2, 'day'],
        [1, 'week'],
        [1, 'month'],
      ] as const
    )[sort]!;
    return repeating(`${date}T${at}`, count, unit, changes);
  });
const step = fc.tuple(fc.constantFrom('done', 'skipped', 'move', 'catchUp'), fc.nat(), fc.nat(40));

const tally = (entries: [key: string, count: number][]) => {
  const counts: Record<string, number> = {};
  for (const [key, count] of entries) counts[key] = (counts[key] ?? 0) + count;
  return counts;
};
const kindOf = ({ date, reminderId, outcome }: Occurrence) => `${date} ${reminderId} ${outcome}`;

test('the calendar, the agenda, Home and the alert plan agree in any zone', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...PLACES),
      fc.array(draft, { minLength: 1, maxLength: 4 }),
      fc.array(step, { maxLength: 6 }),
      async ([zone, start], drafts, steps) => {
        const app = await openTestApp({ now: `${start}T00:00`, zone });
        const range = { from: start, to: addDays(start, 20) };
        const list = () => app.read((reading) => readOccurrences(reading, range));
        for (const make of drafts) await app.add(make(start));
        for (const [action, pick, hours] of steps) {
          app.device.moment.now += hours * HOUR;
          const open = (await list()).filter((occurrence) => !isAnswered(occurrence));
          const target = open[pick % open.length];
          if (action === 'catchUp' || !target) await recordAllMisses(app.runtime.database);
          else if (action === 'move') {
            const date = addDays(todayOf(app.device.moment), 1 + (pick % 3));
            await app.write((writing) =>
              rescheduleOccurrence(writing, target, { date, time: '02:30', reach: 'one' }),
            );
          } else await app.write((writing) => answerOccurrence(writing, target, action));
        }

        const { moment } = app.device;
        const listed = await list();
        const tracked = [...(await app.read(readTrackedReminders)).values()];
        const days = await app.read((reading) => readDays(reading, range, null));
        const items = [...days.values()].flat().filter((item) => item.type === 'reminder');
        expect(new Set(listed.map(occurrenceKey)).size).toBe(listed.length);
        expect(
          tally(
            items.flatMap(({ runs }) =>
              runs.map((run): [string, number] => [kindOf(run.first), run.count]),
            ),
          ),
        ).toEqual(tally(listed.map((occurrence) => [kindOf(occurrence), 1])));

        const page = await app.read((reading) => readAgendaPage(reading, start, 'later', null));
        const isOnBoth = ({ date }: { date: string }) =>
          date <= range.to && (page.next === null || date < page.next);
        const keysOf = (all: { key: string; date: string }[]) =>
          all
            .filter(isOnBoth)
            .map(({ key }) => key)
            .sort();
        expect(keysOf(page.days.flatMap((day) => day.items))).toEqual(keysOf(items));

        const home = attentionList(tracked, moment);
        for (const { current } of home) expect(listed).toContainEqual(current);
        const late = home.filter(({ group }) => group === 'overdue');
        const lateItems = items.filter(({ state }) => state === 'overdue');
        expect(new Set(lateItems.map((item) => item.tracked))).toEqual(
          new Set(late.map((row) => row.tracked)),
        );

        // With places for all, every occurrence to come is rung for, and nothing else is.
        const rung = planAlerts(tracked, moment, app.runtime.wording(), 1400).items.flatMap(
          (item) => {
            const payload = unpackPayload(item);
            return payload?.kind === 'single'
              ? payload.subjects.flatMap((subject) =>
                  subject.isLead ? [] : `${occurrenceKey(subject)} ${payload.at}`,
                )
              : payload?.kind === 'routine'
                ? payload.members.map(
                    ({ reminderId, doseId }) => `${reminderId} ${doseId} ${payload.time}`,
                  )
                : [];
          },
        );
        const ahead = listed.filter((each) => each.at > moment.now && !isAnswered(each));
        const single = (each: Occurrence) => `${occurrenceKey(each)} ${each.at}`;
        const routine = (each: Occurrence) =>
          `${each.reminderId} ${each.doseId} ${each.dueAt.slice(11)}`;
        const requests = new Set(rung);
        const soon = ahead.filter(({ at }) => at < moment.now + 96 * HOUR);
        expect(
          soon.filter((each) => requests.has(single(each)) === requests.has(routine(each))),
        ).toEqual([]);
        const known = new Set(ahead.map(single));
        const isSoon = (request: string) => Number(request.split(' ')[1]) < moment.now + 96 * HOUR;
        expect(rung.filter((request) => isSoon(request) && !known.has(request))).toEqual([]);
      },
    ),
    { numRuns: 50 },
  ));
