import type { ReactElement } from 'react';

import { describeDate, describeDose, isAnswered } from '@/entities/reminder';
import { dueWords, OUTCOME_LOOKS } from '@/entities/reminder/ui';
import { useMoment, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { timeAt, todayOf } from '@/shared/time';
import { HeadlineCard, Span, Text } from '@/shared/ui';

import type { ReminderDetail } from './use-reminder-detail';

/** When the occurrence in hand is due, or why the reminder has none. */
export function DueCard({
  detail: { tracked, standing, subject },
}: {
  detail: ReminderDetail;
}): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const { reminder } = tracked;
  const category = t(`reminder.category.${reminder.category}`);

  if (!subject) {
    const state = standing.state === 'paused' ? 'paused' : 'ended';
    return (
      <HeadlineCard caption={category} figure={t(`reminder.state.${state}`)} tone="soft">
        <Text size="small" tone="soft">
          {t(`detail.${state}Help`)}
        </Text>
      </HeadlineCard>
    );
  }

  const isExpiry = reminder.kind === 'expiry';
  const isDue = subject.at <= moment.now;
  const words = dueWords(reminder, subject, moment, wording);
  const answered = isAnswered(subject) && {
    text: t(`reminder.outcome.${subject.outcome}`),
    tone: OUTCOME_LOOKS[subject.outcome].tone,
  };
  // The card's figure already says when an ordinary occurrence is due.
  const remarks = [
    answered,
    subject.outcome !== 'done' && (isExpiry || (!answered && words.tone !== 'soft')) && words,
  ].filter((remark) => remark !== false);
  const rest = dotted(
    describeDose(reminder, subject, wording),
    subject.amount !== null && format.money(subject.amount),
    standing.otherMisses > 0 && t('reminder.otherMisses', { count: standing.otherMisses }),
    reminder.status !== 'active' && t(`reminder.state.${reminder.status}`),
  );
  return (
    <HeadlineCard
      caption={dotted(
        category,
        t(isExpiry ? 'detail.expiryDate' : isDue || answered ? 'detail.due' : 'detail.nextDue'),
      )}
      figure={
        isExpiry
          ? format.date(subject.date, 'dayMonthYear')
          : describeDate(subject.date, todayOf(moment), wording)
      }
      note={isExpiry ? undefined : format.time(timeAt(subject.at, moment.zone))}
    >
      {(remarks.length > 0 || rest !== '') && (
        <Text tone="soft">
          {remarks.map(({ text, tone }, index) => (
            <Span key={text} tone={tone}>
              {index > 0 ? ` · ${text}` : text}
            </Span>
          ))}
          {remarks.length > 0 && rest ? ` · ${rest}` : rest}
        </Text>
      )}
    </HeadlineCard>
  );
}
