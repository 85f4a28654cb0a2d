import { useCallback, useState } from 'react';

export interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns the props of a list or `RefreshControl`. Background refetches show no spinner. */
export function usePullToRefresh(refetch: () => unknown): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = useCallback(async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }, [refetch]);

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
