import { readOccurrences } from '@/features/calendar';
import { fixedStamp, isDateKey } from '@/shared/time';

import { type ReplayCommand, UsageError } from '../command';

const agenda: ReplayCommand = async ({ runtime }, [from = '', to = '', ...rest]) => {
  if (!isDateKey(from) || !isDateKey(to) || from > to || rest.length > 0) {
    throw new UsageError('agenda takes a first and a last date, such as 2027-01-01 2027-01-31.');
  }
  const found = await runtime.database.read((reading) => readOccurrences(reading, { from, to }));
  return found.map(({ date, at, reminderId, doseId, outcome }) => ({
    date,
    at: fixedStamp(at),
    reminderId,
    doseId,
    outcome,
  }));
};

export default agenda;
