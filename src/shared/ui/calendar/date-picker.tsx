import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useToday, useWording } from '@/shared/hooks';
import { type DateKey, monthOf } from '@/shared/time';

import { Touchable } from '../basics/touchable';
import { MonthChooser } from './month-chooser';
import { DayNumber, MonthGrid } from './month-grid';
import { MonthStepper } from './month-stepper';

export function DatePicker({
  value,
  onChange,
}: {
  value: DateKey | null;
  onChange(date: DateKey): void;
}): ReactElement {
  const { format } = useWording();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value ?? today));
  const [isJumping, setIsJumping] = useState(false);

  if (isJumping) {
    return (
      <MonthChooser
        value={month}
        onChange={(chosen) => {
          setMonth(chosen);
          setIsJumping(false);
        }}
      />
    );
  }
  // As tall as a six-week month, so that the arrows stay under the thumb.
  return (
    <View className="min-h-[344px] gap-3">
      <MonthStepper month={month} onChange={setMonth} onJump={() => setIsJumping(true)} />
      <MonthGrid
        month={month}
        drawDay={(date) => (
          <Touchable
            aria-label={format.date(date, 'long')}
            onPress={() => onChange(date)}
            className="items-center justify-center"
          >
            <DayNumber
              date={date}
              isSelected={date === value}
              isToday={date === today}
              isOutside={monthOf(date) !== month}
            />
          </Touchable>
        )}
      />
    </View>
  );
}
