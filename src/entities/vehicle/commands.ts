import { and, eq, gt, lt, or } from 'drizzle-orm';

import { Refusal } from '@/shared/i18n';
import { isAmong, type Writing } from '@/shared/services/database';
import { newId } from '@/shared/services/ids';
import { type Instant, todayOf } from '@/shared/time';

import { readVehicle } from './queries';
import {
  type DistanceService,
  distanceServices,
  type ServiceLog,
  serviceLogs,
  type Vehicle,
  vehicles,
  VEHICLES_TOPIC,
} from './tables';

export type VehicleDraft = Pick<Vehicle, 'name' | 'regNumber' | 'odometerKm'>;

/** With an `id` it replaces that record. */
export type DistanceServiceDraft = Omit<DistanceService, 'id' | 'hiddenUntil'> & { id?: string };

export interface ServiceLogDraft extends Omit<ServiceLog, 'id'> {
  id?: string;
  /** The distance services that were done, whose counts restart at the entry's reading. */
  serviceIds: string[];
}

async function vehicleToChange(writing: Writing, id: string): Promise<Vehicle> {
  const vehicle = await readVehicle(writing, id);
  if (!vehicle) throw new Refusal('garage.gone');
  writing.touch(VEHICLES_TOPIC, id);
  return vehicle;
}

async function raiseOdometer(writing: Writing, id: string, odometerKm: number): Promise<void> {
  await writing.sql
    .update(vehicles)
    .set({ odometerKm })
    .where(and(eq(vehicles.id, id), lt(vehicles.odometerKm, odometerKm)));
}

export async function addVehicle(writing: Writing, draft: VehicleDraft): Promise<string> {
  const id = newId();
  await writing.sql.insert(vehicles).values({ ...draft, id, createdAt: writing.moment.now });
  writing.touch(VEHICLES_TOPIC, id);
  return id;
}

export async function renameVehicle(
  writing: Writing,
  id: string,
  { name, regNumber }: Pick<Vehicle, 'name' | 'regNumber'>,
): Promise<void> {
  await vehicleToChange(writing, id);
  await writing.sql.update(vehicles).set({ name, regNumber }).where(eq(vehicles.id, id));
}

/** Its log and its distance services go with it. */
export async function deleteVehicle(writing: Writing, id: string): Promise<void> {
  await writing.sql.delete(vehicles).where(eq(vehicles.id, id));
  writing.touch(VEHICLES_TOPIC, id);
}

export async function updateOdometer(writing: Writing, id: string, km: number): Promise<void> {
  const { odometerKm } = await vehicleToChange(writing, id);
  if (km < odometerKm) throw new Refusal('garage.refusal.lowerReading', { km: odometerKm });
  await raiseOdometer(writing, id, km);
}

/** Mends a typo. A count that began past the true reading would stay silent, so it comes down too. */
export async function correctOdometer(writing: Writing, id: string, km: number): Promise<void> {
  await vehicleToChange(writing, id);
  await writing.sql.update(vehicles).set({ odometerKm: km }).where(eq(vehicles.id, id));
  await writing.sql
    .update(distanceServices)
    .set({ lastServiceKm: km })
    .where(and(eq(distanceServices.vehicleId, id), gt(distanceServices.lastServiceKm, km)));
}

export async function saveDistanceService(
  writing: Writing,
  { id = newId(), ...service }: DistanceServiceDraft,
): Promise<void> {
  await vehicleToChange(writing, service.vehicleId);
  if (service.warnKm >= service.intervalKm) throw new Refusal('garage.refusal.alwaysDue');
  await writing.sql
    .insert(distanceServices)
    .values({ ...service, id })
    .onConflictDoUpdate({ target: distanceServices.id, set: service });
  await raiseOdometer(writing, service.vehicleId, service.lastServiceKm);
}

export async function deleteDistanceService(
  writing: Writing,
  { id, vehicleId }: DistanceService,
): Promise<void> {
  await writing.sql.delete(distanceServices).where(eq(distanceServices.id, id));
  writing.touch(VEHICLES_TOPIC, vehicleId);
}

/** Keeps it off Home until that instant. Null brings it back. */
export async function hideDistanceService(
  writing: Writing,
  { id, vehicleId }: DistanceService,
  hiddenUntil: Instant | null,
): Promise<void> {
  await writing.sql
    .update(distanceServices)
    .set({ hiddenUntil })
    .where(eq(distanceServices.id, id));
  writing.touch(VEHICLES_TOPIC, vehicleId);
}

export async function saveServiceLog(
  writing: Writing,
  { id = newId(), serviceIds, ...entry }: ServiceLogDraft,
): Promise<void> {
  const { vehicleId, odometerKm } = entry;
  await vehicleToChange(writing, vehicleId);
  if (entry.date > todayOf(writing.moment)) throw new Refusal('ledgers.futureDate');
  if (odometerKm === null && serviceIds.length > 0) throw new Refusal('garage.refusal.noReading');

  const [before] = await writing.sql.select().from(serviceLogs).where(eq(serviceLogs.id, id));
  await writing.sql
    .insert(serviceLogs)
    .values({ ...entry, id })
    .onConflictDoUpdate({ target: serviceLogs.id, set: entry });
  if (odometerKm === null) return;

  const readingBefore = before?.odometerKm ?? null;
  // An unchanged reading must not undo a correction made since.
  if (odometerKm !== readingBefore) await raiseOdometer(writing, vehicleId, odometerKm);
  // Catching up on an old service moves no count back; mending the entry that began one does.
  const { lastServiceKm } = distanceServices;
  const isBehind = lt(lastServiceKm, odometerKm);
  await writing.sql
    .update(distanceServices)
    .set({ lastServiceKm: odometerKm, hiddenUntil: null })
    .where(
      and(
        isAmong(distanceServices.id, serviceIds),
        readingBefore === null ? isBehind : or(isBehind, eq(lastServiceKm, readingBefore)),
      ),
    );
}

export async function deleteServiceLog(
  writing: Writing,
  { id, vehicleId }: ServiceLog,
): Promise<void> {
  await writing.sql.delete(serviceLogs).where(eq(serviceLogs.id, id));
  writing.touch(VEHICLES_TOPIC, vehicleId);
}
