import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useWording } from '@/shared/hooks';
import { useScheme } from '@/shared/theme';
import { isTimeOfDay, type TimeOfDay } from '@/shared/time';

import { Button } from '../basics/button';
import { raiseSheet } from '../overlays/sheet-stack';
import type { FieldProps } from './field-frame';
import { PickedField } from './picked-field';

// The pickers work in UTC, where no clock change or stale zone can shift the time.
const asDate = (time: TimeOfDay): Date => new Date(`2023-01-01T${time}:00Z`);
const asTime = (date: Date): TimeOfDay => date.toISOString().slice(11, 16);

function TimeWheels({
  initial,
  onPick,
}: {
  initial: TimeOfDay;
  onPick(time: TimeOfDay): void;
}): ReactElement {
  const { t, format } = useWording();
  const [time, setTime] = useState(initial);
  return (
    <>
      <DateTimePicker
        mode="time"
        display="spinner"
        timeZoneName="UTC"
        locale={`${format.locale}-u-hc-${format.uses24HourClock ? 'h23' : 'h12'}`}
        themeVariant={useScheme()}
        style={{ alignSelf: 'center' }}
        value={asDate(time)}
        onValueChange={(_, date) => setTime(asTime(date))}
      />
      <Button label={t('common.ok')} onPress={() => onPick(time)} />
    </>
  );
}

export function TimeField({
  label,
  value,
  onChange,
  error,
  hint,
  className,
}: FieldProps<TimeOfDay>): ReactElement {
  const { format } = useWording();
  const time = isTimeOfDay(value) ? value : '09:00';
  const pick = async (): Promise<void> => {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'time',
        timeZoneName: 'UTC',
        is24Hour: format.uses24HourClock,
        value: asDate(time),
        onValueChange: (_, date) => onChange(asTime(date)),
      });
      return;
    }
    const picked = await raiseSheet<TimeOfDay>({
      title: label,
      content: (close) => <TimeWheels initial={time} onPick={close} />,
    });
    if (picked) onChange(picked);
  };
  const shown = isTimeOfDay(value) ? format.time(value) : '';
  return (
    <PickedField {...{ label, error, hint, className, shown }} icon="time-outline" onPress={pick} />
  );
}
