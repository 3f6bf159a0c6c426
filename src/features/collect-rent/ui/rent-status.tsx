import type { ReactElement } from 'react';

import type { RentMonth, RentStatus, RentTotals } from '@/entities/tenant';
import { useToday, useWording } from '@/shared/hooks';
import type { Tone } from '@/shared/theme';
import { type IconName, Span, TileRow } from '@/shared/ui';

export const RENT_STATUS_LOOKS: Record<RentStatus, { icon: IconName; tone: Tone }> = {
  paid: { icon: 'checkmark-circle', tone: 'good' },
  partial: { icon: 'contrast', tone: 'caution' },
  pending: { icon: 'time', tone: 'orange' },
};

/** "Partial · due 5 Jan". It goes inside a `Text`. */
export function RentStatusLine({ month }: { month: RentMonth }): ReactElement {
  const { t, format } = useWording();
  const { status, dueDate } = month;
  const key = dueDate < useToday() ? 'ledgers.wasDue' : 'ledgers.due';
  const due = status !== 'paid' && t(key, { date: format.date(dueDate, 'dayMonth') });
  return (
    <>
      <Span tone={RENT_STATUS_LOOKS[status].tone}>{t(`rent.status.${status}`)}</Span>
      {due && ` · ${due}`}
    </>
  );
}

export function RentTiles({ totals }: { totals: RentTotals }): ReactElement {
  const { t, format } = useWording();
  return (
    <TileRow
      tiles={(['expected', 'received', 'pending'] as const).map((total) => ({
        caption: t(`rent.total.${total}`),
        figure: format.money(totals[total]),
      }))}
    />
  );
}
