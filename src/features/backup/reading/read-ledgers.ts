import { debtStatusOf } from '@/entities/debt';
import { type DateKey, type Instant, startOfDay } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import type { BackupRecords } from '../model';
import { type FileContent, readList, referenceTo } from './lists';

export function readGarage(
  file: FileContent,
  exportedAt: Instant,
): Pick<BackupRecords, 'vehicles' | 'serviceLogs' | 'distanceServices'> {
  const vehicles = readList(file, 'vehicles', (vehicle) => ({
    ...vehicle,
    createdAt: vehicle.createdAt ?? exportedAt,
  }));
  const vehicleOf = referenceTo('vehicleId', vehicles);
  const ofVehicle = <List extends 'serviceLogs' | 'distanceServices'>(list: List) =>
    readList(file, list, (record, refuse) => {
      vehicleOf(record.vehicleId, refuse);
      return record;
    });
  return {
    vehicles,
    serviceLogs: ofVehicle('serviceLogs'),
    distanceServices: ofVehicle('distanceServices'),
  };
}

export function readRent(file: FileContent): Pick<BackupRecords, 'tenants' | 'rentEntries'> {
  const tenants = readList(file, 'tenants', (tenant, refuse) =>
    tenant.endMonth !== null && tenant.endMonth < tenant.startMonth ? refuse('endsFirst') : tenant,
  );
  const tenantOf = referenceTo('tenantId', tenants);
  const months = new Set<string>();
  const rentEntries = readList(file, 'rentEntries', (entry, refuse) => {
    const key = entry.month + tenantOf(entry.tenantId, refuse).id;
    if (months.has(key)) refuse('sameMonth', { value: entry.month });
    months.add(key);
    return entry;
  });
  return { tenants, rentEntries };
}

/** A debt's payments decide whether it is settled, whatever its status says. */
export function readDebts(
  file: FileContent,
  zone: string,
): Pick<BackupRecords, 'debts' | 'debtPayments'> {
  const filed = readList(file, 'debts', (debt) => debt);
  const debtOf = referenceTo('debtId', filed);
  const paid = new Map<string, Amount>();
  const lastPaidOn = new Map<string, DateKey>();

  const debtPayments = readList(file, 'debtPayments', (payment, refuse) => {
    const { id, principal } = debtOf(payment.debtId, refuse);
    const total = (paid.get(id) ?? 0) + payment.amount;
    if (total > principal) refuse('overpaid');
    paid.set(id, total);
    if (payment.date > (lastPaidOn.get(id) ?? '')) lastPaidOn.set(id, payment.date);
    return payment;
  });
  const debts = filed.map((debt): BackupRecords['debts'][number] =>
    debtStatusOf(debt.principal, paid.get(debt.id) ?? 0) === 'open'
      ? { ...debt, status: 'open', settledAt: null }
      : {
          ...debt,
          status: 'settled',
          settledAt: debt.settledAt ?? startOfDay(lastPaidOn.get(debt.id) ?? debt.startDate, zone),
        },
  );
  return { debts, debtPayments };
}
