import {
  answerOccurrence,
  canReopen,
  describeInstant,
  findOccurrence,
  isAnswered,
  isCurrentExpiry,
  type Occurrence,
  putOffOccurrence,
  type Reminder,
  reopenOccurrence,
  revertChange,
  type ScheduleChange,
} from '@/entities/reminder';
import { useRuntime, useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import type { Writing } from '@/shared/services/database';
import { todayOf } from '@/shared/time';
import {
  askToConfirm,
  hapticTap,
  offerActions,
  raiseSheet,
  showToast,
  useSaving,
} from '@/shared/ui';

import { PaidAmountForm } from './paid-amount-form';
import { type Renewal, RenewalForm } from './renewal-form';
import { RescheduleForm, type Rescheduling } from './reschedule-form';

type Answer = (reminder: Reminder, occurrence: Occurrence) => Promise<void>;

/** Each asks what it must, saves, and offers Undo in a toast. */
export interface Answers {
  /** On an expiry it asks for the new date. */
  done: Answer;
  skip: Answer;
  snooze: Answer;
  reschedule: Answer;
  /** Takes back an answer, a snooze or a move. */
  reopen: Answer;
  /** The sheet of every action that applies, for a long press. */
  offer: Answer;
  /** Tells of a change made elsewhere, with Undo. */
  announce(change: ScheduleChange | null | undefined, message: string): void;
}

export function useAnswers(): Answers {
  const { analytics, clock, settings } = useRuntime();
  const wording = useWording();
  const { t, format } = wording;
  const { save } = useSaving();

  const announce: Answers['announce'] = (change, message) => {
    if (!change) return;
    hapticTap();
    const undo = (): Promise<unknown> => save((writing) => revertChange(writing, change));
    showToast({ message, action: { label: t('common.undo'), onPress: undo } });
  };

  async function apply(
    command: (writing: Writing) => Promise<ScheduleChange | null>,
    message: string,
  ): Promise<void> {
    const { result } = await save(command);
    if (result) analytics.track('reminder_answered');
    announce(result, message);
  }

  async function answer(
    reminder: Reminder,
    occurrence: Occurrence,
    outcome: 'done' | 'skipped',
  ): Promise<void> {
    const { title } = reminder;
    const moment = clock();
    const isLaterDose = reminder.kind === 'medicine' && occurrence.date > todayOf(moment);
    const question = {
      title: t('answer.laterDose.title'),
      message: t('answer.laterDose.message', {
        title,
        time: describeInstant(occurrence.at, moment, wording),
      }),
      label: t(`answer.laterDose.${outcome}`),
    };
    if (isLaterDose && !(await askToConfirm({ ...question, look: 'accent' }))) return;
    await apply(
      (writing) => answerOccurrence(writing, occurrence, outcome),
      t(`answer.toast.${outcome}`, { title }),
    );
  }

  const renew: Answer = async ({ title }, occurrence) => {
    const renewal = await raiseSheet<Renewal>({
      title: t('answer.renewal.title', { title }),
      content: (close) => <RenewalForm occurrence={occurrence} onSaved={close} />,
    });
    const date = renewal?.newDate && format.date(renewal.newDate, 'dayMonthYear');
    announce(
      renewal?.change,
      date ? t('answer.toast.renewed', { title, date }) : t('answer.toast.ended', { title }),
    );
  };

  const done: Answer = (reminder, occurrence) =>
    isCurrentExpiry(reminder, occurrence)
      ? renew(reminder, occurrence)
      : answer(reminder, occurrence, 'done');

  const skip: Answer = (reminder, occurrence) => answer(reminder, occurrence, 'skipped');

  const snooze: Answer = async ({ title }, occurrence) => {
    const { result } = await save((writing) =>
      putOffOccurrence(writing, occurrence, settings.getState().snoozeMinutes),
    );
    const moment = clock();
    const { hiddenUntil, snoozedUntil, at } =
      (result && findOccurrence(result.after, occurrence, moment)) ?? occurrence;
    const time = describeInstant(hiddenUntil ?? snoozedUntil ?? at, moment, wording);
    const outcome =
      hiddenUntil === null ? 'snoozed' : hiddenUntil < at ? 'hiddenToday' : 'hiddenUntilDue';
    announce(result, t(`answer.toast.${outcome}`, { title, time }));
  };

  const reschedule: Answer = async (reminder, occurrence) => {
    const { title } = reminder;
    const moved = await raiseSheet<Rescheduling>({
      title: t('answer.move.title', { title }),
      content: (close) => (
        <RescheduleForm reminder={reminder} occurrence={occurrence} onSaved={close} />
      ),
    });
    if (!moved) return;
    const time = describeInstant(moved.to, clock(), wording);
    announce(
      moved.change,
      t(moved.isExtraAlert ? 'answer.toast.snoozed' : 'answer.toast.moved', { title, time }),
    );
  };

  const reopen: Answer = ({ title }, occurrence) =>
    apply(
      (writing) => reopenOccurrence(writing, occurrence),
      t('answer.toast.reopened', { title }),
    );

  const correctAmount: Answer = async ({ title }, occurrence) => {
    const change = await raiseSheet<ScheduleChange | null>({
      title: t('answer.amount.action'),
      content: (close) => <PaidAmountForm occurrence={occurrence} onSaved={close} />,
    });
    announce(change, t('answer.toast.amountCorrected', { title }));
  };

  const offer: Answer = (reminder, occurrence) => {
    const isUnanswered = !isAnswered(occurrence);
    const isLive = isUnanswered && reminder.status !== 'paused';
    const on = (action: Answer) => () => action(reminder, occurrence);
    return offerActions(reminder.title, [
      isUnanswered && { icon: 'checkmark', label: t('answer.done'), onPress: on(done) },
      isLive && { icon: 'alarm-outline', label: t('answer.snooze'), onPress: on(snooze) },
      isUnanswered && {
        icon: 'play-skip-forward-outline',
        label: t('answer.skip'),
        onPress: on(skip),
      },
      isLive && {
        icon: 'calendar-outline',
        label: t('answer.reschedule'),
        onPress: on(reschedule),
      },
      canReopen(occurrence) && {
        icon: 'arrow-undo-outline',
        label: t('common.undo'),
        onPress: on(reopen),
      },
      occurrence.outcome === 'done' &&
        reminder.kind !== 'medicine' && {
          icon: 'cash-outline',
          label: t('answer.amount.action'),
          onPress: on(correctAmount),
        },
      {
        icon: 'create-outline',
        label: t('answer.edit'),
        onPress: () => openScreen('ReminderEditor', { reminderId: reminder.id }),
      },
    ]);
  };

  return { done, skip, snooze, reschedule, reopen, offer, announce };
}
