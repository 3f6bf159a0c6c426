import { useQuery } from '@tanstack/react-query';

import { type DateKey, type Moment, todayOf } from '@/shared/time';

import { useRuntime } from './runtime-context';
import { CLOCK_TOPIC } from './use-stored';

function useClock<Value>(select: (moment: Moment) => Value): Value {
  const { clock } = useRuntime();
  return useQuery({
    queryKey: [CLOCK_TOPIC],
    queryFn: clock,
    initialData: clock,
    meta: { topics: [CLOCK_TOPIC] },
    gcTime: 0,
    select,
  }).data;
}

const itself = (moment: Moment): Moment => moment;

/** The present, renewed each minute. For showing only: a command reads the clock itself. */
export const useMoment = (): Moment => useClock(itself);

/** Renders again only when the date changes. */
export const useToday = (): DateKey => useClock(todayOf);
