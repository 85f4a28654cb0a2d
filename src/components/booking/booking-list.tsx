import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedListView } from '@/components/state/paged-list-view';
import { spacing } from '@/constants/theme';
import type { BookingRole } from '@/hooks/use-booking';
import type { PagedList } from '@/hooks/use-paged-list';
import type { BookingSummary } from '@/store/api';

import { BookingCard, BookingCardSkeleton } from './booking-card';

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

interface BookingListProps {
  list: PagedList<BookingSummary>;
  role: BookingRole;
  emptyState: ReactElement;
}

export function BookingList({ list, role, emptyState }: BookingListProps): ReactElement {
  return (
    <PagedListView
      list={list}
      skeleton={
        <>
          <BookingCardSkeleton />
          <BookingCardSkeleton />
          <BookingCardSkeleton />
        </>
      }
      renderItem={({ item }) => <BookingCard booking={item} role={role} />}
      ItemSeparatorComponent={CardSeparator}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
});
