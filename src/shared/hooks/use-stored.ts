import {
  keepPreviousData,
  QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Runtime } from '@/shared/runtime';
import type { Reading, Topic } from '@/shared/services/database';

import { useRuntime } from './runtime-context';
import { useIsInView } from './use-is-in-view';

/** Outdated at the start of each minute, and whenever the app returns to the foreground. */
export const CLOCK_TOPIC = 'clock';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 60_000,
        retry: false,
        // Comparing results in depth costs more than reading them again.
        structuralSharing: false,
      },
    },
  });

export async function outdateTopics(client: QueryClient, topics: Topic[]): Promise<void> {
  const filter = {
    predicate: ({ meta }: { meta?: { topics: Topic[] } }) =>
      meta?.topics.some((topic) => topics.includes(topic)) ?? false,
  };
  // A first read that is still under way would otherwise be taken as fresh.
  await client.cancelQueries(filter);
  await client.invalidateQueries(filter);
}

export interface DerivedQuery<Data> {
  /** Everything that the result depends on, besides the topics. */
  key: QueryKey;
  topics: Topic[];
  load(runtime: Runtime): Promise<Data>;
  enabled?: boolean;
  /** Shows the last key's data until this key's arrives. */
  keepsPrevious?: boolean;
}

/** Loads again whenever a topic changes, or, if its screen is out of view, once it is back. */
export function useDerived<Data>({
  key,
  topics,
  load,
  enabled = true,
  keepsPrevious,
}: DerivedQuery<Data>): UseQueryResult<Data> {
  const runtime = useRuntime();
  const isInView = useIsInView();
  return useQuery({
    queryKey: key,
    queryFn: () => load(runtime),
    meta: { topics },
    enabled: enabled && isInView,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  });
}

export interface StoredQuery<Data> extends Omit<DerivedQuery<Data>, 'load'> {
  read(reading: Reading): Promise<Data>;
}

/** `useDerived` for what takes one read of the database. */
export const useStored = <Data>({ read, ...query }: StoredQuery<Data>): UseQueryResult<Data> =>
  useDerived({ ...query, load: ({ database }) => database.read(read) });
