import { useEffect } from 'react';

import { api, useBookingPagesInfiniteQuery } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

import { useIsSignedIn } from './use-current-user';

const PREFETCHED_BOOKING_COUNT = 3;

/**
 * Keeps what a guest needs on the road in the offline cache, even if its screen was never opened.
 * A subscription also makes an invalidation refetch the query instead of evicting it.
 */
export function useOfflinePrefetch(): void {
  const dispatch = useAppDispatch();
  const options = { skip: !useIsSignedIn() };

  api.endpoints.favouritePages.useInfiniteQuerySubscription(undefined, options);
  api.endpoints.conversationPages.useInfiniteQuerySubscription(undefined, options);
  const { currentData } = useBookingPagesInfiniteQuery({ group: 'upcoming' }, options);
  const upcomingBookings = currentData?.pages[0]?.items;

  useEffect(() => {
    const subscriptions = (upcomingBookings ?? [])
      .filter(({ status }) => status === 'confirmed')
      .slice(0, PREFETCHED_BOOKING_COUNT)
      .map(({ id }) => dispatch(api.endpoints.getBooking.initiate({ id })));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, upcomingBookings]);
}
