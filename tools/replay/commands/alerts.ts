import { reminderIdsOf } from '@/features/alerts';
import { DAY, fixedStamp } from '@/shared/time';

import { type ReplayCommand, UsageError } from '../command';

const MOST_DAYS = 36_500;

const alerts: ReplayCommand = async ({ phone }, args) => {
  const days = args.length === 1 && /^\d+$/.test(args[0]!) ? Number(args[0]) : Infinity;
  if (days > MOST_DAYS) throw new UsageError(`alerts takes a number of days, up to ${MOST_DAYS}.`);

  const pending = phone.centre.pending.length;
  phone.centre.trayLimit = Infinity;
  const shown = phone.waitUntil(phone.moment.now + days * DAY);
  return {
    pending,
    alerts: shown.map(({ at, title, body, request }) => ({
      at: fixedStamp(at),
      reminderIds: reminderIdsOf({ payload: String(request.content.data?.payload) }),
      title,
      body,
    })),
  };
};

export default alerts;
