import fc from 'fast-check';

import {
  addVehicle,
  correctOdometer,
  deleteServiceLog,
  readMonthlyExpenses,
  readServiceLogs,
  readServiceStandings,
  readSpentThisYear,
  readVehicle,
  saveDistanceService,
  saveServiceLog,
  type ServiceLogDraft,
  updateOdometer,
} from '@/entities/vehicle';
import { deleteOwner, readLinkedReminders } from '@/features/ledger-records';
import { sumBy } from '@/shared/collections';
import { addDays } from '@/shared/time';
import { expiring } from '~tests/support/drafts';
import { openTestApp } from '~tests/support/test-app';

async function openGarage() {
  const app = await openTestApp({ now: '2027-01-06T08:00' });
  const vehicleId = await app.write((writing) =>
    addVehicle(writing, { name: 'Swift', regNumber: '', odometerKm: 0 }),
  );
  const oil = { vehicleId, name: 'Oil', intervalKm: 5000, lastServiceKm: 10_000, warnKm: 500 };
  await app.write((writing) => saveDistanceService(writing, { ...oil, id: 'oil' }));
  const entry = { vehicleId, date: '2027-01-06', type: 'Oil', cost: 0, notes: '' };
  return {
    ...app,
    vehicleId,
    oil,
    drive: (km: number) => app.write((writing) => updateOdometer(writing, vehicleId, km)),
    correct: (km: number) => app.write((writing) => correctOdometer(writing, vehicleId, km)),
    log: (changes: Partial<ServiceLogDraft>) =>
      app.write((writing) =>
        saveServiceLog(writing, { ...entry, odometerKm: null, serviceIds: [], ...changes }),
      ),
    odometer: async () => (await app.read((job) => readVehicle(job, vehicleId)))?.odometerKm,
    standing: async () => (await app.read(readServiceStandings))[0]!,
  };
}

test.each([
  [14_499, 501, 'fine'],
  [14_500, 500, 'due'],
  [14_999, 1, 'due'],
  [15_000, 0, 'overdue'],
  [15_250, -250, 'overdue'],
])('at %i km, %i km remain and the service is %s', async (km, remainingKm, status) => {
  const garage = await openGarage();
  await garage.drive(km);
  expect(await garage.standing()).toMatchObject({ remainingKm, status });
});

test('a lower reading is refused, and the same one is not', async () => {
  const garage = await openGarage();
  await expect(garage.drive(9999)).rejects.toThrow('garage.refusal.lowerReading');
  await garage.drive(10_000);
  expect(await garage.odometer()).toBe(10_000);
});

test('a service that would always be due is refused', async () => {
  const { write, oil } = await openGarage();
  await expect(
    write((writing) => saveDistanceService(writing, { ...oil, intervalKm: 500 })),
  ).rejects.toThrow('garage.refusal.alwaysDue');
});

test('logging a service restarts its count, and an older one moves nothing back', async () => {
  const garage = await openGarage();
  await garage.log({ odometerKm: 14_800, serviceIds: ['oil'] });
  await garage.log({ odometerKm: 5000, date: '2025-01-01', serviceIds: ['oil'] });
  await garage.log({ odometerKm: 15_000, type: 'Fuel' });
  expect(await garage.odometer()).toBe(15_000);
  expect(await garage.standing()).toMatchObject({ remainingKm: 4800 });
});

test('a log entry needs a past date, and a reading if it restarts a count', async () => {
  const garage = await openGarage();
  await expect(garage.log({ date: '2027-01-07' })).rejects.toThrow('ledgers.futureDate');
  await expect(garage.log({ serviceIds: ['oil'] })).rejects.toThrow('garage.refusal.noReading');
  expect(await garage.read(readServiceLogs)).toEqual([]);
});

test('mending the entry that began a count mends the count', async () => {
  const garage = await openGarage();
  await garage.log({ id: 'entry', odometerKm: 14_800, serviceIds: ['oil'] });
  await garage.log({ id: 'entry', odometerKm: 14_300, serviceIds: ['oil'] });
  expect((await garage.standing()).service.lastServiceKm).toBe(14_300);
  expect(await garage.read(readServiceLogs)).toHaveLength(1);
});

test('a corrected typo silences no service, and stays corrected', async () => {
  const garage = await openGarage();
  await garage.log({ id: 'entry', odometerKm: 146_000, serviceIds: ['oil'] });
  await garage.correct(14_600);
  await garage.log({ id: 'entry', odometerKm: 146_000, cost: 90_000 });
  expect(await garage.odometer()).toBe(14_600);
  expect(await garage.standing()).toMatchObject({ remainingKm: 5000 });
});

test('monthly expenses add up to the log entries behind them', async () => {
  const day = fc.integer({ min: 0, max: 400 }).map((ago) => addDays('2027-01-06', -ago));
  const entries = fc.array(fc.record({ date: day, cost: fc.nat(999_999_999) }), { maxLength: 12 });
  const property = fc.asyncProperty(entries, day, day, async (drawn, from, to) => {
    const garage = await openGarage();
    for (const entry of [{ date: '2026-06-01', cost: 1, id: 'slip' }, ...drawn]) {
      await garage.log(entry);
    }
    const slip = (await garage.read(readServiceLogs)).find(({ id }) => id === 'slip')!;
    await garage.write((writing) => deleteServiceLog(writing, slip));

    const spent = (first: string, last: string) =>
      sumBy(drawn, ({ date, cost }) => (date >= first && date <= last ? cost : 0));
    const months = await garage.read((job) => readMonthlyExpenses(job, { range: { from, to } }));
    expect(sumBy(months, ({ total }) => total)).toBe(spent(from, to));
    expect(await garage.read(readSpentThisYear)).toBe(spent('2027-01-01', '2027-12-31'));
    expect(await garage.read((job) => readMonthlyExpenses(job, { vehicleId: 'other' }))).toEqual(
      [],
    );
  });
  await fc.assert(property, { numRuns: 25 });
});

test.each(['delete', 'unlink'] as const)(
  'deleting a vehicle can %s its reminders',
  async (fate) => {
    const garage = await openGarage();
    const { vehicleId, read, tracked } = garage;
    const linked = await garage.add(expiring('2027-03-01', { vehicleId }));
    const other = await garage.add(expiring('2027-03-01'));
    await garage.log({ cost: 100 });
    expect(await read((job) => readLinkedReminders(job, 'vehicleId', vehicleId))).toHaveLength(1);

    await garage.write((job) => deleteOwner(job, { field: 'vehicleId', id: vehicleId }, fate));
    expect((await tracked(linked))?.reminder.vehicleId).toBe(fate === 'unlink' ? null : undefined);
    expect(await tracked(other)).toBeDefined();
    expect(await read(readServiceLogs)).toEqual([]);
    await expect(garage.drive(20_000)).rejects.toThrow('garage.gone');
  },
);
