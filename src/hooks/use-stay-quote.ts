import { skipToken } from '@reduxjs/toolkit/query/react';

import {
  type ApiError,
  type Property,
  type Quote,
  toApiError,
  useGetQuoteQuery,
} from '@/store/api';
import { hasDates, type StaySelection } from '@/utils/stay';

export interface StayQuote {
  quote?: Quote;
  error?: ApiError;
  isFetching: boolean;
  refetch: () => void;
}

/** Prices `stay` once it has dates. The preview of a draft has no quote. */
export function useStayQuote(property: Property, stay: StaySelection): StayQuote {
  const { currentData, error, isFetching, refetch } = useGetQuoteQuery(
    property.status === 'published' && hasDates(stay) ? { id: property.id, ...stay } : skipToken,
  );
  const apiError = error && toApiError(error);
  // The last quote outlives a connection failure, because the server checks its total on booking.
  const isRefused = apiError?.status !== undefined && apiError.status < 500;
  return currentData && !isRefused
    ? { quote: currentData, isFetching, refetch }
    : { error: apiError, isFetching, refetch };
}
