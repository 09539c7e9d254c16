import type { Query } from '@focus/client';
import { keepPreviousData, useQuery as useCachedQuery } from '@tanstack/react-query';
import { use } from 'react';

import { useDevice } from './app-context';
import { IsInView } from './in-view';
import { cachedQuery } from './query-cache';

/**
 * A query's result, read again whenever its rows change. It is undefined only for the moment
 * before the first read. `keepPrevious` bridges that moment when the query's arguments change.
 */
export function useQuery<Result>(
  query: Query<Result>,
  { keepPrevious = false } = {},
): Result | undefined {
  return useCachedQuery({
    ...cachedQuery(useDevice(), query, use(IsInView)),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}
