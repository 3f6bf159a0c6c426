import { fieldRules } from '@/shared/forms';
import { useRuntime, useWording } from '@/shared/hooks';
import type { Writing } from '@/shared/services/database';
import { endOfDay, type Instant, todayOf } from '@/shared/time';
import { hapticTap, offerActions, raiseSheet, type Saving, showToast } from '@/shared/ui';

import { type FormEnding, FormSheet } from './form-sheet';
import type { AnyFormPlan, LedgerForm } from './ledger-form';
import { useLedgerWrites } from './use-ledger-writes';

export interface LedgerActions {
  save: Saving['save'];
  /** Resolves to undefined where the sheet is dismissed. */
  openForm(form: LedgerForm): Promise<'saved' | 'removed' | undefined>;
  /** Edit and Delete, for a long press on the form's record. */
  offerEditing(form: LedgerForm): Promise<void>;
  /** Snooze on Home, with Undo. */
  hideUntilTomorrow(
    title: string,
    hide: (writing: Writing, until: Instant | null) => Promise<void>,
  ): Promise<void>;
}

export function useLedgerActions(): LedgerActions {
  const { clock, readRegion } = useRuntime();
  const wording = useWording();
  const { t } = wording;
  const { save, remove } = useLedgerWrites();

  const planOf = (form: LedgerForm): AnyFormPlan =>
    form({
      ...wording,
      rule: fieldRules(wording),
      today: todayOf(clock()),
      country: readRegion().country,
    });

  const showSheet = (form: LedgerForm): Promise<FormEnding | undefined> => {
    const plan = planOf(form);
    return raiseSheet<FormEnding>({
      title: plan.title,
      content: (close) => <FormSheet plan={plan} close={close} />,
    });
  };

  const openForm: LedgerActions['openForm'] = async (form) => {
    let ending = await showSheet(form);
    while (typeof ending === 'function') ending = await showSheet(ending);
    return ending;
  };

  const offerEditing: LedgerActions['offerEditing'] = (form) => {
    const { title, removal } = planOf(form);
    return offerActions(removal?.name ?? title, [
      { icon: 'create-outline', label: t('common.edit'), onPress: () => openForm(form) },
      removal !== undefined && {
        icon: 'trash-outline',
        tone: 'danger',
        label: t('common.delete'),
        onPress: () => remove(removal),
      },
    ]);
  };

  const hideUntilTomorrow: LedgerActions['hideUntilTomorrow'] = async (title, hide) => {
    const { isSaved } = await save((writing) =>
      hide(writing, endOfDay(todayOf(writing.moment), writing.moment.zone)),
    );
    if (!isSaved) return;
    hapticTap();
    showToast({
      message: t('answer.toast.hiddenToday', { title }),
      action: { label: t('common.undo'), onPress: () => save((writing) => hide(writing, null)) },
    });
  };

  return { save, openForm, offerEditing, hideUntilTomorrow };
}
