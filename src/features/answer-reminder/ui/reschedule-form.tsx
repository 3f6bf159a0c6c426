import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  isCurrentExpiry,
  type Occurrence,
  type Reminder,
  rescheduleOccurrence,
  type ScheduleChange,
  snoozeOccurrence,
} from '@/entities/reminder';
import { fieldRules } from '@/shared/forms';
import { useMoment, useWording } from '@/shared/hooks';
import { addDays, type Instant, instantAt, timeAt, todayOf } from '@/shared/time';
import {
  Bound,
  Button,
  DateField,
  PillSwitch,
  TimeField,
  useSaving,
  useTypedForm,
} from '@/shared/ui';

/** An expiry is offered an extra alert first, since moving it by a slip would silence the real date. */
const CHOICES = { expiry: ['remind', 'expiry'], series: ['one', 'following'] } as const;

export interface Rescheduling {
  change: ScheduleChange | null;
  to: Instant;
  isExtraAlert: boolean;
}

interface RescheduleFormProps {
  reminder: Reminder;
  occurrence: Occurrence;
  onSaved(rescheduling: Rescheduling): void;
}

export function RescheduleForm({
  reminder,
  occurrence,
  onSaved,
}: RescheduleFormProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const moment = useMoment();
  const { save } = useSaving();
  const rules = fieldRules(wording);
  const isExpiry = isCurrentExpiry(reminder, occurrence);
  const choices = CHOICES[isExpiry ? 'expiry' : 'series'];
  const today = todayOf(moment);
  const time = timeAt(occurrence.at, moment.zone);
  const nextDate = instantAt(today, time, moment.zone) > moment.now ? today : addDays(today, 1);

  const { control, handleSubmit, setError } = useTypedForm(
    z.object({
      date: rules.date(),
      time: rules.time(),
      choice: z.enum([...CHOICES.expiry, ...CHOICES.series]),
    }),
    {
      date: !isExpiry && occurrence.at > moment.now ? occurrence.date : nextDate,
      time,
      choice: choices[0],
    },
  );
  const choice = useWatch({ control, name: 'choice' });

  const submit = handleSubmit(async (move) => {
    const to = instantAt(move.date, move.time, moment.zone);
    const isExtraAlert = move.choice === 'remind';
    const reach = move.choice === 'following' ? 'following' : 'one';
    const { isSaved, result } = await save(
      (writing) =>
        isExtraAlert
          ? snoozeOccurrence(writing, occurrence, to)
          : rescheduleOccurrence(writing, occurrence, { ...move, reach }),
      (message) => setError('date', { message }),
    );
    if (isSaved) onSaved({ change: result, to, isExtraAlert });
  });

  return (
    <>
      <Bound
        as={PillSwitch<string>}
        control={control}
        name="choice"
        label={t('answer.move.what')}
        choices={choices.map((value) => ({ value, label: t(`answer.move.${value}`) }))}
      />
      <Bound
        as={DateField}
        control={control}
        name="date"
        label={t(choice === 'expiry' ? 'answer.renewal.date' : 'answer.move.date')}
      />
      {choice !== 'expiry' && (
        <Bound as={TimeField} control={control} name="time" label={t('answer.move.time')} />
      )}
      <Button label={t('common.save')} onPress={() => submit()} />
    </>
  );
}
