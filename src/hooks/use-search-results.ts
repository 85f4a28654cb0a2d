import { useEffect } from 'react';

import {
  type PropertyCard,
  type SearchCount,
  useCountPropertiesQuery,
  useSearchPagesInfiniteQuery,
} from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { searchRecorded } from '@/store/search-slice';
import type { SearchCriteria, SearchOrder } from '@/utils/search-criteria';

import { type PagedList, usePagedList } from './use-paged-list';

interface SearchResults {
  list: PagedList<PropertyCard>;
  total?: SearchCount;
}

/** Loads the matches of a search, and records it as a recent search if there are any. */
export function useSearchResults(criteria: SearchCriteria, order: SearchOrder): SearchResults {
  const dispatch = useAppDispatch();
  const list = usePagedList(useSearchPagesInfiniteQuery({ ...criteria, ...order }));
  const { currentData: properties, hasNextPage } = list;
  const firstProperty = properties?.[0];
  // A complete list is its own count, which saves a request for most searches.
  const { currentData: serverTotal } = useCountPropertiesQuery(criteria, {
    skip: !properties || !hasNextPage,
  });

  useEffect(() => {
    if (firstProperty) {
      dispatch(searchRecorded({ criteria, photo: firstProperty.photos[0] }));
    }
  }, [criteria, dispatch, firstProperty]);

  return {
    list,
    total: hasNextPage ? serverTotal : properties && { count: properties.length, isCapped: false },
  };
}
