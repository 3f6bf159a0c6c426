import type { ReactElement } from 'react';

import { useMoment, useWording } from '@/shared/hooks';
import { dotted, type Wording } from '@/shared/i18n';
import type { Tone } from '@/shared/theme';
import { daysBetween, type Moment, todayOf } from '@/shared/time';
import { Span } from '@/shared/ui';

import { describeDate, describeDose, describeExpiry, describeInstant } from '../describe';
import type { Occurrence, Reminder } from '../model';
import { countsElapsedTime } from '../rules/interval';

/** When an unanswered occurrence is due, in words, and how urgently to colour them. */
export function dueWords(
  reminder: Reminder,
  occurrence: Occurrence,
  moment: Moment,
  wording: Wording,
): { text: string; tone: Tone } {
  const { t } = wording;
  const { at, date, snoozedUntil } = occurrence;
  const today = todayOf(moment);
  const daysLate = daysBetween(date, today);

  if (snoozedUntil !== null && snoozedUntil > moment.now) {
    return {
      text: t('reminder.snoozedUntil', { time: describeInstant(snoozedUntil, moment, wording) }),
      tone: 'caution',
    };
  }
  if (reminder.kind === 'expiry') {
    const tone = daysLate >= 0 ? 'danger' : daysLate >= -30 ? 'caution' : 'soft';
    return { text: describeExpiry(date, today, wording), tone };
  }
  const isTimed = reminder.kind === 'medicine' || countsElapsedTime(reminder) || daysLate === 0;
  if (at > moment.now) {
    return {
      text: isTimed ? describeInstant(at, moment, wording) : describeDate(date, today, wording),
      tone: 'soft',
    };
  }
  const text = isTimed
    ? t('reminder.wasDue', { time: describeInstant(at, moment, wording) })
    : t('reminder.daysLate', { count: daysLate });
  return { text, tone: 'danger' };
}

interface DueLineProps {
  reminder: Reminder;
  occurrence: Occurrence;
  otherMisses?: number;
}

/** A row's second line: "2 days late · ₹1,840". It goes inside a `Text`. */
export function DueLine({ reminder, occurrence, otherMisses = 0 }: DueLineProps): ReactElement {
  const wording = useWording();
  const { text, tone } = dueWords(reminder, occurrence, useMoment(), wording);
  const rest = dotted(
    describeDose(reminder, occurrence, wording),
    occurrence.amount !== null && wording.format.money(occurrence.amount),
    otherMisses > 0 && wording.t('reminder.otherMisses', { count: otherMisses }),
  );
  return (
    <>
      <Span tone={tone}>{text}</Span>
      {rest && ` · ${rest}`}
    </>
  );
}
