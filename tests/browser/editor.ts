import { type App, expect } from './app';

/** Goes through the first-launch steps in English, and ends on Home. */
export async function finishOnboarding(app: App, { allowsAlerts = true } = {}) {
  await app.tap('Continue');
  await app.tap('Continue');
  await app.tap(allowsAlerts ? 'Allow notifications' : 'Not now');
  await expect(app.page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Presses Add on the screen on show, then a template by its name. */
export async function openTemplate(app: App, template: string) {
  await app.tap('Add reminder');
  await app.tap(template === 'Custom' ? /^Custom/ : template);
  await expect(app.field('Title')).toBeVisible();
}

/** Types into fields by their labels, leaving those with no value as they are. */
export async function fillFields(app: App, fields: Record<string, string | undefined>) {
  for (const [label, text] of Object.entries(fields)) {
    if (text !== undefined) await app.field(label).fill(text);
  }
}

export async function saveReminder(app: App) {
  await app.tap('Save');
  await expect(app.page.getByRole('heading', { name: /^(New|Edit) reminder$/ })).toBeHidden();
}

interface Details {
  template?: string;
  title?: string;
  amount?: string;
  notes?: string;
}

type Interval = [number, 'Minutes' | 'Hours' | 'Days' | 'Weeks' | 'Months' | 'Years'];

async function begin(app: App, usualTemplate: string, { template, title, amount, notes }: Details) {
  await openTemplate(app, template ?? usualTemplate);
  await fillFields(app, { Title: title, Amount: amount, Notes: notes });
}

export async function setRepeat(app: App, [count, unit]: Interval) {
  await app.field('Repeat every').fill(String(count));
  await app.tap(/^Unit: /);
  await app.choose(unit);
}

/** A passport, unless another template is named. Dates are typed, as in `2027-07-01`. */
export async function addExpiry(app: App, options: Details & { date: string }) {
  await begin(app, 'Passport', options);
  await fillFields(app, { 'Expiry date': options.date });
  await saveReminder(app);
}

/** The monthly electricity bill, unless another template or interval is named. */
export async function addRepeating(
  app: App,
  options: Details & { date: string; time?: string; every?: Interval; until?: string },
) {
  const { date, time, every, until } = options;
  await begin(app, 'Electricity', options);
  await fillFields(app, { 'First due date': date, Time: time, 'Repeat until': until });
  if (every) await setRepeat(app, every);
  await saveReminder(app);
}

/** A daily medicine from today, with a `[time, dosage]` for each dose. */
export async function addMedicine(
  app: App,
  options: Details & { doses: [string, string][]; food?: 'Before food' | 'After food' },
) {
  await begin(app, 'Daily medicine', options);
  for (const [index, [time, dosage]] of options.doses.entries()) {
    if (index > 0) await app.tap('Add a dose');
    await fillFields(app, { [`Dose ${index + 1}`]: time, [`Dosage ${index + 1}`]: dosage });
  }
  if (options.food) await app.choose(options.food);
  await saveReminder(app);
}
