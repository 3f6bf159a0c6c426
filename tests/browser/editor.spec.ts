import { readFileSync } from 'node:fs';

import household from '../cases/household.json';
import { type App, expect, test } from './app';
import { fillFields, finishOnboarding, openTemplate, saveReminder } from './editor';
import { restoreThroughSettings } from './restore';

const PHOTO = { name: 'front.png', mimeType: 'image/png', buffer: readFileSync('assets/icon.png') };
const pdf = (name: string, bytes: number) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(bytes, '%PDF-1.4\n'),
});

async function attach(app: App, button: string, files: ReturnType<typeof pdf>[]) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles(files);
}

const storedFiles = (app: App, action: 'count' | 'clear' = 'count') =>
  app.page.evaluate(
    (method) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('attachments');
        opening.onsuccess = () => {
          const store = opening.result.transaction('files', 'readwrite').objectStore('files');
          const request = store[method]();
          request.onsuccess = () => resolve(request.result);
        };
      }),
    action,
  );

test('after onboarding, a bill takes five taps from Home with its date', async ({ app }) => {
  await app.open('2027-01-06T08:00', null);
  await finishOnboarding(app, { allowsAlerts: false });
  for (const name of ['Add reminder', 'Electricity', 'Pick from the calendar']) {
    await app.page.getByRole('button', { name, exact: true }).first().click();
  }
  await app.tap(/ 8 January,? 2027/);
  await app.tap('Save');
  await expect(app.toast).toContainText(/Electricity saved\. Next due: Fri,? 8 Jan/);
  await expect(app.row('Electricity')).toBeVisible();
});

test('the first error comes into view, and leaving with changes asks', async ({ app, page }) => {
  await app.open();
  await openTemplate(app, 'Custom');
  await fillFields(app, { 'First due date': '31/1/2027', Notes: 'Meter 12' });
  await expect(page.getByTestId('outlook')).toContainText(/31 Jan.*28 Feb.*31 Mar/);
  await app.tap('Save');
  await expect(page.getByText('Fill this in.')).toBeInViewport();

  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.field('Notes')).toHaveValue('Meter 12');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(page.getByRole('heading', { name: 'What is it for?' })).toBeVisible();
});

test('attachments are saved with a reminder, and leave no files behind', async ({ app, page }) => {
  await app.open();
  await openTemplate(app, 'Passport');
  await fillFields(app, { 'Expiry date': '2027-01-11' });
  await attach(app, 'Add photo', [PHOTO]);
  await attach(app, 'Add PDF', [pdf('form.pdf', 2048), pdf('scan.pdf', 10 * 1024 * 1024 + 1)]);
  await expect(page.getByText('scan.pdf is larger than 10 MB.')).toBeVisible();
  await saveReminder(app);
  await page.reload();

  await app.row('Passport').getByRole('button').first().click();
  await app.tap(/^front\.png/);
  await expect(page.getByRole('dialog').getByRole('img', { name: 'front.png' })).toBeVisible();
  await app.tap('Close');

  await app.tap('Edit');
  await attach(app, 'Add PDF', [pdf('extra.pdf', 100)]);
  await app.tap('Remove form.pdf');
  await expect.poll(() => storedFiles(app)).toBe(3);
  await app.tap('Back');
  await app.tap('Discard');
  await expect.poll(() => storedFiles(app)).toBe(2);

  await app.tap('Edit');
  await app.tap('Delete reminder');
  await app.tap('Delete');
  await expect(page.getByText('Nothing due')).toBeVisible();
  await expect.poll(() => storedFiles(app)).toBe(0);
});

test('a missing file says so', async ({ app, page }) => {
  await app.open();
  await openTemplate(app, 'Passport');
  await attach(app, 'Add photo', [PHOTO]);
  await expect(app.button('Remove front.png')).toBeVisible();
  await storedFiles(app, 'clear');
  await app.tap(/^front\.png/);
  await expect(page.getByRole('main').getByText(/This file is missing/)).toBeVisible();
});

test('a document added from a vehicle is linked to it, and comes back there', async ({ app }) => {
  await app.open();
  await restoreThroughSettings(app, { vehicles: household.vehicles, tenants: household.tenants });
  await app.openTab('Garage');
  await app.tap(/Swift/);
  await app.tap('Add document');
  await expect(app.view.getByRole('heading', { level: 2 }).first()).toHaveText('Vehicle');
  await app.tap('Pollution certificate');
  await expect(app.button('Vehicle: Swift · KA 01 AB 1234')).toBeVisible();
  await app.tap('Tenant: None');
  await app.choose('Flat 2B tenant');
  await expect(app.button('Tenant: Flat 2B tenant')).toBeVisible();

  await fillFields(app, { 'Expiry date': '1 July 2027' });
  await app.tap('Other');
  await fillFields(app, { 'Days before': '45' });
  await app.tap('Add alert');
  await expect(app.page.getByTestId('outlook')).toContainText(/17 May.*45 days before/);
  await saveReminder(app);
  await expect(app.row('Pollution certificate')).toBeVisible();
  await expect(app.button('Add document')).toBeVisible();
});
