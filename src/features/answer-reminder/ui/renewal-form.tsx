import type { ReactElement } from 'react';
import { z } from 'zod';

import { type Occurrence, renewExpiry, type ScheduleChange } from '@/entities/reminder';
import { fieldRules } from '@/shared/forms';
import { useWording } from '@/shared/hooks';
import { addMonths, type DateKey } from '@/shared/time';
import {
  Bound,
  Button,
  Chip,
  ChipGroup,
  DateField,
  Text,
  useSaving,
  useTypedForm,
} from '@/shared/ui';

const USUAL_TERMS_IN_MONTHS = [6, 12, 60, 120];

export interface Renewal {
  change: ScheduleChange | null;
  newDate: DateKey | null;
}

export function RenewalForm({
  occurrence,
  onSaved,
}: {
  occurrence: Occurrence;
  onSaved(renewal: Renewal): void;
}): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { save } = useSaving();
  const { control, handleSubmit, setValue, setError } = useTypedForm(
    z.object({ date: fieldRules(wording).date() }),
    { date: '' },
  );

  const renew = async (newDate: DateKey | null): Promise<void> => {
    const { isSaved, result } = await save(
      (writing) => renewExpiry(writing, occurrence, newDate),
      (message) => setError('date', { message }),
    );
    if (isSaved) onSaved({ change: result, newDate });
  };

  return (
    <>
      <Text tone="soft">
        {t('answer.renewal.help', { date: format.date(occurrence.date, 'dayMonthYear') })}
      </Text>
      <Bound as={DateField} control={control} name="date" label={t('answer.renewal.date')} />
      <ChipGroup label={t('answer.renewal.terms')}>
        {USUAL_TERMS_IN_MONTHS.map((months) => (
          <Chip
            key={months}
            label={
              months < 12
                ? t('answer.renewal.months', { months })
                : t('answer.renewal.years', { count: months / 12 })
            }
            onPress={() =>
              setValue('date', addMonths(occurrence.date, months), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipGroup>
      <Button
        label={t('answer.renewal.save')}
        onPress={() => handleSubmit(({ date }) => renew(date))()}
      />
      <Button label={t('answer.renewal.notRenewing')} look="danger" onPress={() => renew(null)} />
    </>
  );
}
