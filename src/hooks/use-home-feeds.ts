import { type Governorate, type PropertyCardList, useSearchPropertiesQuery } from '@/store/api';
import type { Search } from '@/store/search-slice';
import { getShortcutDates } from '@/utils/date-shortcuts';

import type { QueryResult } from './use-paged-list';
import { useToday } from './use-server-time';

const FEED_LENGTH = 8;
const TOP_RATED_MIN_RATING = 4;

export interface HomeFeed {
  search: Search;
  query: QueryResult<PropertyCardList>;
}

export function isFeedEmptyOrFailed({ query }: HomeFeed): boolean {
  return query.currentData
    ? query.currentData.items.length === 0
    : Boolean(query.error) && !query.isFetching;
}

function useFeed(search: Search): HomeFeed {
  const query = useSearchPropertiesQuery({
    ...search.criteria,
    ...search.order,
    limit: FEED_LENGTH,
  });
  return { search, query };
}

/** Loads the first properties of each search that Home previews. */
export function useHomeFeeds(
  governorate?: Governorate,
): Record<'newest' | 'availableThisWeekend' | 'topRated', HomeFeed> {
  const weekend = getShortcutDates('thisWeekend', useToday());
  return {
    newest: useFeed({ criteria: { governorate } }),
    availableThisWeekend: useFeed({
      criteria: { governorate, ...weekend },
      order: { sort: 'price_asc' },
    }),
    topRated: useFeed({
      criteria: { governorate, minRating: TOP_RATED_MIN_RATING },
      order: { sort: 'rating' },
    }),
  };
}
