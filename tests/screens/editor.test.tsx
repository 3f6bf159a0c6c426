import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readAttachments } from '@/entities/attachment';
import { readTrackedReminders } from '@/entities/reminder';
import { openScreen, rootNavigator } from '@/shared/navigation';
import { attachmentFiles } from '@/shared/services/attachment-files/device';
import { expiring } from '~tests/support/drafts';
import type { createMemoryFiles } from '~tests/support/memory-files';
import { renderApp } from '~tests/support/render-app';
import { openTestApp } from '~tests/support/test-app';

const files = attachmentFiles as ReturnType<typeof createMemoryFiles>;
const press = async (name: string) => fireEvent.press(await screen.findByLabelText(name));
const isOnHome = () =>
  waitFor(() => expect(rootNavigator.current?.getCurrentRoute()?.name).toBe('Home'));

test('onboarding applies the language at once, and asks for notifications', async () => {
  const app = await openTestApp({ now: '2027-01-06T08:00' });
  const request = jest.spyOn(app.runtime.notifier, 'requestPermission');
  await renderApp(app, { isOnboarded: false });
  fireEvent.press(screen.getByText('Français'));
  await press('Continuer');
  fireEvent.press(screen.getByText('Sombre'));
  await press('Continuer');
  await press('Autoriser les notifications');
  await isOnHome();
  expect(request).toHaveBeenCalledTimes(1);
  expect(app.runtime.settings.getState()).toMatchObject({ language: 'fr', theme: 'dark' });
});

test('a failed save keeps the input, and the next stores it with its file', async () => {
  const app = await openTestApp({ now: '2027-01-06T08:00' });
  await renderApp(app);
  act(() => openScreen('TemplatePicker', { date: '2027-01-20' }));
  await press('Electricity');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '1,840');
  files.toPick.push(['bill.pdf', 2048]);
  await press('Add PDF');
  await screen.findByText('2 KB');

  const warn = jest.spyOn(console, 'warn').mockImplementation();
  app.device.sqlite.beforeStatement = (statement) => {
    if (statement.startsWith('insert into "attachments"')) throw new Error('Disk full');
  };
  await press('Save');
  await screen.findByText(/^Could not save/);
  expect((await app.read(readTrackedReminders)).size).toBe(0);
  warn.mockRestore();

  app.device.sqlite.beforeStatement = null;
  await press('Save');
  await isOnHome();
  const { reminder } = [...(await app.read(readTrackedReminders)).values()][0]!;
  expect(reminder).toMatchObject({ amount: 184000, dueAt: '2027-01-20T09:00', leadDays: [3] });
  expect(await app.read((reading) => readAttachments(reading, reminder.id))).toHaveLength(1);
});

test('Delete asks, and closes the detail behind the editor too', async () => {
  const app = await openTestApp({ now: '2027-01-06T08:00' });
  const reminderId = await app.add(expiring('2030-01-01'));
  await renderApp(app);
  act(() => openScreen('ReminderDetail', { reminderId }));
  act(() => openScreen('ReminderEditor', { reminderId }));
  await press('Delete reminder');
  await press('Delete');
  await isOnHome();
  expect((await app.read(readTrackedReminders)).size).toBe(0);
});
