import household from '../cases/household.json';
import { type App, expect, test } from './app';
import { restoreThroughSettings } from './restore';

const day = (app: App, date: string) => app.button(new RegExp(` ${date},? 2027,`));

async function openView(app: App, view: string, backup: object = household) {
  await app.open('2027-01-06T07:00');
  await restoreThroughSettings(app, backup);
  await app.openTab('Reminders');
  await app.choose(view);
}

async function dragFinger({ page }: App, [x, y]: [number, number], [dx, dy]: [number, number]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 9; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : step < 9 ? 'touchMove' : 'touchEnd',
      touchPoints: step < 9 ? [{ x: x + (dx * step) / 8, y: y + (dy * step) / 8 }] : [],
    });
  }
}

test.use({ hasTouch: true });

test('the calendar answers a bill weeks ahead, and turns by swipe, jump and Today', async ({
  app,
}) => {
  await openView(app, 'Calendar');
  const line = app.view.getByTestId('month-line');
  await expect(line).toHaveText('13 due · ₹19,473.30 to pay · ₹1,840 overdue');
  await expect(day(app, '4 January')).toHaveAccessibleName(/2 items, 1 overdue/);

  await dragFinger(app, [300, 300], [-180, 6]);
  await day(app, '8 February').click();
  await app.answer('Done: Internet');
  await expect(app.row('Internet')).toContainText('Done');
  await app.tap('Today');
  await day(app, '8 January').click();
  await expect(app.button('Done: Internet')).toBeVisible();

  // A mouse that drags the month along must not also press the day under it.
  await day(app, '14 January').hover();
  await app.page.mouse.down();
  const { x, y } = (await day(app, '14 January').boundingBox())!;
  await app.page.mouse.move(x + 100, y + 20, { steps: 8 });
  await app.page.mouse.up();
  await expect(line).toHaveText('Nothing due · ₹799 paid');

  await app.tap(/Choose month and year/);
  await app.choose('2031');
  await app.choose('May');
  await expect(app.row('पैन कार्ड')).toContainText('Alerts: 1 Apr, 16 Apr, 24 Apr, 30 Apr, 1 May');
  await app.tap('Today');
  await day(app, '28 January').click();
  await app.tap(/Neighbour/);
  await expect(app.view).toContainText('Cash');
});

test('an opened five-minute repeat stays virtualised, and a drag upwards scrolls', async ({
  app,
}) => {
  const water = {
    title: 'Water',
    dueAt: '2027-01-06T18:30:00Z',
    intervalCount: 5,
    intervalUnit: 'minute',
  };
  await openView(app, 'Calendar', { reminders: [{ ...household.reminders[6], ...water }] });
  await day(app, '7 January').click();
  await app.tap(/288 times from/);
  const entries = app.view.getByTestId('folded-entry');
  await expect(entries.first()).toBeVisible();
  expect(await entries.count()).toBeLessThan(40);

  await dragFinger(app, [200, 420], [8, -260]);
  await expect(app.button('Next month')).not.toBeInViewport();
  await expect(app.button(/^January 2027/)).toBeAttached();
});

test('the agenda starts with what is overdue, loads on, and follows the search', async ({
  app,
}) => {
  await openView(app, 'Agenda');
  await expect(app.row('Electricity').first()).toContainText('2 days late');
  await app.tap('Show earlier days');
  await expect(app.view.getByRole('heading', { name: /8 October,? 2026/ })).toBeVisible();

  await app.page.mouse.move(200, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 2500);
    await expect(app.view.getByTestId('pinned-heading')).toContainText(/March|April|May/, {
      timeout: 500,
    });
  }).toPass();
  await app.tap('Today');
  await expect(app.button('Show earlier days')).toBeInViewport();

  await app.tap(/^Search/);
  await app.page.keyboard.type('पैन');
  await expect(app.view.getByRole('heading', { name: /1 May,? 2031/ })).toBeInViewport();
  await expect(app.row('Metformin')).toBeHidden();
});

test.describe('in France', () => {
  test.use({ locale: 'fr-FR' });

  test('August starts in the last column', async ({ app }) => {
    await app.open('2027-08-10T08:00', { remindersView: 'calendar' });
    await app.page.getByRole('tab').nth(1).click();
    await expect(app.view.getByTestId('calendar-day').nth(6)).toHaveAccessibleName(/1 août 2027/);
  });
});
