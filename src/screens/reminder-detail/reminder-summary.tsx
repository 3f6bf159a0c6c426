import type { ReactElement } from 'react';
import { View } from 'react-native';

import { setPaused } from '@/entities/reminder';
import { AnswerButtons, useAnswers } from '@/features/answer-reminder/ui';
import { ReminderAttachments } from '@/features/attachments/ui';
import { ReminderTally } from '@/features/statistics/ui';
import { useWording } from '@/shared/hooks';
import { Button, GroupHeading, oncePerTap, useSaving } from '@/shared/ui';

import { DueCard } from './due-card';
import { ReminderFacts } from './reminder-facts';
import type { ReminderDetail } from './use-reminder-detail';

/** All that stands above a reminder's history. */
export function ReminderSummary({ detail }: { detail: ReminderDetail }): ReactElement {
  const { t } = useWording();
  const { save } = useSaving();
  const { announce } = useAnswers();
  const { tracked, subject } = detail;
  const { reminder } = tracked;

  const pause = (isPaused: boolean) =>
    oncePerTap(async () => {
      const { result } = await save((writing) => setPaused(writing, reminder.id, isPaused));
      announce(result, t(isPaused ? 'detail.paused' : 'detail.resumed', { title: reminder.title }));
    });

  return (
    <View className="gap-3">
      <DueCard detail={detail} />
      {reminder.status === 'paused' && (
        <Button icon="play" label={t('detail.resume')} onPress={pause(false)} />
      )}
      {subject && <AnswerButtons reminder={reminder} occurrence={subject} />}
      <ReminderFacts tracked={tracked} />
      <ReminderAttachments reminderId={reminder.id} />
      <ReminderTally reminderId={reminder.id} />
      {reminder.status === 'active' && (
        <Button look="outlined" icon="pause" label={t('detail.pause')} onPress={pause(true)} />
      )}
      <GroupHeading>{t('detail.history')}</GroupHeading>
    </View>
  );
}
