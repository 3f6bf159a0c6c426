import AxeBuilder from '@axe-core/playwright';

import household from '../cases/household.json';
import { type App, expect, test } from './app';
import { restoreThroughSettings } from './restore';

const card = (app: App, name: string) => app.view.getByRole('group', { name, exact: true });

async function openStatistics(app: App) {
  await app.open();
  await restoreThroughSettings(app, household);
  await app.openTab('More');
  await app.tap(/^Statistics/);
}

async function expectEntries(app: App, total: RegExp, count: number) {
  await expect(app.view.getByTestId('statistics-total')).toContainText(total);
  await expect(app.view.getByTestId('statistics-entry')).toHaveCount(count);
}

test('statistics step through periods, and a touched bar leads to its entries', async ({ app }) => {
  await openStatistics(app);
  await expect(app.button(/^Completed/)).toContainText('50%');

  await card(app, 'Day by day').getByTestId('bar-2027-01-04').click();
  await app.tap(/4 Jan 1 done · 2 missed/);
  await expectEntries(app, /missed3/, 3);
  await app.tap('Back');

  await app.choose('Month');
  await expect(app.button(/^Completed/)).toContainText('33%');
  await expect(app.button('Next period')).toBeDisabled();
  await app.tap('Previous period');
  await expect(app.button(/^Completed/)).toContainText('100%no change');
  await app.tap('Today');

  // The two doses of 6 January become misses while the screen is open.
  await app.moveClockTo('2027-01-07T21:00');
  await expect(app.button(/^Missed/)).toContainText('4');

  await app.choose('Week');
  await app.tap('Previous period');
  await expect(app.view.getByText('Nothing to count in this period')).toBeVisible();
});

test('money figures are a jump away, add up, and fit a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openStatistics(app);
  await expect(card(app, 'Open debts')).toContainText('Lent₹2,000');
  const { violations } = await new AxeBuilder({ page })
    .include('[role=main]')
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);

  await app.choose('Forecast');
  await expect(card(app, 'The next twelve months')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('radio', { name: 'Forecast' })).toBeChecked();
  await app.tap(/^Heaviest month April 2027/);
  await expectEntries(app, /₹41,973\.30/, 7);
  await app.tap('Back');

  await app.choose('Ledgers');
  await card(app, 'Rent')
    .getByRole('button', { name: /^Pending/ })
    .click();
  await expectEntries(app, /₹6,000/, 1);
  await app.tap(/Flat 2B tenant/);
  await expect(app.view.getByRole('heading', { name: 'Flat 2B tenant' })).toBeVisible();
});
