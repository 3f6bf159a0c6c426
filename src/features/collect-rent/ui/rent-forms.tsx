import { z } from 'zod';

import { correctRentMonth, recordRent, type RentMonth } from '@/entities/tenant';
import { type LedgerForm, planForm } from '@/features/ledger-records/ui';
import { AmountField, Bound, Text } from '@/shared/ui';

const rentCorrectionForm =
  ({ tenant, month, due, paid }: RentMonth): LedgerForm =>
  ({ t, format, rule }) =>
    planForm({
      title: t('rent.month.correctTitle', { month: format.month(month) }),
      rules: z.object({ due: rule.amount(), paid: rule.amount() }),
      initial: { due: format.typedAmount(due), paid: format.typedAmount(paid) },
      fields: ({ control }) => (
        <>
          <Bound as={AmountField} control={control} name="due" label={t('rent.month.due')} />
          <Bound as={AmountField} control={control} name="paid" label={t('rent.month.paid')} />
        </>
      ),
      write: (writing, figures) =>
        correctRentMonth(writing, { tenantId: tenant.id, month }, figures),
    });

export const rentPaymentForm =
  (rentMonth: RentMonth): LedgerForm =>
  ({ t, format, rule }) => {
    const { tenant, month, due, paid, pending } = rentMonth;
    return planForm({
      title: format.month(month),
      rules: z.object({ amount: rule.positiveAmount() }),
      initial: { amount: pending > 0 ? format.typedAmount(pending) : '' },
      fields: ({ control }) => (
        <>
          <Text tone="soft">
            {t('rent.month.soFar', { paid: format.money(paid), due: format.money(due) })}
          </Text>
          <Bound
            as={AmountField}
            control={control}
            name="amount"
            label={t('ledgers.amount')}
            selectTextOnFocus
          />
        </>
      ),
      saveLabel: t('rent.month.record'),
      write: (writing, { amount }) => recordRent(writing, { tenantId: tenant.id, month }, amount),
      refusals: { 'rent.refusal.tooMuch': 'amount' },
      instead: { label: t('ledgers.correct'), form: () => rentCorrectionForm(rentMonth) },
    });
  };
