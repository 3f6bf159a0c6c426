import type { ReactElement } from 'react';

import { isAnswered, type Outcome } from '@/entities/reminder';
import { CATEGORY_LOOKS } from '@/entities/reminder/ui';
import { byTime, sumBy } from '@/shared/collections';
import { useMoment, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { timeAt } from '@/shared/time';
import { Icon, ItemRow } from '@/shared/ui';

import type { ReminderItem } from '../model';
import { statusLine } from './reminder-rows';

interface FoldedRowProps {
  item: ReminderItem;
  isOpen: boolean;
  onToggle(): void;
}

/** A day's doses or frequent repeats: "2 of 3 taken". */
export function FoldedRow({ item, isOpen, onToggle }: FoldedRowProps): ReactElement {
  const { t, format } = useWording();
  const { now, zone } = useMoment();
  const { runs, count: total, state, toPay, paid } = item;
  const { reminder } = item.tracked;
  const countOf = (outcome: Outcome): number =>
    sumBy(runs, ({ first, count }) => (first.outcome === outcome ? count : 0));
  const [done, skipped, missed] = [countOf('done'), countOf('skipped'), countOf('missed')];
  const [next] = runs
    .map(({ first }) => first)
    .filter((first) => first.at > now && !isAnswered(first))
    .sort(byTime);
  const time = next && format.time(timeAt(next.at, zone));
  const isUntouched = next?.at === item.at && done + skipped === 0;
  const kind = reminder.kind === 'medicine' ? 'doses' : 'repeats';

  const progress = isUntouched
    ? t(`calendar.fold.${kind}From`, { total, time })
    : t(`calendar.fold.${kind}Done`, { count: done, total });
  const warning =
    state === 'overdue'
      ? t('reminder.state.overdue')
      : missed > 0 && t('calendar.fold.missed', { count: missed });
  const rest = dotted(
    skipped > 0 && t('calendar.fold.skipped', { count: skipped }),
    time && !isUntouched && t('calendar.fold.next', { time }),
    toPay + paid > 0 && format.money(toPay + paid),
  );
  return (
    <ItemRow
      testID="reminder-row"
      {...CATEGORY_LOOKS[reminder.category]}
      title={reminder.title}
      detail={statusLine(progress, warning ? { text: warning, tone: 'danger' } : null, rest)}
      value={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
      isExpanded={isOpen}
      onPress={onToggle}
    />
  );
}
