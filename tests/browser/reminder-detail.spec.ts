import household from '../cases/household.json';
import { expect, test } from './app';
import { restoreThroughSettings } from './restore';

test('a bill is answered, corrected, reopened, moved and paused from its own screen', async ({
  app,
  page,
}) => {
  await app.open('2027-01-06T07:00');
  await restoreThroughSettings(app, household);
  await app.row('Electricity').getByRole('button').first().click();
  const entry = page.getByTestId('history-row').filter({ hasText: '4 Jan' }).first();
  await expect(entry).toContainText('Missed');

  await app.answer('Done');
  await expect(entry).toContainText('Done');
  await entry.click();
  await app.tap('Correct the amount');
  await app.field('Amount paid').fill('₹1,900.50');
  await app.tap('Save');
  await expect(entry).toContainText('₹1,900.50');

  await entry.click();
  await page
    .getByRole('dialog', { name: 'Electricity' })
    .getByRole('button', { name: 'Undo' })
    .click();
  await expect(entry).toContainText('Missed');

  await app.answer('Reschedule');
  await app.field('New date').fill('9 jan 2027');
  await app.tap('Save');
  await expect(entry).toContainText('9 Jan');

  await app.answer('Skip');
  await expect(entry).toContainText('Skipped');
  await app.answer('Pause');
  await expect(app.button('Resume')).toBeVisible();
  await expect(page.getByText('No alerts to come')).toBeVisible();
});
