import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { canOpenURL, openURL } from 'expo-linking';
import { Share } from 'react-native';

import { saveDebt } from '@/entities/debt';
import { addTenant } from '@/entities/tenant';
import { addVehicle, saveDistanceService } from '@/entities/vehicle';
import { expiring } from '~tests/support/drafts';
import { renderApp } from '~tests/support/render-app';
import { openTestApp } from '~tests/support/test-app';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

const openApp = () => openTestApp({ now: '2027-01-06T08:00' });
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const openTab = async (name: string) => fireEvent.press(await screen.findByRole('tab', { name }));

test('a vehicle is on Home by date and distance, is serviced, and is deleted', async () => {
  const app = await openApp();
  const vehicleId = await app.write((writing) =>
    addVehicle(writing, { name: 'Swift', regNumber: '', odometerKm: 14_600 }),
  );
  const oil = { vehicleId, name: 'Oil', intervalKm: 5000, lastServiceKm: 10_000, warnKm: 500 };
  await app.write((writing) => saveDistanceService(writing, oil));
  await app.add(expiring('2027-01-11', { title: 'Insurance', vehicleId }));
  await renderApp(app);

  expect(await screen.findByText('Expires in 5 days · Swift')).toBeOnTheScreen();
  await press('Done: Swift · Oil');
  await press('Save');
  await waitFor(() => expect(screen.queryByText('Swift · Oil')).not.toBeOnTheScreen());

  await openTab('Garage');
  fireEvent.press(await screen.findByText(/Insurance · Expires in 5 days\sOil · 5,000 km left/));
  expect(await screen.findByText('6 Jan 2027 · 14,600 km')).toBeOnTheScreen();

  await press('Edit');
  await press('Delete');
  // A dialog has a window of its own on a phone; here the open sheet is taken to cover it.
  fireEvent.press(
    await screen.findByText('Delete and unlink reminders', { includeHiddenElements: true }),
  );
  await screen.findByText('No vehicles yet');
  await openTab('Home');
  expect(await screen.findByText('Expires in 5 days')).toBeOnTheScreen();
});

test('Send reminder opens WhatsApp where it is installed, and else the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const app = await openApp();
  const tenancy = { monthlyRent: 1_000_000, startMonth: '2027-01', endMonth: null, dueDay: 5 };
  await app.write((job) => addTenant(job, { name: 'Flat 2B', phone: '919876543210', ...tenancy }));
  await renderApp(app);
  await openTab('Rent');
  fireEvent.press(await screen.findByText('Flat 2B'));
  const message =
    'Hello Flat 2B, this is a friendly reminder that rent of ₹10,000 is pending for January 2027. Thank you.';

  jest.mocked(canOpenURL).mockResolvedValue(false);
  await press('Send reminder');
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
  expect(openURL).not.toHaveBeenCalled();

  jest.mocked(canOpenURL).mockResolvedValue(true);
  jest.mocked(openURL).mockResolvedValue(true);
  await press('Send reminder');
  const link = `https://wa.me/919876543210?text=${encodeURIComponent(message)}`;
  await waitFor(() => expect(openURL).toHaveBeenCalledWith(link));
  expect(share).toHaveBeenCalledTimes(1);
});

test('a debt is reached from Home, and Settle records what remains', async () => {
  const app = await openApp();
  const dates = { startDate: '2026-11-01', dueDate: null };
  await app.write((writing) =>
    saveDebt(writing, { party: 'Bank', direction: 'borrowed', principal: 500_000, ...dates }),
  );
  await renderApp(app);
  await press('See all debts');
  await screen.findByText('Owed to you');
  fireEvent.press(screen.getByText('You owe ₹5,000'));
  await press('Settle');
  await screen.findByText('A final payment of ₹5,000 is recorded for today.');
  fireEvent.press(screen.getAllByRole('button', { name: 'Settle' }).pop()!);
  expect(await screen.findByText('Settled')).toBeOnTheScreen();
  expect(screen.getAllByTestId('payment-row')).toHaveLength(1);
});
