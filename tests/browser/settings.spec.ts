import { readFile } from 'node:fs/promises';

import household from '../cases/household.json';
import { App, expect, test } from './app';
import { openSettings, pickBackupFile, restoreThroughSettings } from './restore';

async function downloadBy(app: App, button: string | RegExp) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

const contentOf = ({ text }: { text: string }) => ({ ...JSON.parse(text), exportedAt: null });

test('acceptance 10: backup round trip', async ({ app, browser }) => {
  await app.open();
  await restoreThroughSettings(app, household);
  await app.answer('Done: Electricity');
  await app.answer('Snooze: Metformin');
  await openSettings(app);
  const backup = await downloadBy(app, /^Back up now/);
  expect(backup.name).toBe('reminders-backup-2027-01-06.json');
  await expect(app.button(/^Back up now/)).toContainText('Last made 6 Jan 2027, 8:0');

  const cleared = new App(await browser.newPage());
  await cleared.open('2027-01-06T08:05');
  await expect(cleared.page.getByText('Nothing due')).toBeVisible();
  await restoreThroughSettings(cleared, JSON.parse(backup.text));
  await expect(cleared.row('Metformin')).toContainText('Snoozed until 8:1');
  await expect(cleared.row('Electricity')).toHaveCount(0);
  await openSettings(cleared);
  expect(contentOf(await downloadBy(cleared, /^Back up now/))).toEqual(contentOf(backup));
  await cleared.page.close();
});

test('acceptance 11: bad restore file', async ({ app }) => {
  await app.open();
  await restoreThroughSettings(app, household);
  await openSettings(app);
  const text = JSON.stringify(household);
  for (const [file, message] of [
    [text.slice(0, 2000), 'The file is damaged or cut short'],
    [text.replace('2027-01-31T', '2027-02-31T'), 'Reminder 3 (Credit card, card): “dueAt”'],
  ] as const) {
    await pickBackupFile(app, file);
    await expect(app.view).toContainText(message);
    await app.tap('OK');
  }
  await pickBackupFile(
    app,
    JSON.stringify({ ...household, reminders: [], doses: [], occurrences: [] }),
  );
  await expect(app.view).toContainText('Reminders: 0');
  await app.tap('Cancel');

  const { reminders, debts } = contentOf(await downloadBy(app, /^Back up now/));
  expect([reminders.length, debts]).toEqual([20, household.debts]);
});

test('acceptance 12: usage statistics off', async ({ app, page }) => {
  const queue = () => page.evaluate(() => JSON.parse(localStorage.getItem('usage-events') ?? '[]'));
  await app.open();
  await restoreThroughSettings(app, { ...household, settings: null });
  expect(await queue()).toContainEqual({
    name: 'backup_restored',
    count: 1,
    appVersion: expect.any(String),
  });

  await openSettings(app);
  const usage = page.getByRole('switch', { name: 'Usage statistics' });
  await usage.click();
  await expect(usage).not.toBeChecked();
  await downloadBy(app, /^Back up now/);
  expect(await queue()).toEqual([]);
  await page.reload();
  await app.answer('Done: Electricity');
  await expect(app.row('Electricity')).toHaveCount(0);
  expect(await queue()).toEqual([]);
});

test('settings take effect, outlast a restart and shape the export', async ({ app, page }) => {
  await app.open();
  await restoreThroughSettings(app, household);
  await openSettings(app);
  await app.choose('Dark');
  await app.tap(/^Default snooze/);
  await app.choose('1 hour');
  await app.tap(/^Week starts on/);
  await app.choose('Saturday');
  await app.tap(/^Currency/);
  await app.field('Name or code').fill('swiss');
  await app.choose(/^CHF/);
  await app.tap(/^Language/);
  await app.choose('Français');
  await app.tap(/^Exporter pour Excel/);
  const { name, text } = await downloadBy(app, 'Remboursements');
  expect(name).toBe('debt-payments-2027-01-06.csv');
  expect(text).toMatch(/^\uFEFFNom;.*\r\nNeighbour;.*;3000,00;Cash\r\n$/);

  await page.reload();
  await expect(app.row('Electricity')).toContainText('CHF');
  expect(await page.evaluate(() => JSON.parse(localStorage.getItem('settings')!))).toMatchObject({
    theme: 'dark',
    snoozeMinutes: 60,
    firstWeekday: 6,
  });
});
