import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { isTimeOfDay, type TimeOfDay } from '@/shared/time';
import { readTime } from '@/shared/typed-input';

import type { FieldProps } from './field-frame';
import { ReadField } from './text-field';

/** The system's time picker draws nothing in a browser, so the time is typed. */
export function TimeField(props: FieldProps<TimeOfDay>): ReactElement {
  const { format } = useWording();
  return (
    <ReadField
      placeholder={format.time('20:30')}
      read={(text) => readTime(text).value}
      show={(value) => (isTimeOfDay(value) ? format.time(value) : undefined)}
      {...props}
    />
  );
}
