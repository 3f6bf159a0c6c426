import { type DebtBalance, readDebtBalances } from '@/entities/debt';
import { CATEGORIES, type TrackedReminder, type TrackedReminders } from '@/entities/reminder';
import { readTenants, type Tenant } from '@/entities/tenant';
import {
  type DistanceService,
  distanceServices,
  readVehicles,
  type ServiceLog,
  serviceLogs,
  type Vehicle,
} from '@/entities/vehicle';
import { groupBy } from '@/shared/collections';
import { type Language, translator } from '@/shared/i18n';
import type { Querying } from '@/shared/services/database';

import type { Role, SearchText } from './matching/passage';

/** Anything that a search can find. */
export type SearchRecord = { id: string; title: string } & (
  | { kind: 'reminder'; tracked: TrackedReminder; ownerNames: string[] }
  | { kind: 'vehicle'; vehicle: Vehicle }
  | { kind: 'serviceLog'; log: ServiceLog; vehicleName: string }
  | { kind: 'tenant'; tenant: Tenant }
  | { kind: 'debt'; balance: DebtBalance }
);

export interface LedgerRecords {
  vehicles: Vehicle[];
  services: DistanceService[];
  logs: ServiceLog[];
  tenants: Tenant[];
  debts: DebtBalance[];
}

export const readLedgerRecords = async (querying: Querying): Promise<LedgerRecords> => ({
  vehicles: await readVehicles(querying),
  services: await querying.sql.select().from(distanceServices),
  logs: await querying.sql.select().from(serviceLogs),
  tenants: await readTenants(querying),
  debts: await readDebtBalances(querying),
});

/** A backup may give records of different kinds the same id. */
export const keyOfRecord = ({ kind, id }: SearchRecord): string => `${kind}:${id}`;

const namesOf = (named: { id: string; name: string }[]): Map<string | null, string> =>
  new Map(named.map(({ id, name }) => [id, name]));

export function recordsOfReminders(
  reminders: TrackedReminders,
  owners: Pick<LedgerRecords, 'vehicles' | 'tenants'>,
): Extract<SearchRecord, { kind: 'reminder' }>[] {
  const [vehicleNames, tenantNames] = [namesOf(owners.vehicles), namesOf(owners.tenants)];
  return [...reminders.values()].map((tracked) => {
    const { id, title, vehicleId, tenantId } = tracked.reminder;
    const ownerNames = [vehicleNames.get(vehicleId), tenantNames.get(tenantId)].filter(
      (name) => name !== undefined,
    );
    return { kind: 'reminder', id, title, tracked, ownerNames };
  });
}

const textsAs = (role: Role, ...texts: (string | undefined)[]): SearchText[] =>
  [...new Set(texts)].flatMap((text) => (text ? [{ role, text }] : []));

/** Every record, with what it is found by besides its title. */
export function* searchableRecords(
  reminders: TrackedReminders,
  ledgers: LedgerRecords,
  language: Language,
): Generator<[SearchRecord, SearchText[]]> {
  const vehicleNames = namesOf(ledgers.vehicles);
  const servicesOf = groupBy(ledgers.services, ({ vehicleId }) => vehicleId);
  const categoryNames = new Map(
    CATEGORIES.map((category) => [
      category,
      [language, 'en'].map((lng) => translator.t(`reminder.category.${category}`, { lng })),
    ]),
  );

  for (const record of recordsOfReminders(reminders, ledgers)) {
    const { tracked, ownerNames } = record;
    const { category, notes } = tracked.reminder;
    const details = textsAs(
      'detail',
      ...ownerNames,
      ...tracked.doses.map(({ dosage }) => dosage),
      ...(categoryNames.get(category) ?? []),
    );
    yield [record, [...details, ...textsAs('notes', notes)]];
  }
  for (const vehicle of ledgers.vehicles) {
    const services = (servicesOf.get(vehicle.id) ?? []).map(({ name }) => name);
    yield [
      { kind: 'vehicle', id: vehicle.id, title: vehicle.name, vehicle },
      [...textsAs('title', vehicle.regNumber), ...textsAs('detail', ...services)],
    ];
  }
  for (const log of ledgers.logs) {
    const vehicleName = vehicleNames.get(log.vehicleId) ?? '';
    yield [
      { kind: 'serviceLog', id: log.id, title: log.type, log, vehicleName },
      [...textsAs('detail', vehicleName), ...textsAs('notes', log.notes)],
    ];
  }
  for (const tenant of ledgers.tenants) {
    yield [
      { kind: 'tenant', id: tenant.id, title: tenant.name, tenant },
      textsAs('detail', tenant.phone && `+${tenant.phone}`),
    ];
  }
  for (const balance of ledgers.debts) {
    yield [{ kind: 'debt', id: balance.debt.id, title: balance.debt.party, balance }, []];
  }
}
