import { type App, expect } from './app';

export async function openSettings(app: App) {
  await app.openTab('More');
  await app.tap(/^Settings/);
}

/** From Settings, as far as the question or the refusal. */
export async function pickBackupFile(app: App, text: string) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(/^Restore from a backup/),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/**
 * Restores from an app in English, and ends on Home with More back at its list. The backup may
 * give only the lists that a test cares about, and its settings may bring another language.
 */
export async function restoreThroughSettings(app: App, backup: object) {
  const head = { format: 'recurring-bill-reminder', version: 1, reminders: [] };
  await openSettings(app);
  await pickBackupFile(app, JSON.stringify({ ...head, ...backup }));
  await app.tap('Replace and restore');
  await expect(app.toast).toBeVisible({ timeout: 60_000 });
  await app.page.getByRole('main').last().getByRole('button').first().click();
  await app.page.getByRole('tab').first().click();
  await app.page.clock.runFor(3500);
  await expect(app.toast).toBeHidden();
}
