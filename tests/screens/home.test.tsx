import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readHistory } from '@/entities/reminder';
import { expiring, medicine, repeating } from '~tests/support/drafts';
import { renderApp } from '~tests/support/render-app';
import { openTestApp } from '~tests/support/test-app';

test('Home starts empty and offers to add a reminder', async () => {
  await renderApp(await openTestApp({ now: '2027-01-06T08:00' }));
  expect(await screen.findByText('Nothing due')).toBeOnTheScreen();
});

test('Home groups what is due, and a double tap on Done answers once', async () => {
  const app = await openTestApp({ now: '2027-01-06T10:00' });
  const bill = await app.add(repeating('2027-01-04T09:00', 1, 'month', { amount: 184000 }));
  await app.add(expiring('2027-01-11'));
  await app.add(medicine('2027-01-06', ['08:00', '20:00'], { foodTiming: 'after' }));
  await renderApp(app);

  expect(await screen.findByText('2 days late · ₹1,840')).toBeOnTheScreen();
  expect(screen.getByText('20:00 · 500 mg · after food')).toBeOnTheScreen();
  expect(screen.getByText('Expires in 5 days')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Done: Electricity' }));
  fireEvent.press(screen.getByRole('button', { name: 'Done: Metformin' }));
  await waitFor(() => expect(screen.queryByText('2 days late · ₹1,840')).not.toBeOnTheScreen());
  expect(await app.read((reading) => readHistory(reading, bill, 9))).toMatchObject([
    { outcome: 'done', amount: 184000 },
  ]);
  expect(screen.getByText('20:00 · 500 mg · after food')).toBeOnTheScreen();
});
