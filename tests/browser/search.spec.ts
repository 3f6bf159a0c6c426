import household from '../cases/household.json';
import { expect, test } from './app';
import { restoreThroughSettings } from './restore';

test.beforeEach(async ({ app }) => {
  await app.open('2027-01-06T10:00');
  await restoreThroughSettings(app, household);
});

test('a search from Home finds, filters, answers and is remembered', async ({ app, page }) => {
  const field = app.field('Search');
  await app.tap('Search');
  await expect(field).toBeFocused();
  await page.keyboard.type('insurence');
  await expect(app.view.getByText('Close matches for “insurence”')).toBeVisible();
  await expect(app.view.getByTestId('match')).toHaveText(['insurance', 'insurance', 'insurance']);
  await expect(app.row('Generator service')).toContainText(/AMC insurance.*Paused/s);

  await app.choose('Vehicle 1');
  await expect(app.row(/./)).toHaveText([/Car insurance/]);
  await app.tap('Status');
  await app.choose(/^Paused/);
  await expect(app.view.getByText('3 results are hidden by them.')).toBeVisible();
  await app.tap('Clear filters');
  await expect(app.row(/./)).toHaveCount(3);

  await field.fill('71902');
  await expect(app.row('Electricity')).toContainText(/2 days late.*Consumer number 4471902/s);
  await app.answer('Done: Electricity');
  await expect(app.row('Electricity')).toContainText('4 Feb');

  await field.fill('ka01ab1234');
  await app.tap(/^Swift/);
  await app.tap('Back');
  await expect(field).toHaveValue('ka01ab1234');

  await field.fill('Netflix');
  await expect(app.button('Add “Netflix”')).toBeVisible();
  await app.tap('Clear the search');
  const recent = page.getByRole('group', { name: 'Recent searches' }).getByRole('button');
  await expect(recent).toHaveText(['ka01ab1234', '71902', 'insurence']);
  await app.tap('71902');
  await expect(app.row(/./)).toHaveCount(1);
  await app.tap('Clear the search');
  await app.tap('Clear recent searches');
  await expect(recent).toHaveCount(0);
});

test('the list sorts, and keeps its place through a visit to a record', async ({ app, page }) => {
  await app.openTab('Reminders');
  await app.tap('Sort by: Due date');
  await app.choose('Amount');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.row('Health insurance')).toBeInViewport();

  await app.row('Health insurance').hover();
  await page.mouse.wheel(0, 3000);
  const row = app.row('Generator service');
  await expect(row).toBeInViewport({ ratio: 1 });
  await page.clock.runFor(500);
  const place = await row.boundingBox();
  await app.tap(/^Generator service/);
  await expect(page.getByPlaceholder('Title, note or number')).toBeHidden();
  await app.tap('Back');
  await expect.poll(() => row.boundingBox()).toEqual(place);
});

test('the agenda and the calendar share the text and the filters', async ({ app, page }) => {
  await app.openTab('Reminders');
  await app.choose('Calendar');
  await expect(app.field('Search')).toBeHidden();
  await app.tap('Search and filter');
  await expect(app.field('Search')).toBeFocused();
  await page.keyboard.type('passport');
  await expect(app.row('Metformin')).toHaveCount(0);

  await app.choose('Agenda');
  await expect(app.row(/./)).toHaveText([/Passport/]);
  await app.tap('Clear the search');
  await app.choose('Pets 1');
  await expect(app.row('Deworming').first()).toBeVisible();
  await app.choose('List');
  await expect(app.row(/./)).toHaveText([/Deworming/]);
});
