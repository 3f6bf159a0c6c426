import type { ReactElement } from 'react';

import { useToday, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { type DateKey, daysBetween } from '@/shared/time';
import { GroupHeading } from '@/shared/ui';

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** "Friday 15 January · ₹18,200". */
export function DayHeading({ date, total }: { date: DateKey; total: number }): ReactElement {
  const { t, format } = useWording();
  const today = useToday();
  const near = NEAR_DAYS[daysBetween(today, date) + 1];
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <GroupHeading tone={date === today ? 'accent' : 'soft'}>
      {dotted(
        near && t(near),
        format.date(date, isThisYear ? 'longWithoutYear' : 'long'),
        total > 0 && format.money(total),
      )}
    </GroupHeading>
  );
}
