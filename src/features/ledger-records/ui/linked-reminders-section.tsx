import type { ReactElement } from 'react';

import { DueLine } from '@/entities/reminder/ui';
import { OccurrenceRow } from '@/features/answer-reminder/ui';
import { useWording } from '@/shared/hooks';
import { type NewReminderHints, openScreen } from '@/shared/navigation';
import { Span } from '@/shared/ui';

import type { LinkedReminder } from '../linked-reminders';
import { type ListLine, sectionOf } from './sectioned-list';

/** When the reminder is due, or why it is not. It goes inside a `Text`. */
export function LinkedDueLine({ reminder, standing }: LinkedReminder): ReactElement {
  const { t } = useWording();
  const { current, state, otherMisses } = standing;
  return current ? (
    <DueLine reminder={reminder} occurrence={current} otherMisses={otherMisses} />
  ) : (
    <Span tone={state === 'overdue' ? 'danger' : 'soft'}>{t(`reminder.state.${state}`)}</Span>
  );
}

export const linkedRemindersSection = (
  linked: LinkedReminder[],
  link: NewReminderHints,
  { addLabel, ...words }: { title: string; addLabel: string; whenEmpty: string },
): ListLine[] =>
  sectionOf({
    ...words,
    type: 'reminder',
    add: { label: addLabel, onPress: () => openScreen('TemplatePicker', link) },
    items: linked,
    keyOf: ({ reminder }) => reminder.id,
    render: ({ reminder, standing }) => (
      <OccurrenceRow
        reminder={reminder}
        occurrence={standing.current}
        detail={<LinkedDueLine reminder={reminder} standing={standing} />}
      />
    ),
  });
