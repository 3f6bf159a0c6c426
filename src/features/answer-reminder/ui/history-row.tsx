import type { ReactElement } from 'react';

import { describeInstant, isAnswered, type Occurrence, type Reminder } from '@/entities/reminder';
import { OUTCOME_LOOKS } from '@/entities/reminder/ui';
import { useMoment, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { instantOfStamp, timeAt, todayOf } from '@/shared/time';
import { ItemRow, Span } from '@/shared/ui';

import { useAnswers } from './use-answers';

/** One entry of a reminder's history. A tap offers what can still be done about it. */
export function HistoryRow({
  reminder,
  occurrence,
}: {
  reminder: Reminder;
  occurrence: Occurrence;
}): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const answers = useAnswers();
  const { outcome, actedAt, snoozedUntil, amount, scheduledAt } = occurrence;
  const look = OUTCOME_LOOKS[outcome];
  const when = (at: number): string => describeInstant(at, moment, wording);
  const date = format.nearDate(occurrence.date, todayOf(moment));
  const rest = dotted(
    isAnswered(occurrence) && actedAt !== null && when(actedAt),
    outcome === 'snoozed' &&
      snoozedUntil !== null &&
      t('answer.history.until', { time: when(snoozedUntil) }),
    occurrence.dueAt !== scheduledAt &&
      t('answer.history.movedFrom', { time: when(instantOfStamp(scheduledAt, moment.zone)) }),
    occurrence.dosage,
  );
  const offer = (): Promise<void> => answers.offer(reminder, occurrence);
  return (
    <ItemRow
      testID="history-row"
      {...look}
      title={
        reminder.kind === 'expiry'
          ? date
          : t('common.dateAndTime', { date, time: format.time(timeAt(occurrence.at, moment.zone)) })
      }
      detail={
        <>
          <Span tone={look.tone}>{t(`reminder.outcome.${outcome}`)}</Span>
          {rest && ` · ${rest}`}
        </>
      }
      value={amount !== null && outcome !== 'skipped' && format.money(amount)}
      onPress={offer}
      onLongPress={offer}
    />
  );
}
