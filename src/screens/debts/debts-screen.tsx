import type { ReactElement } from 'react';

import {
  DEBT_DIRECTIONS,
  type DebtBalance,
  DEBTS_TOPIC,
  openDebtTotalsOf,
  readDebtBalances,
} from '@/entities/debt';
import { RecordsScreen, SectionedList, sectionOf } from '@/features/ledger-records/ui';
import { debtForm, DebtRow } from '@/features/repay-debts/ui';
import { groupBy } from '@/shared/collections';
import { useStored, useWording } from '@/shared/hooks';
import { HeadlineCard, TileRow } from '@/shared/ui';

function Debts({ balances }: { balances: DebtBalance[] }): ReactElement {
  const { t, format } = useWording();
  const totals = openDebtTotalsOf(balances);
  const groups = groupBy(balances, ({ debt }) =>
    debt.status === 'open' ? debt.direction : debt.status,
  );
  const sections = [...DEBT_DIRECTIONS, 'settled' as const].map((group) =>
    sectionOf({
      type: group,
      title: t(group === 'settled' ? 'debts.status.settled' : `debts.direction.${group}`),
      items: groups.get(group) ?? [],
      keyOf: ({ debt }) => debt.id,
      render: (balance) => <DebtRow balance={balance} />,
    }),
  );
  return (
    <SectionedList sections={sections}>
      <HeadlineCard
        caption={t('debts.openDebts')}
        figure={format.number(balances.length - (groups.get('settled')?.length ?? 0))}
      />
      <TileRow
        tiles={DEBT_DIRECTIONS.map((direction) => ({
          caption: t(`debts.total.${direction}`),
          figure: format.money(totals[direction]),
        }))}
      />
    </SectionedList>
  );
}

export function DebtsScreen(): ReactElement {
  const { t } = useWording();
  const query = useStored({ key: ['debts'], topics: [DEBTS_TOPIC], read: readDebtBalances });
  return (
    <RecordsScreen
      title={t('debts.title')}
      query={query}
      isEmpty={(balances) => balances.length === 0}
      whenEmpty={{ icon: 'cash', title: t('debts.empty.title'), message: t('debts.empty.help') }}
      add={{ label: t('debts.debt.add'), form: debtForm() }}
    >
      {(balances) => <Debts balances={balances} />}
    </RecordsScreen>
  );
}
