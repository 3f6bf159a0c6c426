import { test as base, expect, type Locator, type Page } from '@playwright/test';

export { expect };

/** Local time in the tests' zone, Asia/Kolkata. */
const localTime = (time: string) => new Date(`${time}:00+05:30`);

/** The app in a browser, used as a person would: by what is on show, and by accessible names. */
export class App {
  constructor(readonly page: Page) {}

  /** Opens the app at a local time, from which its clock runs on. Null settings show onboarding. */
  async open(now = '2027-01-06T08:00', settings: object | null = {}) {
    await this.page.clock.install({ time: localTime(now) });
    if (settings) {
      await this.page.addInitScript(
        (text) => localStorage.getItem('settings') ?? localStorage.setItem('settings', text),
        JSON.stringify({ isOnboarded: true, ...settings }),
      );
    }
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Jumps the clock and lets the timers that are due fire, as after a sleep. */
  async moveClockTo(time: string) {
    // Alerts are set a moment after a change, and no real day passes within that moment.
    await this.page.waitForTimeout(1500);
    const distance = localTime(time).getTime() - (await this.page.evaluate(() => Date.now()));
    if (distance > 0 && distance < 2 ** 31) await this.page.clock.fastForward(distance);
    else await this.page.clock.setSystemTime(localTime(time));
    await this.page.clock.runFor(1100);
  }

  /** The sheet or dialog on top, or else the screen on show. */
  get view(): Locator {
    return this.page.getByRole('dialog').or(this.page.getByRole('main')).last();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  row(text: string | RegExp) {
    return this.page.getByRole('main').getByTestId('reminder-row').filter({ hasText: text });
  }

  get toast() {
    return this.page.getByTestId('toast');
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  /** Done and Snooze ignore a press that could be the second half of a double tap. */
  async answer(name: string | RegExp) {
    await this.page.clock.runFor(500);
    await this.tap(name);
  }

  choose(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }
}

/** Every test fails on an uncaught error, or on a request for anything but the app's own files. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, baseURL }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.context().on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(baseURL!) && !/^(blob|data):/.test(url)) faults.push(`Requested ${url}`);
    });
    await runTest(new App(page));
    expect(faults).toEqual([]);
  },
});
