import { eq } from 'drizzle-orm';

import { debtPayments, debts, readDebtBalances } from '@/entities/debt';
import { readLedgers } from '@/entities/tenant';
import { serviceLogs, vehicles } from '@/entities/vehicle';
import type { Wording } from '@/shared/i18n';
import type { Reading } from '@/shared/services/database';
import { dateAt } from '@/shared/time';

import { money, type Sheet, sheetOf, typed } from './cells';

export async function serviceLogSheet({ sql }: Reading): Promise<Sheet> {
  const rows = await sql
    .select({ log: serviceLogs, vehicle: vehicles })
    .from(serviceLogs)
    .innerJoin(vehicles, eq(vehicles.id, serviceLogs.vehicleId))
    .orderBy(serviceLogs.date);
  return sheetOf(rows, {
    vehicle: ({ vehicle }) => typed(vehicle.name),
    regNumber: ({ vehicle }) => typed(vehicle.regNumber),
    date: ({ log }) => log.date,
    service: ({ log }) => typed(log.type),
    odometer: ({ log }) => log.odometerKm,
    cost: ({ log }) => money(log.cost),
    notes: ({ log }) => typed(log.notes),
  });
}

export async function rentSheet(reading: Reading, { t }: Wording): Promise<Sheet> {
  const rows = (await readLedgers(reading)).flatMap(({ months }) => months);
  return sheetOf(rows, {
    tenant: ({ tenant }) => typed(tenant.name),
    phone: ({ tenant }) => typed(tenant.phone && `+${tenant.phone}`),
    month: ({ month }) => month,
    dueDate: ({ dueDate }) => dueDate,
    rent: ({ due }) => money(due),
    paid: ({ paid }) => money(paid),
    outstanding: ({ pending }) => money(pending),
    status: ({ status }) => t(`rent.status.${status}`),
  });
}

export async function debtsSheet(reading: Reading, { t }: Wording): Promise<Sheet> {
  return sheetOf(await readDebtBalances(reading), {
    party: ({ debt }) => typed(debt.party),
    direction: ({ debt }) => t(`debts.direction.${debt.direction}`),
    date: ({ debt }) => debt.startDate,
    dueDate: ({ debt }) => debt.dueDate,
    amount: ({ debt }) => money(debt.principal),
    paid: ({ paid }) => money(paid),
    outstanding: ({ outstanding }) => money(outstanding),
    status: ({ debt }) => t(`debts.status.${debt.status}`),
    settledOn: ({ debt }) =>
      debt.settledAt === null ? null : dateAt(debt.settledAt, reading.moment.zone),
  });
}

export async function debtPaymentsSheet({ sql }: Reading, { t }: Wording): Promise<Sheet> {
  const rows = await sql
    .select({ payment: debtPayments, debt: debts })
    .from(debtPayments)
    .innerJoin(debts, eq(debts.id, debtPayments.debtId))
    .orderBy(debtPayments.date);
  return sheetOf(rows, {
    party: ({ debt }) => typed(debt.party),
    direction: ({ debt }) => t(`debts.direction.${debt.direction}`),
    date: ({ payment }) => payment.date,
    amount: ({ payment }) => money(payment.amount),
    notes: ({ payment }) => typed(payment.note),
  });
}
