import { measureCover } from '~tools/simulation/lives/cover';
import { medicine, repeating } from '~tests/support/drafts';

import { BOTH_SYSTEMS, openOnPhone } from './support';

test.each(BOTH_SYSTEMS)(
  'never opened on %s, doses go on and the rest outlasts a plain list fivefold',
  async (os) => {
    const { plainList, doses, everythingElse } = await measureCover(os);
    expect(plainList).toBeCloseTo(15, 0);
    expect(doses).toBeNull();
    expect(everythingElse).toBeGreaterThanOrEqual(5 * plainList);
  },
);

test.each([
  ['ios', ['2027-06-02T08:00', '2027-06-02T09:00', '2027-06-03T08:00']],
  ['android', ['2027-06-02T11:30', '2027-06-02T12:30', '2027-06-03T08:00']],
] as const)('after a journey east with the app unopened, %s loses nothing', async (os, times) => {
  const on = await openOnPhone(os, '2027-06-01T10:00', 'Europe/Paris');
  await on.add(medicine('2027-06-01', ['08:00']));
  await on.add(repeating('2027-06-02T09:00', 1, 'month'));
  on.awayUntil('2027-06-01T19:00');
  on.phone.setZone('Asia/Kolkata');
  expect(on.ringsUntil('2027-06-04T00:00')).toEqual(times);
});

test('after a year away, a five-minute repeat is armed first, then counted in short writes', async () => {
  const on = await openOnPhone('android', '2027-01-01T00:00', 'Europe/Paris');
  await on.add(repeating('2027-01-01T00:05', 5, 'minute'));
  on.awayUntil('2028-01-01T00:02');
  const { sqlite } = on.phone.disk;
  const valueOf = (query: string) => sqlite.raw.prepare(query).pluck().get() as number;
  const rowsAtCommits: number[] = [];
  let armedAtFirstMiss: number | undefined;
  sqlite.beforeStatement = (statement) => {
    if (statement === 'COMMIT') rowsAtCommits.push(valueOf('select total_changes()'));
    if (statement.includes('insert into "occurrences"'))
      armedAtFirstMiss ??= on.phone.centre.alarms.length;
  };
  await on.app.open();

  // Every step of 365 days has come, and those of the last 24 hours are not yet missed.
  const missed = 364 * 288;
  const rowsPerWrite = rowsAtCommits.slice(1).map((rows, index) => rows - rowsAtCommits[index]!);
  expect(armedAtFirstMiss).toBe(50);
  expect(Math.max(...rowsPerWrite)).toBeLessThan(1100);
  expect(valueOf(`select count(*) from occurrences where outcome = 'missed'`)).toBe(missed);
  expect(await on.home()).toMatchObject([
    { current: { scheduledAt: '2027-12-31T23:00:00Z' }, standing: { otherMisses: missed } },
  ]);
  expect(on.ringsUntil('2028-01-01T00:10')).toEqual(['2028-01-01T00:05', '2028-01-01T00:10']);
});
