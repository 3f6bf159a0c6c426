import { cardOf, pressOnCard } from './alert-card';
import { expect, test } from './app';
import { restoreThroughSettings } from './restore';

const SAVED = {
  notes: '',
  status: 'active',
  leadDays: [],
  createdAt: '2027-01-01T00:00:00Z',
  updatedAt: '2027-01-01T00:00:00Z',
};
const DAILY = {
  ...SAVED,
  category: 'medicine',
  kind: 'medicine',
  intervalCount: 1,
  intervalUnit: 'day',
  dueAt: '2027-01-06T09:00',
};

const HOUSEHOLD = {
  reminders: [
    { ...DAILY, id: 'a', title: 'Metformin', foodTiming: 'after' },
    { ...DAILY, id: 'b', title: 'Vitamin D' },
    {
      ...SAVED,
      id: 'bill',
      title: 'Electricity',
      category: 'bills',
      kind: 'recurring',
      dueAt: '2027-01-06T10:00',
      intervalCount: 1,
      intervalUnit: 'month',
      amount: '1840.00',
    },
  ],
  doses: [
    { id: 'a0', reminderId: 'a', time: '09:00', dosage: '500 mg' },
    { id: 'b0', reminderId: 'b', time: '09:00', dosage: '1 drop' },
  ],
};

test('the open page alerts with notifications refused, and each dose is answered by itself', async ({
  app,
}) => {
  await app.open();
  await restoreThroughSettings(app, HOUSEHOLD);
  await expect(app.button('Alerts come only while this page is open')).toBeVisible();
  await expect(app.page.getByText('Notifications are off')).toBeVisible();

  await app.moveClockTo('2027-01-06T10:01');
  await expect(cardOf(app)).toContainText('Metformin · 500 mg · after food');
  await expect(cardOf(app)).toContainText('1 more alert');
  await pressOnCard(app, /Time for 2 medicines/);
  await expect(app.page.getByTestId('dose-row')).toHaveCount(2);
  await app.answer('Done: Metformin');
  await expect(app.button('Undo: Metformin')).toBeVisible();
  await expect(app.view.getByRole('button', { name: 'Done: Vitamin D' })).toBeVisible();
  await app.tap('OK');

  await expect(cardOf(app)).toContainText('Electricity, ₹1,840, due today');
  await pressOnCard(app, 'Reschedule');
  await app.field('New date').fill('2027-01-07');
  await app.field('New time').fill('10:00');
  await app.view.getByRole('button', { name: /^(Save|Reschedule)$/ }).click();
  await expect(app.toast).toContainText('Electricity moved');
  await expect(cardOf(app)).toBeHidden();

  await app.moveClockTo('2027-01-07T10:01');
  await expect(cardOf(app)).toContainText('Time for 2 medicines');
  await pressOnCard(app, 'Skip');
  await expect(cardOf(app)).toContainText('Electricity, ₹1,840, due today');
});

test('the test alert also comes as a system notification where that is allowed', async ({
  app,
  page,
}) => {
  // A headless browser has no notification centre to look into.
  await page.addInitScript(() => {
    const titles: string[] = [];
    class Recorded {
      static permission = 'default';
      static requestPermission = async () => (Recorded.permission = 'granted');
      constructor(title: string) {
        titles.push(title);
      }
      close() {
        titles.pop();
      }
    }
    Object.assign(window, { Notification: Recorded, titles });
  });
  await app.open();
  await app.tap('Allow notifications');
  await expect(page.getByText('Notifications are off')).toBeHidden();

  await app.openTab('More');
  await app.tap(/^Will alerts arrive/);
  await expect(page.getByText('Only while this page is open', { exact: true })).toBeVisible();
  await app.tap('Send a test alert');
  await expect(app.toast).toContainText('10 seconds');
  await page.clock.runFor(11_000);
  await expect(cardOf(app)).toContainText('Test alert');
  expect(await page.evaluate('titles')).toEqual(['Test alert']);
  await app.tap('Dismiss alert');
  expect(await page.evaluate('titles')).toEqual([]);
});
