import type { UseQueryResult } from '@tanstack/react-query';

import {
  type AttentionItem,
  attentionList,
  readTrackedReminders,
  REMINDERS_TOPIC,
} from '@/entities/reminder';
import { CLOCK_TOPIC, useStored } from '@/shared/hooks';

export interface Attention {
  reminders: AttentionItem[];
  hasAnyReminder: boolean;
}

export const useAttention = (): UseQueryResult<Attention> =>
  useStored({
    key: ['attention'],
    topics: [REMINDERS_TOPIC, CLOCK_TOPIC],
    async read(reading) {
      const tracked = await readTrackedReminders(reading);
      return {
        reminders: attentionList(tracked.values(), reading.moment),
        hasAnyReminder: tracked.size > 0,
      };
    },
  });
