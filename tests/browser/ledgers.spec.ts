import { type App, expect, test } from './app';

async function fill(app: App, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await app.field(name).fill(text);
}

async function save(app: App, fields: Record<string, string>, button = 'Save') {
  await fill(app, fields);
  await app.tap(button);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

async function expectRefusal(app: App, fields: Record<string, string>, message: string) {
  await fill(app, fields);
  await app.tap('Save');
  await expect(app.view.getByRole('alert')).toContainText(message);
}

const rowsOf = (app: App, kind: string) => app.page.getByRole('main').getByTestId(`${kind}-row`);

test('acceptance 7: distance service', async ({ app }) => {
  const service = rowsOf(app, 'service');
  await app.open();
  await app.openTab('Garage');
  await app.tap('Add vehicle');
  await save(app, { Name: 'Swift', Odometer: '12,000' });
  await app.tap('Add distance service');
  await save(app, { Name: 'Oil change', Interval: '5000', 'Reading at last service': '10000' });
  await app.tap('Update odometer');
  await save(app, { Odometer: '14600' });
  await app.openTab('Home');
  await expect(service).toContainText('Swift · Oil changeDue · 400 km left');

  await test.step('Snooze hides it until tomorrow', async () => {
    await app.answer('Snooze: Swift · Oil change');
    await expect(service).toHaveCount(0);
    await app.moveClockTo('2027-01-07T00:01');
    await expect(service).toHaveCount(1);
  });

  await test.step('a lower reading is refused, unless it is a confirmed correction', async () => {
    await app.openTab('Garage');
    await app.tap('Update odometer');
    await expectRefusal(app, { Odometer: '14000' }, 'lower than the last reading, 14,600 km');
    await app.tap('Correct a mistake');
    await expect(app.page.getByRole('dialog')).toHaveCount(1);
    await app.tap('Save');
    await save(app, {}, 'Correct the reading');
    await expect(service).toContainText('1,000 km left');
  });

  await test.step('logging the service restarts its count', async () => {
    await app.answer('Done: Oil change');
    await save(app, { Cost: '2,400.50', Odometer: '14800' });
    await expect(service).toContainText('5,000 km left');
    await expect(app.view).toContainText('Spent in all₹2,400.50');
  });

  await app.tap('Edit');
  await app.tap('Delete');
  await expect(app.view).toContainText('Delete Swift?');
  await app.tap('Delete');
  await expect(app.view).toContainText('No vehicles yet');
});

test('acceptance 8: rent ledger status', async ({ app, page }) => {
  const month = rowsOf(app, 'month');
  await app.open();
  await app.openTab('Rent');
  await app.tap('Add tenant');
  const tenant = { Name: 'Flat 2B', Phone: '+91 98765', 'Monthly rent': '10000' };
  await expectRefusal(app, tenant, 'No such number exists');
  await save(app, { Phone: '98765-43210' });
  await month.click();
  await save(app, { Amount: '4000' }, 'Record payment');
  await expect(month).toContainText('January 2027Partial');
  await expect(app.view).toContainText('Expected₹10,000Received₹4,000Pending₹6,000');

  await test.step('the reminder goes to WhatsApp only when that is chosen', async () => {
    await page.evaluate(() =>
      Object.assign(window, { open: (url: string) => (window.name = url) }),
    );
    await app.tap('Send reminder');
    await expect(app.view).toContainText('rent of ₹6,000 is pending for January 2027');
    expect(await page.evaluate(() => window.name)).toBe('');
    await app.tap('Open WhatsApp');
    await expect
      .poll(() => page.evaluate(() => window.name))
      .toContain('https://wa.me/919876543210?text=Hello%20Flat%202B');
  });

  await test.step('a slip is corrected, and a new month comes by itself', async () => {
    await month.click();
    await app.tap('Correct a mistake');
    await save(app, { 'Received in all': '10,000' });
    await expect(month).toContainText('Paid');
    await app.tap('Back');
    await app.moveClockTo('2027-01-20T08:00');
    await app.moveClockTo('2027-02-01T08:00');
    await expect(rowsOf(app, 'tenant')).toContainText('Pending · due 5 Feb₹10,000');
  });
});

test('acceptance 9: debt auto-settle', async ({ app }) => {
  const payments = rowsOf(app, 'payment');
  await app.open();
  await app.openTab('More');
  await app.tap(/Debts/);
  await app.tap('Add debt');
  await save(app, { 'Lent to': 'Neighbour', Amount: '5000' });
  await app.tap('Add payment');
  await save(app, { Amount: '3000' });
  await app.tap('Add payment');
  await expectRefusal(app, { Amount: '2000.01' }, 'The most it can be is ₹2,000');
  await save(app, { Amount: '2000' });
  await expect(app.view).toContainText('₹0Settled');
  await expect(payments).toHaveCount(2);

  await test.step('removing a payment reopens it, and Done on Home takes the rest', async () => {
    await payments.filter({ hasText: '₹2,000' }).click();
    await app.tap('Delete');
    await expect(app.view).toContainText('Delete ₹2,000?');
    await save(app, {}, 'Delete');
    await app.openTab('Home');
    await expect(rowsOf(app, 'debt')).toContainText('Owes you ₹2,000');
    await app.answer('Done: Neighbour');
    await save(app, {});
    await expect(app.view).toContainText('Nothing due');
  });
});

test('a long ledger renders only its months in view, and a new rent spares the old ones', async ({
  app,
}) => {
  const months = rowsOf(app, 'month');
  await app.open();
  await app.openTab('Rent');
  await app.tap('Add tenant');
  await app.tap(/^First month/);
  await app.tap('Earlier years');
  await app.choose('2017');
  await app.choose('Jan');
  await save(app, { Name: 'Shop', 'Monthly rent': '1000' });
  await expect(app.view).toContainText('Expected₹1,21,000');
  await expect(months.filter({ hasText: 'January 2027' })).toBeVisible();
  expect(await months.count()).toBeLessThan(30);

  await app.tap('Edit');
  await fill(app, { 'Monthly rent': '1500' });
  await expect(app.button('New rent applies from: January 2027')).toBeVisible();
  await save(app, {});
  await expect(app.view).toContainText('Expected₹1,21,500');
  await expect(months.filter({ hasText: 'December 2026' })).toContainText('of ₹1,000');
});
