import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { readTrackedReminders } from '@/entities/reminder';
import household from '~tests/cases/household.json';
import { openTestAppFrom } from '~tests/support/backups';
import { renderApp } from '~tests/support/render-app';
import { openTestApp, type TestApp } from '~tests/support/test-app';
import type { MemoryNotifier } from '~tools/simulation/memory-notifier';

const mockFiles = new Map<string, { size: number; text(): string }>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: function (...parts: unknown[]) {
    const uri = String(parts.at(-1));
    return {
      uri,
      size: mockFiles.get(uri)?.size,
      create: () => undefined,
      write: (text: string) => mockFiles.set(uri, { size: text.length, text: () => text }),
      text: async () => mockFiles.get(uri)!.text(),
    };
  },
}));

const NOW = { now: '2027-01-06T07:00' };
const press = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, { name }));
};

async function openSettings(app: TestApp) {
  await renderApp(app);
  await press('More', 'tab');
  await press(/Settings/);
}

async function pick(uri: string) {
  const assets = [{ uri, name: uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await press(/Restore from a backup/);
}

test('acceptance 10: a shared backup brings records and notifications to a new phone', async () => {
  const old = await openTestAppFrom(household, NOW);
  await openSettings(old);
  await press(/Back up now/);
  await waitFor(() =>
    expect(old.runtime.settings.getState().lastBackupAt).toBe(old.device.moment.now),
  );
  const name = 'reminders-backup-2027-01-06.json';
  expect(shareAsync).toHaveBeenCalledWith(name, expect.objectContaining({ UTI: 'public.json' }));
  const alertsOf = ({ device }: TestApp) => (device.notifier as MemoryNotifier).items();
  screen.unmount();

  const fresh = await openTestApp(NOW);
  await openSettings(fresh);
  await pick(name);
  expect(await screen.findByText(/Reminders: 20.*Photos and PDFs are not in a/s)).toBeOnTheScreen();
  await press('Replace and restore');
  expect(alertsOf(old).length).toBeGreaterThan(10);
  await waitFor(() => expect(alertsOf(fresh)).toEqual(alertsOf(old)));
  expect(await fresh.read(readTrackedReminders)).toEqual(await old.read(readTrackedReminders));
});

test('a file over 128 MB is refused unread, and a failed share is not counted as a backup', async () => {
  const app = await openTestApp(NOW);
  await openSettings(app);
  const text = jest.fn();
  mockFiles.set('film.mp4', { size: 128 * 2 ** 20 + 1, text });
  await pick('film.mp4');
  expect(await screen.findByText(/larger than 128 MB/)).toBeOnTheScreen();
  expect(text).not.toHaveBeenCalled();
  await press('OK');

  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No space left'));
  await press(/Back up now/);
  expect(await screen.findByText('No backup was made')).toBeOnTheScreen();
  await press('OK');
  expect(app.runtime.settings.getState().lastBackupAt).toBeNull();
});

test('feedback shares the text and the version, and nothing else', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const app = await openTestApp(NOW);
  await openSettings(app);
  await press(/Send feedback/);
  await press('Share');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Your feedback'), 'Add a widget');
  await press('Share');
  const message = `Add a widget\n\nVersion ${app.runtime.appVersion}`;
  await waitFor(() => expect(share.mock.calls).toEqual([[{ message }]]));
});
