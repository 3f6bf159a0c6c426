import type { ReactElement } from 'react';
import { z } from 'zod';

import { correctPaidAmount, type Occurrence, type ScheduleChange } from '@/entities/reminder';
import { fieldRules } from '@/shared/forms';
import { useWording } from '@/shared/hooks';
import { AmountField, Bound, Button, useSaving, useTypedForm } from '@/shared/ui';

interface PaidAmountFormProps {
  occurrence: Occurrence;
  onSaved(change: ScheduleChange | null): void;
}

export function PaidAmountForm({ occurrence, onSaved }: PaidAmountFormProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { save } = useSaving();
  const rules = fieldRules(wording);
  const { control, handleSubmit } = useTypedForm(
    z.object({ amount: rules.optional(rules.amount()) }),
    {
      amount: occurrence.amount === null ? '' : format.typedAmount(occurrence.amount),
    },
  );
  const submit = handleSubmit(async ({ amount }) => {
    const { isSaved, result } = await save((writing) =>
      correctPaidAmount(writing, occurrence, amount),
    );
    if (isSaved) onSaved(result);
  });
  return (
    <>
      <Bound
        as={AmountField}
        control={control}
        name="amount"
        label={t('answer.amount.label')}
        hint={t('answer.amount.hint')}
      />
      <Button label={t('common.save')} onPress={() => submit()} />
    </>
  );
}
