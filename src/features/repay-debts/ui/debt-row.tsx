import type { ReactElement } from 'react';

import { type Debt, type DebtBalance, hideDebt } from '@/entities/debt';
import { useLedgerActions } from '@/features/ledger-records/ui';
import { useToday, useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { ItemRow, QuickButtons, Span } from '@/shared/ui';

import { debtForm, debtPaymentForm } from './debt-forms';

const LOOKS = {
  lent: { icon: 'arrow-up-circle', tone: 'teal' },
  borrowed: { icon: 'arrow-down-circle', tone: 'orange' },
  settled: { icon: 'checkmark-circle', tone: 'good' },
} as const;

/** " · due Thu 28 Jan" after other words in a `Text`, or nothing where no date applies. */
export function DebtDueDate({ debt }: { debt: Debt }): ReactElement | null {
  const { t, format } = useWording();
  const today = useToday();
  const { dueDate, status } = debt;
  if (dueDate === null || status === 'settled') return null;
  const isLate = dueDate < today;
  return (
    <>
      {' · '}
      <Span tone={isLate ? 'danger' : 'soft'}>
        {t(isLate ? 'ledgers.wasDue' : 'ledgers.due', { date: format.nearDate(dueDate, today) })}
      </Span>
    </>
  );
}

interface DebtRowProps {
  balance: DebtBalance;
  /** On Home the row has Done and Snooze. */
  isOnHome?: boolean;
}

export function DebtRow({ balance, isOnHome }: DebtRowProps): ReactElement {
  const { t, format } = useWording();
  const { openForm, offerEditing, hideUntilTomorrow } = useLedgerActions();
  const { debt, outstanding } = balance;
  const { id, party, direction } = debt;
  const isSettled = debt.status === 'settled';
  return (
    <ItemRow
      testID="debt-row"
      {...LOOKS[isSettled ? 'settled' : direction]}
      title={party}
      detail={
        <>
          {isSettled
            ? `${t(`debts.direction.${direction}`)} · ${format.money(debt.principal)}`
            : t(`debts.owing.${direction}`, { amount: format.money(outstanding) })}
          <DebtDueDate debt={debt} />
        </>
      }
      onPress={() => openScreen('DebtDetail', { debtId: id })}
      onLongPress={() => offerEditing(debtForm(debt))}
      actions={
        isOnHome && (
          <QuickButtons
            title={party}
            onDone={() => openForm(debtPaymentForm(balance))}
            onSnooze={() =>
              hideUntilTomorrow(party, (writing, until) => hideDebt(writing, id, until))
            }
          />
        )
      }
    />
  );
}
