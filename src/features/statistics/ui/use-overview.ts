import type { UseQueryResult } from '@tanstack/react-query';

import { REMINDERS_TOPIC } from '@/entities/reminder';

import type { Period } from '../periods';
import { loadOverview, type Overview } from '../reports';
import { useFigures } from './use-figures';

export const useOverview = (period: Period): UseQueryResult<Overview> =>
  useFigures({
    key: ['overview', period],
    topics: [REMINDERS_TOPIC],
    load: ({ database }) => loadOverview(database, period),
  });
