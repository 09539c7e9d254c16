import { isAffected, type Device, type Query, type Watch } from '@focus/client';
import { QueryClient, queryOptions, type QueryFilters } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { watch: Watch };
  }
}

export function createQueryCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, networkMode: 'always', retry: false, throwOnError: true },
    },
  });
}

/** While nothing in view shows a result, a write only marks it as outdated. */
export function cachedQuery<Result>(device: Device, query: Query<Result>, isInView: () => boolean) {
  return queryOptions({
    queryKey: query.key,
    queryFn: () => device.read(query),
    meta: { watch: query.watch },
    enabled: ({ state }) => state.data === undefined || isInView(),
  });
}

/** Reads the outdated results that have come into view. */
export function catchUp(cache: QueryClient): Promise<void> {
  return cache.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

/** Keeps the cache true to the device's database. Returns the function that stops and empties it. */
export function followDevice(cache: QueryClient, device: Device): () => void {
  const stopFollowingWrites = device.store.onWritten((written) => {
    const queries = cache.getQueryCache().getAll();
    const outdated = new Set(queries.filter(({ meta }) => isAffected(meta?.watch ?? {}, written)));
    if (outdated.size === 0) return;

    const affected: QueryFilters = { predicate: (query) => outdated.has(query) };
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
