import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isAnswered, isCurrentExpiry, type Occurrence, type Reminder } from '@/entities/reminder';
import { useWording } from '@/shared/hooks';
import { Button, oncePerTap } from '@/shared/ui';

import { useAnswers } from './use-answers';

/** Every answer to one occurrence, or Undo once it has one. */
export function AnswerButtons({
  reminder,
  occurrence,
}: {
  reminder: Reminder;
  occurrence: Occurrence;
}): ReactElement {
  const { t } = useWording();
  const answers = useAnswers();
  const on = (name: 'done' | 'skip' | 'snooze' | 'reschedule' | 'reopen') =>
    oncePerTap(() => answers[name](reminder, occurrence));
  const canRenew = isCurrentExpiry(reminder, occurrence) && occurrence.outcome !== 'done';
  const isLive = reminder.status !== 'paused';
  return (
    <View className="gap-2">
      {(canRenew || !isAnswered(occurrence)) && (
        <Button icon="checkmark" label={t('answer.done')} onPress={on('done')} />
      )}
      {isAnswered(occurrence) ? (
        <Button
          look="outlined"
          icon="arrow-undo-outline"
          label={t('common.undo')}
          onPress={on('reopen')}
        />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {isLive && (
            <Button
              look="outlined"
              className="grow"
              label={t('answer.snooze')}
              onPress={on('snooze')}
            />
          )}
          <Button look="outlined" className="grow" label={t('answer.skip')} onPress={on('skip')} />
          {isLive && (
            <Button
              look="outlined"
              className="grow"
              label={t('answer.reschedule')}
              onPress={on('reschedule')}
            />
          )}
        </View>
      )}
    </View>
  );
}
