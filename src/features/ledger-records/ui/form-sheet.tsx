import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useWording } from '@/shared/hooks';
import { askToConfirm, Button, showToast, useTypedForm } from '@/shared/ui';

import type { AnyFormPlan, LedgerForm } from './ledger-form';
import { useLedgerWrites } from './use-ledger-writes';

/** How a sheet ended: its record was saved or removed, or it gave way to another form. */
export type FormEnding = 'saved' | 'removed' | LedgerForm;

interface FormSheetProps {
  plan: AnyFormPlan;
  close(ending: FormEnding): void;
}

export function FormSheet({ plan, close }: FormSheetProps): ReactElement {
  const { t } = useWording();
  const { save, remove } = useLedgerWrites();
  const form = useTypedForm(plan.rules, plan.initial);
  const typed = useWatch({ control: form.control });
  const { instead, removal } = plan;

  const submit = async (values: unknown): Promise<void> => {
    if (plan.confirm && !(await askToConfirm({ ...plan.confirm(values), look: 'accent' }))) return;
    const { isSaved, result } = await save(
      (writing) => plan.write(writing, values),
      (message, { reason }) => {
        const field = plan.refusals?.[reason];
        if (field) form.setError(field, { message });
        else showToast({ kind: 'error', message });
      },
    );
    if (!isSaved) return;
    close('saved');
    plan.onSaved?.(result);
  };

  return (
    <>
      {plan.fields(form, typed)}
      <Button
        label={plan.saveLabel ?? t('common.save')}
        onPress={() => form.handleSubmit(submit)()}
      />
      {instead && (
        <Button look="outlined" label={instead.label} onPress={() => close(instead.form(typed))} />
      )}
      {removal && (
        <Button
          look="danger"
          label={t('common.delete')}
          onPress={async () => (await remove(removal)) && close('removed')}
        />
      )}
    </>
  );
}
