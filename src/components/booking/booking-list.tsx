import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedListFooter } from '@/components/state/paged-list-footer';
import { QueryState } from '@/components/state/query-state';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import type { BookingRole } from '@/hooks/use-booking';
import { useListContentStyle } from '@/hooks/use-list-content-style';
import type { PagedList } from '@/hooks/use-paged-list';
import type { BookingSummary } from '@/store/api';

import { BookingCard } from './booking-card';
import { BookingCardSkeleton } from './booking-skeleton';

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

interface BookingListProps {
  list: PagedList<BookingSummary>;
  role: BookingRole;
  emptyState: ReactElement;
}

export function BookingList({ list, role, emptyState }: BookingListProps): ReactElement {
  const contentStyle = useListContentStyle();
  const skeleton = (
    <SkeletonGroup style={contentStyle}>
      <BookingCardSkeleton />
      <BookingCardSkeleton />
      <BookingCardSkeleton />
    </SkeletonGroup>
  );
  return (
    <QueryState query={list} skeleton={skeleton}>
      {(bookings) => (
        <FlashList
          data={bookings}
          keyExtractor={(booking) => booking.id}
          renderItem={({ item }) => <BookingCard booking={item} role={role} />}
          ItemSeparatorComponent={CardSeparator}
          ListEmptyComponent={emptyState}
          ListFooterComponent={<PagedListFooter list={list} />}
          // The default would keep a new booking above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
          {...list.listProps}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
});
