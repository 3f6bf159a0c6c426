import { type DebtBalance, DEBTS_TOPIC, readOpenDebts } from '@/entities/debt';
import { readTenants, TENANTS_TOPIC } from '@/entities/tenant';
import {
  readServiceStandings,
  readVehicles,
  type ServiceStanding,
  VEHICLES_TOPIC,
} from '@/entities/vehicle';
import type { Database, Reading } from '@/shared/services/database';

export const LEDGER_TOPICS = [VEHICLES_TOPIC, TENANTS_TOPIC, DEBTS_TOPIC];

export interface LedgerRows {
  standings: ServiceStanding[];
  openDebts: DebtBalance[];
  vehicleNames: ReadonlyMap<string | null, string>;
  tenantNames: ReadonlyMap<string | null, string>;
}

const remembered = new WeakMap<Database, LedgerRows>();

const namesOf = (owners: { id: string; name: string }[]): Map<string, string> =>
  new Map(owners.map(({ id, name }) => [id, name]));

/** Kept until a ledger changes, so that answering a reminder reads none of this again. */
export async function readLedgerRows(reading: Reading): Promise<LedgerRows> {
  const { database } = reading;
  const known = remembered.get(database);
  if (known) return known;

  const [standings, openDebts, vehicles, tenants] = await Promise.all([
    readServiceStandings(reading),
    readOpenDebts(reading),
    readVehicles(reading),
    readTenants(reading),
  ]);
  const rows = {
    standings,
    openDebts,
    vehicleNames: namesOf(vehicles),
    tenantNames: namesOf(tenants),
  };
  remembered.set(database, rows);
  const stopListening = database.onChange((changes) => {
    if (!LEDGER_TOPICS.some((topic) => changes.has(topic))) return;
    remembered.delete(database);
    stopListening();
  });
  return rows;
}
