import type { UseQueryResult } from '@tanstack/react-query';

import { type DerivedQuery, useDerived, useMoment } from '@/shared/hooks';
import { todayOf } from '@/shared/time';

/**
 * Figures change with the date and the zone but not with the minute: a miss is written down, and
 * so announced. The last ones stay on show while the next are read.
 */
export function useFigures<Data>({ key, ...query }: DerivedQuery<Data>): UseQueryResult<Data> {
  const moment = useMoment();
  return useDerived({
    ...query,
    key: ['statistics', todayOf(moment), moment.zone, ...key],
    keepsPrevious: true,
  });
}
