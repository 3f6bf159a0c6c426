import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  FOOD_TIMINGS,
  type FoodTiming,
  INTERVAL_UNITS,
  type IntervalUnit,
  type ReminderKind,
} from '@/entities/reminder';
import { useWording } from '@/shared/hooks';
import { Bound, ChoiceField, DateField, PillSwitch, TextField, TimeField } from '@/shared/ui';

import { MEDICINE_UNITS } from '../input';
import { DoseFields } from './dose-fields';
import { FieldPair } from './field-pair';
import type { ReminderFormState } from './use-reminder-form';

export function TimingFields({
  state: { form, errorFinder, editing },
  kind,
}: {
  state: ReminderFormState;
  kind: ReminderKind;
}): ReactElement {
  const { t } = useWording();
  const { control } = form;
  const { place } = errorFinder;
  const { initial } = editing;
  const date = (
    <Bound as={DateField} control={control} name="date" label={t(`editor.date.${kind}`)} />
  );
  const dateAlone = (
    <View ref={place('date')} collapsable={false}>
      {date}
    </View>
  );
  if (kind === 'expiry') return dateAlone;

  const units = INTERVAL_UNITS.filter(
    (unit) =>
      kind === 'recurring' ||
      MEDICINE_UNITS.includes(unit) ||
      (initial.kind === kind && initial.intervalUnit === unit),
  );
  return (
    <>
      {kind === 'medicine' ? (
        <>
          <DoseFields form={form} place={place} />
          <Bound
            as={PillSwitch<FoodTiming>}
            control={control}
            name="foodTiming"
            label={t('editor.foodTiming')}
            choices={FOOD_TIMINGS.map((value) => ({ value, label: t(`editor.food.${value}`) }))}
          />
          {dateAlone}
        </>
      ) : (
        <FieldPair ref={place('date', 'time')} wider={0}>
          {date}
          <Bound as={TimeField} control={control} name="time" label={t('editor.time')} />
        </FieldPair>
      )}
      <FieldPair ref={place('intervalCount')} wider={1}>
        <Bound
          as={TextField}
          control={control}
          name="intervalCount"
          label={t('editor.every')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <Bound
          as={ChoiceField<IntervalUnit>}
          control={control}
          name="intervalUnit"
          label={t('editor.unit')}
          choices={units.map((value) => ({ value, label: t(`editor.units.${value}`) }))}
        />
      </FieldPair>
      <View ref={place('repeatUntil')} collapsable={false}>
        <Bound
          as={DateField}
          control={control}
          name="repeatUntil"
          label={t(`editor.until.${kind}`)}
          placeholder={t('editor.noEnd')}
        />
      </View>
    </>
  );
}
