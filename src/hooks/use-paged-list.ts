import { useMemo } from 'react';

import type { Page } from '@/store/api';

import { type RefreshProps, usePullToRefresh } from './use-pull-to-refresh';

/** The part of a query hook's result that describes its state. */
export interface QueryResult<Data> {
  /** The data of the current argument, never that of a previous one. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface InfiniteQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export interface PagedList<Item> extends QueryResult<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** Endless scroll and pull to refresh, to spread on a `FlashList`. */
  listProps: RefreshProps & { onEndReached: () => void };
}

/** Flattens the result of a `use…PagesInfiniteQuery` hook into one list. */
export function usePagedList<Item>(query: InfiniteQueryResult<Item>): PagedList<Item> {
  const { error, fetchNextPage, hasNextPage, isFetching, isFetchingNextPage, refetch } = query;
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const refreshProps = usePullToRefresh(refetch);

  function handleEndReached(): void {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }

  return {
    currentData: items,
    error,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    refetch,
    listProps: { ...refreshProps, onEndReached: handleEndReached },
  };
}
