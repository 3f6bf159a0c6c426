import type { ReactElement } from 'react';

import { isAnswered, type Occurrence, type Reminder } from '@/entities/reminder';
import { CATEGORY_LOOKS } from '@/entities/reminder/ui';
import { openScreen } from '@/shared/navigation';
import { ItemRow, type ItemRowProps, QuickButtons } from '@/shared/ui';

import { useAnswers } from './use-answers';

interface OccurrenceRowProps extends Partial<ItemRowProps> {
  reminder: Reminder;
  /** What the buttons and the long press act on. Null for a reminder with nothing to answer. */
  occurrence: Occurrence | null;
  /** Opens the reminder on this very occurrence, and not on its current one. */
  isPinned?: boolean;
  /** Names the buttons to a screen reader, where a reminder has several rows. */
  spokenTitle?: string;
}

/** A reminder in any list: a tap opens it, and Done, Snooze and a long press answer it. */
export function OccurrenceRow({
  reminder,
  occurrence,
  isPinned,
  spokenTitle = reminder.title,
  ...row
}: OccurrenceRowProps): ReactElement {
  const answers = useAnswers();
  const focus =
    isPinned && occurrence
      ? { scheduledAt: occurrence.scheduledAt, doseId: occurrence.doseId }
      : undefined;
  return (
    <ItemRow
      testID="reminder-row"
      {...CATEGORY_LOOKS[reminder.category]}
      title={reminder.title}
      onPress={() => openScreen('ReminderDetail', { reminderId: reminder.id, focus })}
      onLongPress={occurrence ? () => answers.offer(reminder, occurrence) : undefined}
      actions={
        occurrence &&
        !isAnswered(occurrence) && (
          <QuickButtons
            title={spokenTitle}
            onDone={() => answers.done(reminder, occurrence)}
            onSnooze={
              reminder.status === 'paused' ? undefined : () => answers.snooze(reminder, occurrence)
            }
          />
        )
      }
      {...row}
    />
  );
}
