import { loadSummary } from '@/features/statistics';
import { isDateKey } from '@/shared/time';
import { type Amount, decimalTextOf } from '@/shared/typed-input';

import { type ReplayCommand, UsageError } from '../command';

const asDecimals = (amounts: [name: string, amount: Amount][]): Record<string, string> =>
  Object.fromEntries(amounts.map(([name, amount]) => [name, decimalTextOf(amount)]));

const stats: ReplayCommand = async ({ runtime }, [from = '', to = '', ...rest]) => {
  if (!isDateKey(from) || !isDateKey(to) || from > to || rest.length > 0) {
    throw new UsageError('stats takes a first and a last date, such as 2027-01-01 2027-01-31.');
  }
  const { total, categories, vehicleExpenses, rent, debts } = await loadSummary(runtime.database, {
    from,
    to,
  });
  return {
    ...total,
    paid: decimalTextOf(total.paid),
    byCategory: Object.fromEntries(
      categories.map(({ category, done, skipped, missed }) => [
        category,
        { done, skipped, missed },
      ]),
    ),
    vehicleExpenses: asDecimals(vehicleExpenses.map((month) => [month.month, month.total])),
    rent: asDecimals(Object.entries(rent)),
    debts: asDecimals(Object.entries(debts)),
  };
};

export default stats;
