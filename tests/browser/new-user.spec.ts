import { cardOf, pressOnCard } from './alert-card';
import { expect, test } from './app';
import { addExpiry, addMedicine, addRepeating, finishOnboarding } from './editor';

test('a new user adds reminders, answers their alerts, and finds all as it was left', async ({
  app,
  page,
}) => {
  await app.open('2027-01-06T07:00', null);
  await finishOnboarding(app);
  await expect(page.getByText('Nothing due')).toBeVisible();

  await addExpiry(app, { date: '2027-01-13' });
  await addRepeating(app, { date: '2027-01-06', time: '08:30', amount: '1,840' });
  await addMedicine(app, { title: 'Metformin', doses: [['08:00', '500 mg']], food: 'After food' });
  await addMedicine(app, { title: 'Vitamin D', doses: [['08:00', '1 drop']] });
  await expect(app.row(/./)).toHaveCount(4);
  await page.clock.runFor(1000);
  await expect(cardOf(app)).toBeHidden();

  await app.moveClockTo('2027-01-06T08:00');
  await expect(cardOf(app)).toContainText('Metformin · 500 mg · after food');
  await expect(cardOf(app)).toContainText('Vitamin D · 1 drop');
  await pressOnCard(app, 'Done');
  await expect(cardOf(app)).toBeHidden();

  await app.moveClockTo('2027-01-06T08:50');
  await expect(cardOf(app)).toContainText('Electricity, ₹1,840, due today');
  await pressOnCard(app, 'Snooze');
  await expect(cardOf(app)).toBeHidden();

  await app.moveClockTo('2027-01-06T09:00');
  await expect(cardOf(app)).toContainText('Passport expires in 7 days');
  await pressOnCard(app, 'Skip');
  await expect(cardOf(app)).toBeHidden();

  await page.reload();
  await expect(app.row('Electricity')).toContainText(/Snoozed until 0?9:05/);
  await expect(app.row('Metformin')).toContainText('Tomorrow');
  await expect(app.row('Vitamin D')).toContainText('Tomorrow');
  await expect(app.row('Passport')).toContainText('Expires in 7 days');

  await app.moveClockTo('2027-01-06T09:06');
  await expect(cardOf(app)).toContainText('Electricity, ₹1,840, due today');
});
