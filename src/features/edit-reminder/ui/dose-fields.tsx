import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { REMINDER_LIMITS } from '@/entities/reminder';
import { useWording } from '@/shared/hooks';
import { Bound, Button, IconButton, TextField, TimeField } from '@/shared/ui';

import { doseAfter } from '../input';
import type { ErrorFinder } from './error-finder';
import { FieldPair } from './field-pair';
import type { ReminderFormState } from './use-reminder-form';

export function DoseFields({
  form: { control, getValues },
  place,
}: Pick<ReminderFormState, 'form'> & Pick<ErrorFinder, 'place'>): ReactElement {
  const { t } = useWording();
  const { fields, append, remove } = useFieldArray({ control, name: 'doses' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <FieldPair key={id} ref={place(`doses.${index}`)} wider={1}>
            <Bound
              as={TimeField}
              control={control}
              name={`doses.${index}.time`}
              label={t('editor.dose.time', { number })}
            />
            <Bound
              as={TextField}
              control={control}
              name={`doses.${index}.dosage`}
              label={t('editor.dose.dosage')}
              aria-label={t('editor.dose.dosageOf', { number })}
              placeholder={t('editor.dose.example')}
              suffix={
                fields.length > 1 && (
                  <IconButton
                    icon="trash-outline"
                    look="bare"
                    label={t('editor.dose.remove', { number })}
                    onPress={() => remove(index)}
                  />
                )
              }
            />
          </FieldPair>
        );
      })}
      {fields.length < REMINDER_LIMITS.doses && (
        <Button
          look="tinted"
          icon="add"
          label={t('editor.dose.add')}
          onPress={() => append(doseAfter(getValues('doses')), { shouldFocus: false })}
        />
      )}
    </>
  );
}
