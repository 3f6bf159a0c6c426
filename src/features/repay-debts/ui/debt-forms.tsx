import { z } from 'zod';

import {
  type Debt,
  DEBT_DIRECTIONS,
  DEBT_LIMITS,
  type DebtBalance,
  type DebtPayment,
  deleteDebt,
  deleteDebtPayment,
  saveDebt,
  saveDebtPayment,
} from '@/entities/debt';
import { type LedgerForm, planForm } from '@/features/ledger-records/ui';
import { openScreen } from '@/shared/navigation';
import { AmountField, Bound, DateField, PillSwitch, showToast, Text, TextField } from '@/shared/ui';

export const debtForm =
  (debt?: Debt): LedgerForm =>
  ({ t, format, rule, today }) =>
    planForm({
      title: t(debt ? 'debts.debt.edit' : 'debts.debt.add'),
      rules: z.object({
        direction: z.enum(DEBT_DIRECTIONS),
        party: rule.text(DEBT_LIMITS.partyLength),
        principal: rule.positiveAmount(),
        startDate: rule.date(),
        dueDate: rule.optional(rule.date()),
      }),
      initial: {
        direction: debt?.direction ?? 'lent',
        party: debt?.party ?? '',
        principal: debt ? format.typedAmount(debt.principal) : '',
        startDate: debt?.startDate ?? today,
        dueDate: debt?.dueDate ?? '',
      },
      fields: ({ control }, { direction }) => (
        <>
          <Bound
            as={PillSwitch}
            control={control}
            name="direction"
            label={t('debts.debt.direction')}
            choices={DEBT_DIRECTIONS.map((value) => ({
              value,
              label: t(`debts.direction.${value}`),
            }))}
          />
          <Bound
            as={TextField}
            control={control}
            name="party"
            label={t(`debts.party.${direction}`)}
            autoCapitalize="words"
          />
          <Bound as={AmountField} control={control} name="principal" label={t('ledgers.amount')} />
          <Bound as={DateField} control={control} name="startDate" label={t('ledgers.date')} />
          <Bound
            as={DateField}
            control={control}
            name="dueDate"
            label={t('debts.debt.dueDate')}
            hint={t('ledgers.optional')}
          />
        </>
      ),
      write: (writing, values) => saveDebt(writing, { ...values, id: debt?.id }),
      refusals: {
        'debts.refusal.belowPaid': 'principal',
        'debts.refusal.dueBeforeStart': 'dueDate',
      },
      onSaved: (debtId) => !debt && openScreen('DebtDetail', { debtId }),
      removal: debt && {
        name: debt.party,
        consequence: t('debts.debt.deleted'),
        write: (writing) => deleteDebt(writing, debt.id),
      },
    });

export const debtPaymentForm =
  ({ debt, outstanding }: DebtBalance, payment?: DebtPayment): LedgerForm =>
  ({ t, format, rule, today }) =>
    planForm({
      title: t(payment ? 'debts.payment.edit' : 'debts.payment.add'),
      rules: z.object({
        amount: rule.positiveAmount(),
        date: rule.date(),
        note: rule.optionalText(DEBT_LIMITS.noteLength),
      }),
      initial: {
        amount: format.typedAmount(payment?.amount ?? outstanding),
        date: payment?.date ?? today,
        note: payment?.note ?? '',
      },
      fields: ({ control }) => (
        <>
          <Text tone="soft">
            {t('debts.payment.context', { party: debt.party, amount: format.money(outstanding) })}
          </Text>
          <Bound
            as={AmountField}
            control={control}
            name="amount"
            label={t('ledgers.amount')}
            selectTextOnFocus
          />
          <Bound as={DateField} control={control} name="date" label={t('ledgers.date')} />
          <Bound as={TextField} control={control} name="note" label={t('ledgers.note')} />
        </>
      ),
      write: (writing, values) =>
        saveDebtPayment(writing, { ...values, id: payment?.id, debtId: debt.id }),
      refusals: { 'debts.refusal.overpaid': 'amount', 'ledgers.futureDate': 'date' },
      onSaved(left) {
        const isNewlySettled = left === 0 && outstanding > 0;
        if (isNewlySettled) showToast({ message: t('debts.settle.done', { party: debt.party }) });
      },
      removal: payment && {
        name: format.money(payment.amount),
        consequence: t('debts.payment.deleted'),
        write: (writing) => deleteDebtPayment(writing, payment),
      },
    });
