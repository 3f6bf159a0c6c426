import { CATEGORY_LOOKS } from '@/entities/reminder/ui';
import type { Wording } from '@/shared/i18n';
import { openScreen } from '@/shared/navigation';
import type { ItemRowProps } from '@/shared/ui';

import type { SearchRecord } from '../records';

type LedgerLook = Pick<ItemRowProps, 'icon' | 'tone' | 'value' | 'valueDetail' | 'onPress'> & {
  facts: (string | null)[];
};

export function ledgerLookOf(
  record: Exclude<SearchRecord, { kind: 'reminder' }>,
  isEnded: boolean,
  { t, format }: Wording,
): LedgerLook {
  switch (record.kind) {
    case 'vehicle':
      return {
        ...CATEGORY_LOOKS.vehicle,
        facts: [record.vehicle.regNumber],
        onPress: () => openScreen('VehicleDetail', { vehicleId: record.id }),
      };
    case 'serviceLog':
      return {
        ...CATEGORY_LOOKS.vehicle,
        icon: 'construct',
        facts: [format.date(record.log.date, 'dayMonthYear'), record.vehicleName],
        value: format.money(record.log.cost),
        onPress: () => openScreen('VehicleDetail', { vehicleId: record.log.vehicleId }),
      };
    case 'tenant':
      return {
        ...CATEGORY_LOOKS.rental,
        facts: [t('search.monthlyRent', { amount: format.money(record.tenant.monthlyRent) })],
        valueDetail: isEnded && t('reminder.state.ended'),
        onPress: () => openScreen('TenantLedger', { tenantId: record.id }),
      };
    case 'debt': {
      const { debt, outstanding } = record.balance;
      return {
        icon: 'cash',
        tone: 'teal',
        facts: [
          t(`debts.direction.${debt.direction}`),
          debt.dueDate && t('ledgers.due', { date: format.date(debt.dueDate, 'dayMonthYear') }),
        ],
        value: format.money(isEnded ? debt.principal : outstanding),
        valueDetail: isEnded && t('debts.status.settled'),
        onPress: () => openScreen('DebtDetail', { debtId: record.id }),
      };
    }
  }
}
