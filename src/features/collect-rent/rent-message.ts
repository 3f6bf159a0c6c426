import { type Ledger, rentTotalsOf } from '@/entities/tenant';
import type { Wording } from '@/shared/i18n';
import { type MonthKey, monthsFromTo, shiftMonth } from '@/shared/time';

/** Three or more months in a row are named by their ends, so that the message stays short. */
function nameMonths(months: MonthKey[], { format }: Wording): string {
  const runs: { from: MonthKey; to: MonthKey }[] = [];
  for (const month of months) {
    const run = runs[runs.length - 1];
    if (run?.to === shiftMonth(month, -1)) run.to = month;
    else runs.push({ from: month, to: month });
  }
  return runs
    .flatMap(({ from, to }) => {
      const names = monthsFromTo(from, to).map((month) => format.month(month));
      return names.length < 3 ? names : `${format.month(from)} – ${format.month(to)}`;
    })
    .join(', ');
}

export function rentMessageOf({ tenant, months }: Ledger, wording: Wording): string {
  const unpaid = months.filter(({ pending }) => pending > 0).map(({ month }) => month);
  return wording.t('rent.message.text', {
    name: tenant.name,
    amount: wording.format.money(rentTotalsOf(months).pending),
    months: nameMonths(unpaid, wording),
  });
}
