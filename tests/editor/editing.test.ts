import { draftOf, loadScheduleToEdit, readTrackedReminders } from '@/entities/reminder';
import {
  changedFields,
  changesForKind,
  inputOfDraft,
  inputOfTemplate,
  outlookOfDraft,
  type ReminderInput,
  reminderRules,
  saveChangedFields,
  saveNewReminder,
  TEMPLATES,
  templateWithId,
} from '@/features/edit-reminder';
import { wallStampAt } from '@/shared/time';
import household from '~tests/cases/household.json';
import { openTestAppFrom } from '~tests/support/backups';
import { openTestApp, type TestApp } from '~tests/support/test-app';

const TODAY = '2027-01-06';
let app: TestApp;
beforeAll(async () => {
  app = await openTestApp({ now: `${TODAY}T10:00` });
});

function fill(templateId: string, typed: Partial<ReminderInput>) {
  const { wording, clock } = app.runtime;
  const initial = inputOfTemplate(templateWithId(templateId), {}, TODAY, wording());
  const rules = reminderRules({ initial, stored: null }, wording(), clock);
  const { data, error } = rules.safeParse({ ...initial, ...typed });
  return {
    initial,
    draft: data!,
    problems: error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [],
    outlook: () => outlookOfDraft(data!, null, clock()),
  };
}

test.each(TEMPLATES.filter(({ id }) => id !== 'custom'))('$id needs only a date', (template) => {
  const { draft, outlook } = fill(template.id, { date: '2027-06-01' });
  expect(draft.title).not.toContain('templates.');
  expect(outlook().alerts).toHaveLength(template.leadDays.length + 1);
});

test('the preview lists the alerts that will ring, and the leads that have passed', () => {
  const { alerts, passedLeadDays } = fill('passport', { date: '13/1/2027' }).outlook();
  expect(alerts.map(({ at }) => wallStampAt(at, 'Asia/Kolkata'))).toEqual([
    '2027-01-12T09:00',
    '2027-01-13T09:00',
  ]);
  expect(passedLeadDays).toEqual([30, 15, 7]);
});

test.each([
  ['electricity', '2027-01-04', true, '2027-02-04'],
  ['electricity', '2024-01-31', false, '2027-01-31'],
  ['dailyMedicine', TODAY, false, '2027-01-07'],
  ['passport', '2026-12-01', true, undefined],
])('%s from %s is overdue: %s, and next due %s', (templateId, date, isOverdue, next) => {
  const outlook = fill(templateId, { date }).outlook();
  expect([outlook.isOverdue, outlook.upcoming[0]?.date]).toEqual([isOverdue, next]);
});

const dose = { doseId: null, time: '08:00', dosage: '' };

test.each<[string, Partial<ReminderInput>, string]>([
  ['custom', {}, 'title: Fill this in.'],
  ['water', { title: 'x'.repeat(81) }, 'title: Use at most 80 characters.'],
  ['water', { intervalCount: '4', intervalUnit: 'minute' }, 'intervalCount: Use at least 5'],
  ['water', { repeatUntil: '2027-01-05' }, 'repeatUntil: The last day cannot be before'],
  ['water', { date: '2024-01-01', repeatUntil: '2025-01-01' }, 'repeatUntil: Nothing would ever'],
  ['dailyMedicine', { repeatUntil: TODAY }, 'repeatUntil: Nothing would ever'],
  ['dailyMedicine', { doses: [dose, dose] }, 'doses.1.time: Another dose'],
])('%s with %j is refused', (templateId, typed, problem) => {
  const { problems } = fill(templateId, { date: TODAY, ...typed });
  expect(problems).toEqual([expect.stringContaining(problem)]);
});

test('a slip in a field that the kind hides does not block saving', () => {
  const typed = { date: '2030-01-01', intervalCount: 'x', time: 'x', repeatUntil: 'x' };
  expect(fill('passport', typed).problems).toEqual([]);
});

test('lead days as long as the interval are left out', () => {
  expect(fill('propertyTax', { date: TODAY, intervalUnit: 'week' }).draft.leadDays).toEqual([1]);
});

test('switching the kind brings its usual values, and keeps what was set', () => {
  const { initial } = fill('custom', {});
  expect(changesForKind('expiry', initial, initial, TODAY).leadDays).toEqual([30, 15, 7, 1]);
  expect(changesForKind('expiry', { ...initial, leadDays: [9] }, initial, TODAY).leadDays).toBe(
    undefined,
  );
  expect(
    changesForKind('medicine', { ...initial, intervalUnit: 'hour' }, initial, TODAY),
  ).toMatchObject({ intervalUnit: 'day', date: TODAY, category: 'medicine' });
});

test('a link to a vehicle that is gone is dropped, and the reminder is saved', async () => {
  const { draft } = fill('tyres', { date: TODAY, vehicleId: 'gone' });
  const { reminder } = await app.write((writing) => saveNewReminder(writing, draft));
  expect(reminder.vehicleId).toBeNull();
});

test('editing the notes of any restored reminder changes nothing else', async () => {
  const base = { ...household.reminders[0]!, dueAt: '2027-02-01T09:00' };
  const oddOnes = [
    { leadDays: [45, 3], notes: ' spaced \n', amount: '0.05' },
    { dueAt: '2020-01-01T09:00', repeatUntil: '2019-01-01', status: 'ended' },
    { dueAt: '2027-01-06T05:00:30Z', intervalCount: 5, intervalUnit: 'minute', leadDays: [] },
    { kind: 'expiry', dueAt: '2020-01-01T00:00', status: 'ended' },
    { status: 'paused' },
  ].map((changes, index) => ({ ...base, ...changes, id: `odd${index}` }));
  const { read, write, runtime } = await openTestAppFrom(
    { ...household, reminders: [...household.reminders, ...oddOnes] },
    { now: '2027-01-04T08:00' },
  );
  for (const id of [...(await read(readTrackedReminders)).keys()]) {
    const stored = (await read((reading) => loadScheduleToEdit(reading, id)))!;
    const initial = inputOfDraft(draftOf(stored, 'Asia/Kolkata'), runtime.wording());
    const resave = (input: ReminderInput) => {
      const draft = reminderRules({ initial, stored }, runtime.wording(), runtime.clock).parse(
        input,
      );
      return write((writing) =>
        saveChangedFields(writing, id, draft, changedFields(input, initial)),
      );
    };
    expect(await resave(initial)).toEqual(stored);
    const { reminder, doses } = await resave({ ...initial, notes: 'New' });
    expect(reminder).toEqual({ ...stored.reminder, notes: 'New', updatedAt: runtime.clock().now });
    expect(doses).toEqual(stored.doses);
  }
});
