import fc from 'fast-check';
import { DateTime } from 'luxon';

import { occurrences } from '@/entities/reminder';
import {
  type HistoryFilter,
  loadEntries,
  loadOverview,
  type PeriodKind,
  periodAt,
  readPaidByMonth,
} from '@/features/statistics';
import { insertRows } from '@/shared/services/database';
import type { DateSpan } from '@/shared/time';
import { medicine, repeating } from '~tests/support/drafts';
import { openTestApp } from '~tests/support/test-app';

const ZONES = [
  'Asia/Kolkata',
  'Europe/Paris',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Days on which one of those zones changes its clocks, and the ends of months and years. */
const DAYS = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-10-03',
  '2027-10-31',
  '2027-12-31',
  '2028-02-29',
];

const OWNERS = [
  {
    category: 'bills',
    isFixed: false,
    isTimed: false,
    draft: repeating('2040-01-01T09:00', 1, 'month'),
  },
  { category: 'medicine', isFixed: false, isTimed: true, draft: medicine('2040-01-01', ['08:00']) },
  {
    category: 'garden',
    isFixed: true,
    isTimed: true,
    draft: repeating('2040-01-01T09:00', 2, 'hour', { category: 'garden' }),
  },
];

const entryArbitrary = fc.record({
  owner: fc.nat(2),
  edge: fc.constantFrom('from', 'to', 'today', 'beforeFrom', 'beforeTo'),
  minutes: fc.oneof(
    fc.constantFrom(-1, 0, 1, 150, 1410, 1439, 1440),
    fc.integer({ min: -4000, max: 4000 }),
  ),
  outcome: fc.constantFrom('done', 'done', 'skipped', 'missed', 'pending'),
  amount: fc.option(fc.oneof(fc.constantFrom(0, 10, 20, 999_999_999_999), fc.nat(1_000_000))),
  deadlineBy: fc.option(fc.constantFrom(-86_400_000, -1, 0, 1, 3_600_000)),
});

/** Luxon may take the second of a time that happens twice, where the app takes the first. */
const firstOf = (time: DateTime) =>
  Math.min(...time.getPossibleOffsets().map((one) => one.toMillis()));

test('every figure equals a naive count, and the entries behind it add up to it', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...ZONES),
    fc.constantFrom(...DAYS),
    fc.constantFrom<PeriodKind>('thirtyDays', 'week', 'month', 'year'),
    fc.array(entryArbitrary, { minLength: 10, maxLength: 40 }),
    async (zone, today, kind, drawn) => {
      // Long before the entries, so that those left pending do not become misses.
      const app = await openTestApp({ now: '2020-01-01T12:00', zone });
      const ids = await Promise.all(OWNERS.map(({ draft }) => app.add(draft)));
      const period = periodAt(kind, 0, today, 1);
      const { range } = period;
      const before = period.before!;
      const edges = { ...range, today, beforeFrom: before.from, beforeTo: before.to };

      const entries = drawn.map(({ owner, edge, minutes, deadlineBy, ...facts }, index) => {
        const { category, isFixed, isTimed } = OWNERS[owner]!;
        const start = DateTime.fromISO(edges[edge], { zone: isFixed ? zone : 'UTC' }).plus({
          minutes,
        });
        const date = start.toISODate()!;
        const dueAt = isFixed
          ? start.toUTC().toISO({ suppressMilliseconds: true })!
          : start.toFormat("yyyy-MM-dd'T'HH:mm");
        const at = isFixed ? start.toMillis() : firstOf(DateTime.fromISO(dueAt, { zone }));
        const nextDay = DateTime.fromISO(start.plus({ days: 1 }).toISODate()!, { zone });
        const deadline = isTimed ? at + 3_600_000 : firstOf(nextDay) - 1;
        const actedAt = deadlineBy === null ? null : deadline + deadlineBy;
        const record = {
          ...facts,
          id: `entry-${index}`,
          reminderId: ids[owner]!,
          doseId: `dose-${index}`,
          scheduledAt: dueAt,
          dueAt,
          actedAt,
          snoozedUntil: null,
          hiddenUntil: null,
          dosage: null,
        };
        return { ...facts, record, category, date, isLate: (deadlineBy ?? 0) > 0 };
      });
      await app.write((writing) =>
        insertRows(
          writing,
          occurrences,
          entries.map(({ record }) => record),
        ),
      );

      const naive = ({ from, to }: DateSpan, category?: string) => {
        const within = entries.filter(
          (one) =>
            one.date >= from && one.date <= to && one.category === (category ?? one.category),
        );
        const [done, skipped, missed] = ['done', 'skipped', 'missed'].map((outcome) =>
          within.filter((one) => one.outcome === outcome),
        );
        return {
          done: done!.length,
          skipped: skipped!.length,
          missed: missed!.length,
          late: done!.filter(({ isLate }) => isLate).length,
          paid: Number(done!.reduce((sum, { amount }) => sum + BigInt(amount ?? 0), 0n)),
        };
      };

      const { database } = app.runtime;
      const overview = await loadOverview(database, period);
      const total = naive(range);
      expect(overview.total).toEqual(total);
      expect(overview.earlier).toEqual(naive(before));
      expect(overview.overTime).toEqual(
        overview.overTime.map((bar) => ({ range: bar.range, ...naive(bar.range) })),
      );
      for (const { category, ...tally } of overview.categories)
        expect(tally).toEqual(naive(range, category));
      const months = await app.read((reading) => readPaidByMonth(reading, range));
      expect(months.map(({ paid }) => paid)).toEqual(months.map((bar) => naive(bar.range).paid));

      const list = (only: HistoryFilter['only']) =>
        loadEntries(database, { of: 'history', range, only }, 100);
      const { paid, ...counts } = { ...total, onTime: total.done - total.late };
      for (const [only, count] of Object.entries(counts)) {
        const found = await list(only as keyof typeof counts);
        expect([found.count, found.entries.length]).toEqual([count, count]);
      }
      const payments = await list('paid');
      const listed = payments.entries.flatMap((entry) =>
        entry.type === 'occurrence' ? [entry.occurrence] : [],
      );
      expect([payments.amount, listed.reduce((sum, { amount }) => sum + amount!, 0)]).toEqual([
        paid,
        paid,
      ]);
      expect(listed.map(({ at }) => at)).toEqual(
        listed.map(({ at }) => at).sort((one, other) => other - one),
      );
    },
  );
  await fc.assert(property, { numRuns: 80 });
});
