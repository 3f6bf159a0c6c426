import { completionPercent, periodAt, totalOf } from '@/features/statistics';

test.each([
  ['thirtyDays', 0, '2027-01-06', '2026-12-08 2027-01-06', '2026-11-08 2026-12-07'],
  ['thirtyDays', -1, '2027-01-06', '2026-11-08 2026-12-07', '2026-10-09 2026-11-07'],
  ['week', 0, '2027-01-06', '2027-01-04 2027-01-10', '2026-12-28 2026-12-30'],
  ['week', -1, '2027-01-06', '2026-12-28 2027-01-03', '2026-12-21 2026-12-27'],
  ['month', 0, '2027-01-06', '2027-01-01 2027-01-31', '2026-12-01 2026-12-06'],
  ['month', 0, '2027-03-30', '2027-03-01 2027-03-31', '2027-02-01 2027-02-28'],
  ['month', 0, '2027-02-28', '2027-02-01 2027-02-28', '2027-01-01 2027-01-31'],
  ['month', -1, '2027-03-31', '2027-02-01 2027-02-28', '2027-01-01 2027-01-31'],
  ['month', 1, '2027-01-31', '2027-02-01 2027-02-28', null],
  ['year', 0, '2028-02-29', '2028-01-01 2028-12-31', '2027-01-01 2027-02-28'],
  ['year', -2, '2027-01-06', '2025-01-01 2025-12-31', '2024-01-01 2024-12-31'],
] as const)('%s at step %d on %s is %s, compared with %s', (kind, steps, today, own, earlier) => {
  const { range, before } = periodAt(kind, steps, today, 1);
  expect(`${range.from} ${range.to}`).toBe(own);
  expect(before && `${before.from} ${before.to}`).toBe(earlier);
});

test('a week starts on the first weekday of the settings', () => {
  expect(periodAt('week', 0, '2027-01-06', 0).range.from).toBe('2027-01-03');
});

test.each([
  [{}, null],
  [{ done: 189, skipped: 6, missed: 7 }, 94],
  [{ done: 999, missed: 1 }, 99],
  [{ done: 1, missed: 999 }, 1],
  [{ done: 3 }, 100],
  [{ skipped: 3 }, 0],
])('the completion rate of %j is %p', (counts, percent) => {
  expect(completionPercent({ ...totalOf([]), ...counts })).toBe(percent);
});
