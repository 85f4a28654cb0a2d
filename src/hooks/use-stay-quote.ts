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
  // The cache keeps the last quote after a failed refetch, but its dates may be taken by now.
  return error
    ? { error: toApiError(error), isFetching, refetch }
    : { quote: currentData, isFetching, refetch };
}
