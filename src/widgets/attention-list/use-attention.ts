import type { UseQueryResult } from '@tanstack/react-query';

import type { DebtBalance } from '@/entities/debt';
import {
  type AttentionItem,
  attentionList,
  readTrackedReminders,
  REMINDERS_TOPIC,
} from '@/entities/reminder';
import type { ServiceStanding } from '@/entities/vehicle';
import { CLOCK_TOPIC, useStored } from '@/shared/hooks';
import type { Instant } from '@/shared/time';

import { LEDGER_TOPICS, type LedgerRows, readLedgerRows } from './ledger-rows';

export interface Attention {
  reminders: AttentionItem[];
  hasAnyReminder: boolean;
  /** Due by distance. A vehicle that is due by date has its reminder's row. */
  services: ServiceStanding[];
  debts: DebtBalance[];
  ledgers: LedgerRows;
}

export const useAttention = (): UseQueryResult<Attention> =>
  useStored({
    key: ['attention'],
    topics: [REMINDERS_TOPIC, CLOCK_TOPIC, ...LEDGER_TOPICS],
    async read(reading) {
      const tracked = await readTrackedReminders(reading);
      const ledgers = await readLedgerRows(reading);
      const isShown = ({ hiddenUntil }: { hiddenUntil: Instant | null }): boolean =>
        (hiddenUntil ?? 0) <= reading.moment.now;
      return {
        reminders: attentionList(tracked.values(), reading.moment),
        hasAnyReminder: tracked.size > 0,
        services: ledgers.standings.filter(
          ({ status, service }) => status !== 'fine' && isShown(service),
        ),
        debts: ledgers.openDebts.filter(({ debt }) => isShown(debt)),
        ledgers,
      };
    },
  });
