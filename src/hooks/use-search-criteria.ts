import { useMemo } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectCriteria } from '@/store/search-slice';
import { removePastDates, type SearchCriteria } from '@/utils/search-criteria';

import { useToday } from './use-server-time';

/** Returns the criteria that Results, Map and Compare share. */
export function useSearchCriteria(): SearchCriteria {
  const criteria = useAppSelector(selectCriteria);
  const today = useToday();
  return useMemo(() => removePastDates(criteria, today), [criteria, today]);
}
