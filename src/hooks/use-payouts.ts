import {
  type Payout,
  type PayoutSummary,
  useGetPayoutSummaryQuery,
  usePayoutPagesInfiniteQuery,
} from '@/store/api';

import { type PagedList, usePagedList } from './use-paged-list';

interface Payouts {
  /** Loads, fails and refreshes together with `summary`, so that the screen has one state. */
  list: PagedList<Payout>;
  summary: PayoutSummary | undefined;
}

export function usePayouts(): Payouts {
  const summaryQuery = useGetPayoutSummaryQuery();
  const pagesQuery = usePayoutPagesInfiniteQuery();
  const summary = summaryQuery.currentData;
  const list = usePagedList({
    ...pagesQuery,
    currentData: summary && pagesQuery.currentData,
    error: pagesQuery.error ?? summaryQuery.error,
    isFetching: pagesQuery.isFetching || summaryQuery.isFetching,
    refetch: () => Promise.all([pagesQuery.refetch(), summaryQuery.refetch()]),
  });
  return { list, summary };
}
