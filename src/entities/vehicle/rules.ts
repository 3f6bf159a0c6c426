import type { MonthKey } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import type { DistanceService, Vehicle } from './tables';

export const DEFAULT_WARN_KM = 500;

/** The forms and the backup reader refuse what is past these. */
export const VEHICLE_LIMITS = {
  /** Of a vehicle, of a distance service, and of the type of a log entry. */
  nameLength: 80,
  regNumberLength: 40,
  notesLength: 10_000,
  /** Of any reading or distance. An interval is at least 1. */
  km: 9_999_999,
};

export interface ServiceStanding {
  vehicle: Vehicle;
  service: DistanceService;
  /** Negative once the service is past its reading. */
  remainingKm: number;
  status: 'fine' | 'due' | 'overdue';
}

export interface MonthlyExpense {
  month: MonthKey;
  total: Amount;
}

export function serviceStandingOf(vehicle: Vehicle, service: DistanceService): ServiceStanding {
  const remainingKm = service.lastServiceKm + service.intervalKm - vehicle.odometerKm;
  const status = remainingKm <= 0 ? 'overdue' : remainingKm <= service.warnKm ? 'due' : 'fine';
  return { vehicle, service, remainingKm, status };
}

/** What is due comes first, even where a service with a shorter warning is nearer. */
export const byUrgency = (one: ServiceStanding, other: ServiceStanding): number =>
  Number(one.status === 'fine') - Number(other.status === 'fine') ||
  one.remainingKm - other.remainingKm;
