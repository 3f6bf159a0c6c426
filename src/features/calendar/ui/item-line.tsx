import type { ReactElement } from 'react';

import { useToday, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { openScreen } from '@/shared/navigation';
import { daysBetween } from '@/shared/time';
import { ItemRow } from '@/shared/ui';

import type { LedgerItem } from '../model';
import { FoldedRow } from './folded-row';
import { LOOKS } from './looks';
import { EntryRow, SingleRow, statusLine } from './reminder-rows';
import type { Folds, ItemLine } from './use-folds';

interface LedgerRowProps {
  item: LedgerItem;
  /** Other unpaid months that this row stands for. */
  others?: number;
}

export function LedgerRow({ item, others = 0 }: LedgerRowProps): ReactElement {
  const { t, format } = useWording();
  const daysLate = daysBetween(item.date, useToday());
  const status =
    item.state === 'overdue'
      ? { text: t('reminder.daysLate', { count: daysLate }), tone: 'danger' as const }
      : item.state === 'closed'
        ? { text: t('calendar.rent.received'), tone: 'good' as const }
        : null;

  if (item.type === 'debt') {
    const { debt, outstanding } = item.balance;
    const owed = t(`calendar.debt.${debt.direction}`, { amount: format.money(outstanding) });
    return (
      <ItemRow
        {...LOOKS.debt}
        title={debt.party}
        detail={statusLine('', status, owed)}
        onPress={() => openScreen('DebtDetail', { debtId: debt.id })}
      />
    );
  }
  const { tenant, pending, paid } = item.rent;
  const facts = dotted(
    pending > 0
      ? t('calendar.rent.toReceive', { amount: format.money(pending) })
      : format.money(paid),
    others > 0 && t('calendar.rent.otherMonths', { count: others }),
  );
  return (
    <ItemRow
      {...LOOKS.rental}
      title={t('calendar.rent.title', { name: tenant.name })}
      detail={statusLine('', status, facts)}
      onPress={() => openScreen('TenantLedger', { tenantId: tenant.id })}
    />
  );
}

/** Rows of one type are recycled into each other. */
export const typeOfLine = (line: ItemLine): string =>
  line.type === 'entry'
    ? 'entry'
    : line.item.type !== 'reminder'
      ? 'ledger'
      : line.item.count > 1
        ? 'fold'
        : 'single';

export function DayLine({
  line,
  onToggle,
}: {
  line: ItemLine;
  onToggle: Folds['toggle'];
}): ReactElement {
  if (line.type === 'entry') return <EntryRow item={line.item} occurrence={line.occurrence} />;
  const { item, isOpen } = line;
  if (item.type !== 'reminder') return <LedgerRow item={item} />;
  const [run] = item.runs;
  return run && item.count === 1 ? (
    <SingleRow item={item} occurrence={run.first} />
  ) : (
    <FoldedRow item={item} isOpen={isOpen} onToggle={() => onToggle(item)} />
  );
}
