import { fireEvent, screen } from '@testing-library/react-native';

import { repeating } from '~tests/support/drafts';
import { renderApp } from '~tests/support/render-app';
import { openTestApp } from '~tests/support/test-app';

test('a reminder opens from Home, and can be paused there', async () => {
  const app = await openTestApp({ now: '2027-01-06T10:00' });
  const id = await app.add(repeating('2027-01-08T09:00', 1, 'month'));
  await renderApp(app);

  fireEvent.press(await screen.findByText('Electricity'));
  fireEvent.press(await screen.findByRole('button', { name: 'Pause' }));
  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect((await app.tracked(id)).reminder.status).toBe('paused');
});
