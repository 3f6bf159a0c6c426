import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';

import { readHistory, type ReminderDraft } from '@/entities/reminder';
import { alertKeeperOf } from '@/features/alerts';
import { rootNavigator } from '@/shared/navigation';
import type { NotificationAction } from '@/shared/services/notifier';
import { useSheetStack } from '@/shared/ui/overlays/sheet-stack';
import { expiring, medicine, repeating } from '~tests/support/drafts';
import { renderApp } from '~tests/support/render-app';
import { openTestApp } from '~tests/support/test-app';
import type { MemoryNotifier } from '~tools/simulation/memory-notifier';

async function phoneWith(...drafts: ReminderDraft[]) {
  const app = await openTestApp({ now: '2027-01-06T07:00' });
  const notifier = app.device.notifier as MemoryNotifier;
  const isAndroid = Platform.OS === 'android';
  Object.assign(notifier, { platform: Platform.OS, answersInBackground: isAndroid });
  notifier.health.hasExactAlarms = isAndroid || null;
  const ids: string[] = [];
  for (const draft of drafts) ids.push(await app.add(draft));
  return { app, notifier, ids };
}

/** The first alert rings with the app closed, and the press is saved before any screen exists. */
async function startedByPress(action: NotificationAction, ...drafts: ReminderDraft[]) {
  const phone = await phoneWith(...drafts);
  const keeper = alertKeeperOf(phone.app.runtime);
  await keeper.refresh();
  phone.app.device.moment.now = phone.notifier.items()[0]!.trigger.at;
  const [entry] = await phone.notifier.getShown();
  await keeper.answer({ ...entry!, action }, 'app');
  await renderApp(phone.app);
  return phone;
}

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

const returnToApp = () =>
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls.slice(-2))
      listener('active');
  });

afterEach(() => act(() => useSheetStack.setState({ sheets: [] })));

test('Home tells how far ahead alerts are set, and leads to the test alert', async () => {
  const { app, notifier } = await phoneWith(repeating('2027-01-07T09:00', 2, 'day'));
  await renderApp(app);
  await press('Alerts are set through 16 April');
  expect(await screen.findByText('Yes, alerts are on')).toBeOnTheScreen();
  expect(
    screen.getByText(Platform.OS === 'android' ? 'Battery saver' : 'Focus and Scheduled Summary'),
  ).toBeOnTheScreen();

  await press('Send a test alert');
  await waitFor(() => expect(notifier.items()[0]!.title).toBe('Test alert'));
});

test('refused permission shows a banner that leads to settings, and promises nothing', async () => {
  const { app, notifier } = await phoneWith(expiring('2027-01-11'));
  notifier.health.permission = 'denied';
  await renderApp(app);
  await press('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(screen.getByText('Expires in 5 days')).toBeOnTheScreen();
  expect(screen.queryByText('Every alert is set')).toBeNull();

  notifier.health.permission = 'granted';
  await returnToApp();
  expect(await screen.findByText('Every alert is set')).toBeOnTheScreen();
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('the banner asks where it still may, and then tells of the next problem', async () => {
  const { app, notifier } = await phoneWith();
  notifier.health = {
    permission: 'undetermined',
    hasExactAlarms: false,
    blockedChannels: ['doses'],
  };
  await renderApp(app);
  await press('Allow notifications');
  expect(await screen.findByText('“Medicine doses” is switched off')).toBeOnTheScreen();

  notifier.health.blockedChannels = [];
  await returnToApp();
  expect(await screen.findByText('Alerts may be late')).toBeOnTheScreen();
});

describe('from a cold start', () => {
  const bill = repeating('2027-01-06T09:00', 1, 'month');

  test('the body opens the reminder on that occurrence', async () => {
    const { ids } = await startedByPress('open', bill);
    await waitFor(() =>
      expect(rootNavigator.getCurrentRoute()).toMatchObject({
        name: 'ReminderDetail',
        params: { reminderId: ids[0], focus: { scheduledAt: '2027-01-06T09:00' } },
      }),
    );
    expect(rootNavigator.canGoBack()).toBe(true);
  });

  test('Reschedule opens the date picker', async () => {
    await startedByPress('reschedule', bill);
    expect(await screen.findByText('Reschedule Electricity')).toBeOnTheScreen();
  });

  test('Done on an expiry asks for the new date', async () => {
    await startedByPress('done', expiring('2027-01-13'));
    expect(await screen.findByText('Renew Passport')).toBeOnTheScreen();
  });

  test('the body of a merged alert lets each dose be answered by itself', async () => {
    const doses = ['Metformin', 'Vitamin D'].map((title) =>
      medicine('2027-01-06', ['08:00'], { title }),
    );
    const { app, ids } = await startedByPress('open', ...doses);
    await screen.findAllByTestId('dose-row');
    await press('Done: Vitamin D');
    await screen.findByRole('button', { name: 'Undo: Vitamin D' });
    const histories = ids.map((id) => app.read((reading) => readHistory(reading, id, 9)));
    expect(await Promise.all(histories)).toMatchObject([[], [{ outcome: 'done' }]]);
  });
});
