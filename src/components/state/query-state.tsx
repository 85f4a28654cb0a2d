import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { useIsOnline } from '@/hooks/use-is-online';
import type { QueryResult } from '@/hooks/use-paged-list';
import { toApiError } from '@/store/api';
import { refetchSubscribedQueries } from '@/store/api/refetch';
import { useAppDispatch } from '@/store/hooks';

import { SignedOutState } from './signed-out-state';

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  /** Shown for a 404, even if an earlier response is cached. */
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, cached or fresh, or else its loading, offline or error state. */
export function QueryState<Data>({
  query,
  skeleton,
  notFound,
  children,
}: QueryStateProps<Data>): ReactNode {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const error = query.error ? toApiError(query.error) : undefined;

  if (notFound && error?.status === 404) {
    return notFound;
  }
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (!isOnline) {
    return <ErrorState isOffline onRetry={() => dispatch(refetchSubscribedQueries())} />;
  }
  if (!error || query.isFetching) {
    return skeleton;
  }
  if (error.status === 401) {
    return <SignedOutState />;
  }
  return <ErrorState message={error.message} onRetry={query.refetch} />;
}
