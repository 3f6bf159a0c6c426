import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { expiring, medicine, repeating } from '~tests/support/drafts';
import { renderApp } from '~tests/support/render-app';
import { openTestApp } from '~tests/support/test-app';

async function openView(remindersView: 'calendar' | 'agenda') {
  const app = await openTestApp({ now: '2027-01-06T07:00' });
  await app.add(
    repeating('2027-01-04T09:00', 1, 'month', { amount: 184000, repeatUntil: '2027-02-04' }),
  );
  await app.add(medicine('2027-01-06', ['08:00', '20:00'], { repeatUntil: '2027-01-06' }));
  await app.add(expiring('2036-02-29'));
  await app.runtime.settings.update({ remindersView });
  await renderApp(app);
  fireEvent.press(screen.getByRole('tab', { name: 'Reminders' }));
}

test('the calendar answers one dose of a folded row, and turns the month on a swipe', async () => {
  await openView('calendar');
  fireEvent.press(await screen.findByText('2 doses from 08:00'));
  expect(screen.getByLabelText(/ 4 January,? 2027, 1 item, 1 overdue/)).toBeOnTheScreen();
  fireEvent.press(await screen.findByLabelText('Done: Metformin, 08:00'));
  expect(await screen.findByText('1 of 2 taken · next 20:00')).toBeOnTheScreen();

  act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: -120 }]));
  expect(await screen.findByText('1 due · ₹1,840 to pay')).toBeOnTheScreen();
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});

test('the agenda runs on to a passport nine years out, with its alerts', async () => {
  await openView('agenda');
  expect(
    await screen.findByText('Alerts: 30 Jan, 14 Feb, 22 Feb, 28 Feb, 29 Feb'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Nothing is due after this.')).toBeOnTheScreen();
});
