import type { AppThunk } from '@/store/create-store';

import { api } from './cache-rules';

type QueryName = Parameters<typeof api.util.prefetch>[0];

/**
 * Refetches the queries of mounted screens. The `refetchOnFocus` and `refetchOnReconnect` options
 * are unsuitable, because they also evict every other query and so would empty the offline cache.
 */
export function refetchSubscribedQueries(): AppThunk {
  return (dispatch, getState) => {
    const middlewareState = dispatch(api.util.getMiddlewareState());
    for (const entry of api.util.selectAllQueryEntries(getState())) {
      if (middlewareState?.getSubscriptionCount(entry.queryCacheKey)) {
        const endpointName = entry.endpointName as QueryName;
        void dispatch(api.util.prefetch(endpointName, entry.originalArgs, { force: true }));
      }
    }
  };
}
