import { answerOccurrence, refOf } from '@/entities/reminder';
import { MINUTE } from '@/shared/time';
import { openOnPhone } from '~tests/phone/support';
import { medicine, repeating } from '~tests/support/drafts';

const course = (title: string) =>
  medicine('2027-06-01', ['08:00'], { title, repeatUntil: '2027-09-01' });

/** At 08:10, with the 08:00 alarms due to ring at 08:40, the app comes back to the foreground. */
async function runningLate(...drafts: ReturnType<typeof medicine>[]) {
  const on = await openOnPhone('android', '2027-06-01T07:00');
  on.phone.setExactAlarms(false);
  on.phone.inexactDelay = 40 * MINUTE;
  await on.app.open();
  for (const draft of drafts) await on.add(draft);
  on.app.leave();
  on.phone.waitUntil('2027-06-01T08:10');
  await on.app.open();
  const answerFirst = async () => {
    const [row] = await on.home();
    await on.write((writing) => answerOccurrence(writing, refOf(row!.current), 'done'));
  };
  return { ...on, answerFirst };
}

describe.each([
  ['single', course('Metformin')],
  ['repeating', repeating('2027-06-01T08:00', 1, 'day')],
])('a %s request that is running late', (_, draft) => {
  test('still rings after a refill, and counts among the 50', async () => {
    const on = await runningLate(draft);
    expect(on.phone.centre.alarms.length).toBeLessThanOrEqual(50);
    expect(on.ringsUntil('2027-06-02T12:00')).toEqual(['2027-06-01T08:40', '2027-06-02T08:40']);
  });

  test('does not ring once it is answered in the app', async () => {
    const on = await runningLate(draft);
    await on.answerFirst();
    expect(on.ringsUntil('2027-06-02T12:00')).toEqual(['2027-06-02T08:40']);
  });
});

test('a late alert for two doses rings at once for the other when one is taken', async () => {
  const on = await runningLate(course('Metformin'), course('Vitamin D'));
  await on.answerFirst();
  expect(on.tray().at(-1)!.title).toMatch(/^Time for (Metformin|Vitamin D)$/);
  expect(on.ringsUntil('2027-06-01T12:00')).toEqual([]);
});
