import type { App } from './app';

/** The alert that the open page shows. */
export const cardOf = (app: App) => app.page.getByTestId('alert-card');

export async function pressOnCard(app: App, name: string | RegExp) {
  await app.page.clock.runFor(500);
  await cardOf(app).getByRole('button', { name, exact: true }).click();
}
