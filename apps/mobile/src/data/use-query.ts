import { isAffected, type Device, type Query, type Watch } from '@focus/client';
import {
  keepPreviousData,
  QueryClient,
  useQuery as useCachedQuery,
  type QueryFilters,
} from '@tanstack/react-query';

import { useDevice } from './app-context';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { watch: Watch };
  }
}

/**
 * A query's result, read again whenever its rows change. It is undefined only for the moment
 * before the first read. `keepPrevious` bridges that moment when the query's arguments change.
 */
export function useQuery<Result>(
  query: Query<Result>,
  { keepPrevious = false } = {},
): Result | undefined {
  const device = useDevice();

  return useCachedQuery({
    queryKey: query.key,
    queryFn: () => device.read(query),
    meta: { watch: query.watch },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

export function createQueryCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, networkMode: 'always', retry: false, throwOnError: true },
    },
  });
}

/** Keeps the cache true to the device's database. Returns the function that stops and empties it. */
export function followDevice(cache: QueryClient, device: Device): () => void {
  const stopFollowingWrites = device.store.onWritten((written) => {
    const affected: QueryFilters = {
      predicate: ({ meta }) => isAffected(meta?.watch ?? {}, written),
    };
    // A first read that is under way may have missed the write, and only cancelling restarts it.
    void cache.cancelQueries(affected).then(() => cache.invalidateQueries(affected));
  });

  const stopFollowingAccount = device.state.subscribe(({ account }, before) => {
    if (account?.userId !== before.account?.userId) void cache.resetQueries();
  });

  return () => {
    stopFollowingWrites();
    stopFollowingAccount();
    cache.clear();
  };
}
