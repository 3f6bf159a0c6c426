import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  alertsOf,
  describeDose,
  describeRepeat,
  isAnswered,
  isCurrentExpiry,
  type Occurrence,
  owesEveryMiss,
  standingOf,
} from '@/entities/reminder';
import { dueWords, OUTCOME_LOOKS } from '@/entities/reminder/ui';
import { OccurrenceRow } from '@/features/answer-reminder/ui';
import { useMoment, useWording } from '@/shared/hooks';
import { dotted, type Wording } from '@/shared/i18n';
import type { Tone } from '@/shared/theme';
import { dateAt, dateOfStamp, type Moment, timeAt, todayOf } from '@/shared/time';
import { Icon, Span, Text } from '@/shared/ui';

import type { ReminderItem } from '../model';

interface Status {
  text: string;
  tone: Tone;
}

/** Null for what is simply still to come. */
function statusOf(
  { tracked, state }: ReminderItem,
  occurrence: Occurrence,
  moment: Moment,
  wording: Wording,
): Status | null {
  const { reminder } = tracked;
  const { outcome, at, snoozedUntil } = occurrence;
  const { t } = wording;
  if (isAnswered(occurrence)) {
    const isTaken = reminder.kind === 'medicine' && outcome === 'done';
    const text = t(isTaken ? 'calendar.taken' : `reminder.outcome.${outcome}`);
    return { text, tone: OUTCOME_LOOKS[outcome].tone };
  }
  if (reminder.kind === 'expiry' || (snoozedUntil ?? 0) > moment.now) {
    return dueWords(reminder, occurrence, moment, wording);
  }
  if (at > moment.now) return null;
  const isOwed =
    state === 'overdue' &&
    (owesEveryMiss(reminder) || standingOf(tracked, moment).current?.at === at);
  if (isOwed) return { text: t('reminder.state.overdue'), tone: 'danger' };
  return outcome === 'missed'
    ? { text: t('reminder.outcome.missed'), tone: 'danger' }
    : { text: t('calendar.unanswered'), tone: 'caution' };
}

function factsOf(
  { tracked }: ReminderItem,
  occurrence: Occurrence,
  zone: string,
  wording: Wording,
) {
  const { t, format } = wording;
  const origin = dateOfStamp(occurrence.scheduledAt, zone);
  return dotted(
    describeDose(tracked.reminder, occurrence, wording),
    occurrence.amount !== null && format.money(occurrence.amount),
    origin !== occurrence.date &&
      t('calendar.movedFrom', { date: format.date(origin, 'dayMonth') }),
  );
}

export const statusLine = (before: string, status: Status | null, after: string): ReactNode =>
  status ? (
    <>
      {before && `${before} · `}
      <Span tone={status.tone}>{status.text}</Span>
      {after && ` · ${after}`}
    </>
  ) : (
    dotted(before, after)
  );

function AlertsToCome({ item }: { item: ReminderItem }): ReactNode {
  const { t, format } = useWording();
  const moment = useMoment();
  const year = item.date.slice(0, 4);
  const dates = new Set(
    [...alertsOf(item.tracked, moment)].map(({ at }) => dateAt(at, moment.zone)),
  );
  if (dates.size === 0) return null;
  const named = [...dates].map((date) =>
    date === todayOf(moment)
      ? t('common.today')
      : format.date(date, date.startsWith(year) ? 'dayMonth' : 'dayMonthYear'),
  );
  return (
    <View className="flex-row items-center gap-2 border-t border-hairline px-3 py-2">
      <Icon name="notifications-outline" size={14} />
      <Text size="small" tone="soft" className="flex-1">
        {t('calendar.alertsToCome', { dates: named.join(', ') })}
      </Text>
    </View>
  );
}

interface OccurrenceProps {
  item: ReminderItem;
  occurrence: Occurrence;
}

/** A reminder's only occurrence of a day. */
export function SingleRow({ item, occurrence }: OccurrenceProps): ReactElement {
  const wording = useWording();
  const moment = useMoment();
  const { reminder } = item.tracked;
  const status = statusOf(item, occurrence, moment, wording);
  const facts = factsOf(item, occurrence, moment.zone, wording);
  const time =
    reminder.kind === 'expiry' ? '' : wording.format.time(timeAt(occurrence.at, moment.zone));
  const repeat = status ? null : describeRepeat(reminder, wording);
  return (
    <OccurrenceRow
      isPinned
      reminder={reminder}
      occurrence={occurrence}
      detail={statusLine(time, status, facts || (repeat ?? ''))}
      {...(isAnswered(occurrence) && { icon: OUTCOME_LOOKS[occurrence.outcome].icon })}
    >
      {isCurrentExpiry(reminder, occurrence) && <AlertsToCome item={item} />}
    </OccurrenceRow>
  );
}

/** One occurrence under an opened row. */
export function EntryRow({ item, occurrence }: OccurrenceProps): ReactElement {
  const wording = useWording();
  const moment = useMoment();
  const { reminder } = item.tracked;
  const time = wording.format.time(timeAt(occurrence.at, moment.zone));
  const status = statusOf(item, occurrence, moment, wording);
  return (
    <View className="pl-4">
      <OccurrenceRow
        isPinned
        testID="folded-entry"
        reminder={reminder}
        occurrence={occurrence}
        {...OUTCOME_LOOKS[occurrence.outcome]}
        title={time}
        spokenTitle={`${reminder.title}, ${time}`}
        detail={statusLine('', status, factsOf(item, occurrence, moment.zone, wording))}
      />
    </View>
  );
}
