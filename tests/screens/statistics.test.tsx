import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { reopenOccurrence } from '@/entities/reminder';
import household from '~tests/cases/household.json';
import { openTestAppFrom } from '~tests/support/backups';
import { renderApp } from '~tests/support/render-app';
import { openTestApp, type TestApp } from '~tests/support/test-app';

const NOW = '2027-01-06T08:00';

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function openStatistics(app: TestApp) {
  await renderApp(app);
  fireEvent.press(await screen.findByRole('tab', { name: /More/ }));
  await press(/^Statistics/);
}

test('with no data, Statistics says what to do and shows no rate', async () => {
  const app = await openTestApp({ now: NOW });
  const track = jest.spyOn(app.runtime.analytics, 'track');
  await openStatistics(app);

  expect(await screen.findByText('No statistics yet')).toBeOnTheScreen();
  expect(await screen.findByText('No vehicles, rent or open debts')).toBeOnTheScreen();
  expect(screen.queryByText(/%|NaN/)).not.toBeOnTheScreen();
  expect(track).toHaveBeenCalledWith('statistics_opened');
});

test('Statistics follows an undo at once, and a chart’s list leads to its entries', async () => {
  const app = await openTestAppFrom(household, { now: NOW });
  await openStatistics(app);
  expect(await screen.findByText('50%')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Mon,? 4 Jan: 1 done · 2 missed/)).toBeOnTheScreen();

  const dose = { reminderId: 'metformin', scheduledAt: '2027-01-04T08:00', doseId: 'metformin-0' };
  await act(() => app.write((writing) => reopenOccurrence(writing, dose)));
  expect(await screen.findByText('25%')).toBeOnTheScreen();

  await press('Show as a list: Day by day');
  await press('3 missed');
  expect(await screen.findAllByTestId('statistics-entry')).toHaveLength(3);
  expect(within(screen.getByTestId('statistics-total')).getByText('3')).toBeOnTheScreen();
});
