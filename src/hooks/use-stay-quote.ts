import { skipToken } from '@reduxjs/toolkit/query/react';

import { type ApiError, type Quote, toApiError, useGetQuoteQuery } from '@/store/api';
import { hasDates, type StaySelection } from '@/utils/stay';

export interface StayQuote {
  quote?: Quote;
  error?: ApiError;
  isFetching: boolean;
  refetch: () => void;
}

/** Prices `stay` once it has dates. */
export function useStayQuote(propertyId: string, stay: StaySelection): StayQuote {
  const { currentData, error, isFetching, refetch } = useGetQuoteQuery(
    hasDates(stay) ? { id: propertyId, ...stay } : skipToken,
  );
  // The cache keeps the last quote after a failed refetch, but its dates may be taken by now.
  return error
    ? { error: toApiError(error), isFetching, refetch }
    : { quote: currentData, isFetching, refetch };
}
