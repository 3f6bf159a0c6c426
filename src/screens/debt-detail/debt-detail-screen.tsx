import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  type DebtBalance,
  type DebtPayment,
  DEBTS_TOPIC,
  readDebtBalance,
  readDebtPayments,
  settleDebt,
} from '@/entities/debt';
import {
  RecordScreen,
  SectionedList,
  sectionOf,
  useLedgerActions,
} from '@/features/ledger-records/ui';
import { DebtDueDate, debtForm, debtPaymentForm } from '@/features/repay-debts/ui';
import { useStored, useWording } from '@/shared/hooks';
import type { ScreenProps } from '@/shared/navigation';
import { askToConfirm, Button, HeadlineCard, ItemRow, Text, TileRow } from '@/shared/ui';

interface Repayment {
  balance: DebtBalance;
  payments: DebtPayment[];
}

function DebtParts({ balance, payments }: Repayment): ReactElement {
  const { t, format } = useWording();
  const { openForm, offerEditing, save } = useLedgerActions();
  const { debt, paid, outstanding } = balance;
  const isOpen = debt.status === 'open';

  const settle = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: t('debts.settle.title'),
      message: t('debts.settle.message', { amount: format.money(outstanding) }),
      label: t('debts.settle.action'),
      look: 'accent',
    });
    if (isConfirmed) await save((writing) => settleDebt(writing, debt.id));
  };

  const history = sectionOf({
    type: 'payment',
    title: t('debts.payment.history'),
    whenEmpty: t('debts.payment.empty'),
    items: payments,
    keyOf: ({ id }) => id,
    render: (payment) => (
      <ItemRow
        testID="payment-row"
        icon="cash"
        tone="good"
        title={format.date(payment.date, 'dayMonthYear')}
        detail={payment.note}
        value={format.money(payment.amount)}
        onPress={() => openForm(debtPaymentForm(balance, payment))}
        onLongPress={() => offerEditing(debtPaymentForm(balance, payment))}
      />
    ),
  });

  return (
    <SectionedList sections={[history]}>
      <HeadlineCard
        caption={t(`debts.total.${debt.direction}`)}
        figure={format.money(outstanding)}
        note={t(`debts.status.${debt.status}`)}
        tone={isOpen ? 'accent' : 'good'}
      >
        <Text size="small" tone="soft">
          {t(`debts.since.${debt.direction}`, {
            date: format.date(debt.startDate, 'dayMonthYear'),
          })}
          <DebtDueDate debt={debt} />
        </Text>
      </HeadlineCard>
      <TileRow
        tiles={[
          { caption: t(`debts.direction.${debt.direction}`), figure: format.money(debt.principal) },
          { caption: t('debts.repaid'), figure: format.money(paid) },
        ]}
      />
      {isOpen && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            className="max-w-full grow"
            label={t('debts.payment.add')}
            onPress={() => openForm(debtPaymentForm(balance))}
          />
          <Button
            className="max-w-full grow"
            look="tinted"
            label={t('debts.settle.action')}
            onPress={settle}
          />
        </View>
      )}
    </SectionedList>
  );
}

export function DebtDetailScreen({ route }: ScreenProps<'DebtDetail'>): ReactElement {
  const { t } = useWording();
  const { debtId } = route.params;
  const query = useStored({
    key: ['debt', debtId],
    topics: [DEBTS_TOPIC],
    async read(reading) {
      const balance = await readDebtBalance(reading, debtId);
      return balance && { balance, payments: await readDebtPayments(reading, debtId) };
    },
  });
  return (
    <RecordScreen
      query={query}
      whenGone={t('debts.gone')}
      titleOf={({ balance }) => balance.debt.party}
      formOf={({ balance }) => debtForm(balance.debt)}
    >
      {(repayment) => <DebtParts {...repayment} />}
    </RecordScreen>
  );
}
