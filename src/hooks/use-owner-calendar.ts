import { useState } from 'react';

import { type OwnerCalendar, useGetOwnerCalendarQuery } from '@/store/api';
import { addDaysToDate, getMonthEnd, getMonthStart, MAX_DAYS_AHEAD } from '@/utils/dates';
import type { InclusiveRange } from '@/utils/owner-calendar';

import type { QueryResult } from './use-paged-list';
import { useToday } from './use-server-time';

interface OwnerCalendarState {
  /** Today to the last bookable date. */
  editableRange: InclusiveRange;
  /** Covers `editableRange`, because a selection can span several months. */
  editableCalendar: OwnerCalendar | undefined;
  monthRange: InclusiveRange;
  /** Covers at least `monthRange`. */
  monthQuery: QueryResult<OwnerCalendar>;
  /** Displays the month of `date`. */
  showMonth: (date: string) => void;
}

export function useOwnerCalendar(propertyId: string): OwnerCalendarState {
  const today = useToday();
  const [month = today, showMonth] = useState<string>();
  const editableRange = { fromDate: today, toDate: addDaysToDate(today, MAX_DAYS_AHEAD) };
  const monthRange = { fromDate: getMonthStart(month), toDate: getMonthEnd(month) };

  const editableQuery = useGetOwnerCalendarQuery({ id: propertyId, ...editableRange });
  // A future month shares the cache entry of `editableQuery`, so paging forward needs no request.
  const monthQuery = useGetOwnerCalendarQuery({
    id: propertyId,
    ...(monthRange.fromDate < today ? monthRange : editableRange),
  });

  return {
    editableRange,
    editableCalendar: editableQuery.currentData,
    monthRange,
    monthQuery: {
      ...monthQuery,
      refetch: () => Promise.all([monthQuery.refetch(), editableQuery.refetch()]),
    },
    showMonth,
  };
}
