import { useState } from 'react';
import { type Control, type UseFormReturn, useFormState } from 'react-hook-form';

import { changeAttachments } from '@/entities/attachment';
import {
  deleteReminders,
  describeDate,
  type ReminderDraft,
  type Schedule,
} from '@/entities/reminder';
import { type AttachmentEdits, useAttachmentEdits } from '@/features/attachments/ui';
import { useRuntime, useWording } from '@/shared/hooks';
import type { Wording } from '@/shared/i18n';
import { type Moment, timeAt, todayOf } from '@/shared/time';
import { askToConfirm, showToast, useLeaveGuard, useSaving, useTypedForm } from '@/shared/ui';

import { changedFields, type ReminderInput } from '../input';
import { type Editing, reminderRules } from '../input-rules';
import { outlookOf } from '../outlook';
import { saveChangedFields, saveNewReminder } from '../save-reminder';
import { createErrorFinder, type ErrorFinder } from './error-finder';

export type ReminderControl = Control<ReminderInput, unknown, ReminderDraft>;

export interface ReminderFormState {
  editing: Editing;
  form: UseFormReturn<ReminderInput, unknown, ReminderDraft>;
  attachments: AttachmentEdits;
  errorFinder: ErrorFinder;
  submit(): Promise<void>;
  remove(): Promise<void>;
}

function savedMessage(schedule: Schedule, moment: Moment, wording: Wording): string {
  const { t, format } = wording;
  const { title, kind } = schedule.reminder;
  const { isOverdue, upcoming } = outlookOf(schedule, moment);
  const [next] = upcoming;
  if (isOverdue) return t('editor.saved.overdue', { title });
  if (!next) return t('editor.saved.plain', { title });
  const date = describeDate(next.date, todayOf(moment), wording);
  const time = format.time(timeAt(next.at, moment.zone));
  const when = kind === 'expiry' ? date : t('common.dateAndTime', { date, time });
  return t('editor.saved.next', { title, when });
}

export function useReminderForm(
  editing: Editing,
  { onSaved, onDeleted }: { onSaved(): void; onDeleted(id: string): void },
): ReminderFormState {
  const { initial, stored } = editing;
  const wording = useWording();
  const { t } = wording;
  const { analytics, clock } = useRuntime();
  const { save } = useSaving();
  const form = useTypedForm(reminderRules(editing, wording, clock), initial);
  const { isDirty } = useFormState({ control: form.control });
  const attachments = useAttachmentEdits(stored?.reminder.id ?? null);
  const allowLeaving = useLeaveGuard(isDirty || attachments.hasChanges);
  const [errorFinder] = useState(createErrorFinder);
  // The screen can still be pressed while it slides away.
  const [isFinished, setIsFinished] = useState(false);

  const store = async (draft: ReminderDraft): Promise<void> => {
    const changed = changedFields(form.getValues(), initial);
    const { isSaved, result } = await save(async (writing) => {
      const schedule = await (stored
        ? saveChangedFields(writing, stored.reminder.id, draft, changed)
        : saveNewReminder(writing, draft));
      await changeAttachments(writing, schedule.reminder.id, attachments.changes);
      return schedule;
    });
    if (!isSaved) return;
    setIsFinished(true);
    analytics.track('reminder_saved');
    showToast({ message: savedMessage(result, clock(), wording) });
    allowLeaving();
    onSaved();
  };

  const remove = async (): Promise<void> => {
    if (!stored) return;
    const { id, title } = stored.reminder;
    const isConfirmed = await askToConfirm({
      title: t('editor.delete.title', { title }),
      message: t('editor.delete.message'),
      label: t('common.delete'),
    });
    if (!isConfirmed || !(await save((writing) => deleteReminders(writing, [id]))).isSaved) return;
    showToast({ message: t('editor.delete.done', { title }) });
    allowLeaving();
    onDeleted(id);
  };

  const submit = async (): Promise<void> => {
    if (!isFinished) await form.handleSubmit(store, errorFinder.reveal)();
  };
  return { editing, form, attachments, errorFinder, submit, remove };
}
