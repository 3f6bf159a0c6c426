import { useRuntime, useWording } from '@/shared/hooks';
import type { Refusal, Wording } from '@/shared/i18n';
import { ask, askToConfirm, type Saving, showToast, useSaving } from '@/shared/ui';

import { deleteOwner, readLinkedReminders } from '../linked-reminders';
import type { Removal } from './ledger-form';

export interface LedgerWrites {
  save: Saving['save'];
  /** Asks first. Resolves to whether the record is gone. */
  remove(removal: Removal): Promise<boolean>;
}

/** The rules give raw figures, since they know nothing of the person's currency and language. */
function explain({ reason, details }: Refusal, { t, format }: Wording): string {
  const { amount, km, month } = details;
  return t(reason, {
    defaultValue: reason,
    amount: typeof amount === 'number' && format.money(amount),
    km: typeof km === 'number' && format.number(km),
    month: typeof month === 'string' && format.month(month),
  });
}

export function useLedgerWrites(): LedgerWrites {
  const { analytics, database } = useRuntime();
  const wording = useWording();
  const { t } = wording;
  const saving = useSaving();

  const save: Saving['save'] = async (job, onRefusal) => {
    const saved = await saving.save(job, (_, refusal) => {
      const message = explain(refusal, wording);
      if (onRefusal) onRefusal(message, refusal);
      else showToast({ kind: 'error', message });
    });
    if (saved.isSaved) analytics.track('ledger_changed');
    return saved;
  };

  const remove: LedgerWrites['remove'] = async (removal) => {
    const { name, consequence } = removal;
    const title = t('ledgers.delete.title', { name });
    const confirm = (): Promise<boolean> =>
      askToConfirm({ title, message: consequence, label: t('common.delete') });
    if ('write' in removal) return (await confirm()) && (await save(removal.write)).isSaved;

    const { owner } = removal;
    const { length: count } = await database.read((reading) =>
      readLinkedReminders(reading, owner.field, owner.id),
    );
    const fate =
      count === 0
        ? (await confirm()) && 'unlink'
        : await ask<'unlink' | 'delete'>({
            title,
            message: `${consequence} ${t('ledgers.delete.linked', { count })}`,
            answers: [
              { value: 'unlink', label: t('ledgers.delete.unlink'), look: 'danger' },
              { value: 'delete', label: t('ledgers.delete.withReminders'), look: 'danger' },
            ],
          });
    return !!fate && (await save((writing) => deleteOwner(writing, owner, fate))).isSaved;
  };

  return { save, remove };
}
