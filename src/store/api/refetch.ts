import type { AppThunk } from '@/store/create-store';

import { api } from './cache-rules';
import type { Tag } from './paged-lists';

// TypeScript cannot pair a cache entry's endpoint name with the type of its argument.
const prefetchQuery = api.util.prefetch as (
  endpointName: string,
  arg: unknown,
  options: { force: boolean },
) => AppThunk;

/**
 * Refetches the queries of mounted screens, or only those that provide one of `tags`.
 * `refetchOnFocus`, `refetchOnReconnect` and `invalidateTags` also evict the queries that are not
 * mounted, which would empty the offline cache.
 */
export function refetchSubscribedQueries(tags?: Tag[]): AppThunk {
  return (dispatch, getState) => {
    const middlewareState = dispatch(api.util.getMiddlewareState());
    const entries = tags
      ? api.util.selectInvalidatedBy(getState(), tags)
      : api.util.selectAllQueryEntries(getState());
    for (const entry of entries) {
      if (middlewareState?.getSubscriptionCount(entry.queryCacheKey)) {
        dispatch(prefetchQuery(entry.endpointName, entry.originalArgs, { force: true }));
      }
    }
  };
}
