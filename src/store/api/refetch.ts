import type { AppThunk } from '@/store/create-store';

import { api } from './cache-rules';

// TypeScript cannot pair a cache entry's endpoint name with the type of its argument.
const prefetchQuery = api.util.prefetch as (
  endpointName: string,
  arg: unknown,
  options: { force: boolean },
) => AppThunk;

/**
 * Refetches the queries of mounted screens. The `refetchOnFocus` and `refetchOnReconnect` options
 * are unsuitable, because they also evict every other query and so would empty the offline cache.
 */
export function refetchSubscribedQueries(): AppThunk {
  return (dispatch, getState) => {
    const middlewareState = dispatch(api.util.getMiddlewareState());
    for (const entry of api.util.selectAllQueryEntries(getState())) {
      if (middlewareState?.getSubscriptionCount(entry.queryCacheKey)) {
        dispatch(prefetchQuery(entry.endpointName, entry.originalArgs, { force: true }));
      }
    }
  };
}
