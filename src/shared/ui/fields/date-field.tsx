import type { ReactElement } from 'react';

import { useToday, useWording } from '@/shared/hooks';
import { type DateKey, isDateKey, isMonthKey, type MonthKey, monthOf } from '@/shared/time';
import { readDate } from '@/shared/typed-input';

import { IconButton } from '../basics/button';
import { DatePicker } from '../calendar/date-picker';
import { MonthChooser } from '../calendar/month-chooser';
import { raiseSheet } from '../overlays/sheet-stack';
import type { FieldProps } from './field-frame';
import { PickedField } from './picked-field';
import { ReadField, type TextFieldProps } from './text-field';

/** Typed in any usual spelling, or picked. The hint spells out what was understood. */
export function DateField(props: TextFieldProps): ReactElement {
  const { t, format } = useWording();
  const { label, value, onChange, hint } = props;
  const date = isDateKey(value) ? value : null;
  const pick = async (): Promise<void> => {
    const picked = await raiseSheet<DateKey>({
      title: label,
      content: (close) => <DatePicker value={date} onChange={close} />,
    });
    if (picked) onChange(picked);
  };
  return (
    <ReadField
      placeholder={t(
        format.dateHabits().isMonthFirst ? 'common.datePatternMonthFirst' : 'common.datePattern',
      )}
      keyboardType="numbers-and-punctuation"
      read={(text) => readDate(text, format.dateHabits()).value}
      show={() => (date ? format.date(date, 'digits') : undefined)}
      suffix={
        <IconButton
          icon="calendar-outline"
          look="bare"
          label={t('common.pickFromCalendar')}
          onPress={pick}
        />
      }
      {...props}
      hint={date ? format.date(date, 'long') : hint}
    />
  );
}

/** Empty is no month. Given an `emptyLabel`, the picker offers it as a choice. */
export function MonthField({
  label,
  value,
  onChange,
  error,
  hint,
  className,
  emptyLabel,
}: FieldProps<string> & { emptyLabel?: string }): ReactElement {
  const { format } = useWording();
  const today = useToday();
  const month = isMonthKey(value) ? value : null;
  const pick = async (): Promise<void> => {
    const picked = await raiseSheet<MonthKey>({
      title: label,
      content: (close) => (
        <MonthChooser value={month ?? monthOf(today)} onChange={close} emptyLabel={emptyLabel} />
      ),
    });
    if (picked !== undefined) onChange(picked);
  };
  const shown = month ? format.month(month) : (emptyLabel ?? '');
  return (
    <PickedField
      {...{ label, error, hint, className, shown }}
      icon="calendar-outline"
      onPress={pick}
    />
  );
}
