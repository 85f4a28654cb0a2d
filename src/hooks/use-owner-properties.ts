import { useEffect } from 'react';

import { type OwnerProperty, useOwnerPropertyPagesInfiniteQuery } from '@/store/api';

import { type PagedList, usePagedList } from './use-paged-list';

/** Loads every page of the user's properties, because the switcher and the filters offer all. */
export function useOwnerProperties(): PagedList<OwnerProperty> {
  const query = useOwnerPropertyPagesInfiniteQuery();
  const { fetchNextPage, hasNextPage, isError, isFetching } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isError, isFetching]);

  return usePagedList(query);
}
