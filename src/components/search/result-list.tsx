import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { PagedListFooter } from '@/components/state/paged-list-footer';
import { QueryState } from '@/components/state/query-state';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { sizes, spacing } from '@/constants/theme';
import { useListContentStyle } from '@/hooks/use-list-content-style';
import type { PagedList } from '@/hooks/use-paged-list';
import type { PropertyCard } from '@/store/api';
import type { SearchCriteria } from '@/utils/search-criteria';

import { CARD_PHOTO_ASPECT_RATIO } from './card-photos';
import { ResultCard } from './result-card';

function CardSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <Skeleton aspectRatio={CARD_PHOTO_ASPECT_RATIO} />
      <Row justify="space-between">
        <Skeleton width="50%" />
        <Skeleton width="18%" />
      </Row>
      <Skeleton width="65%" height={spacing.md} />
      <Skeleton width="40%" />
    </Column>
  );
}

function ListSkeleton({ hasHeader }: { hasHeader: boolean }): ReactElement {
  return (
    <SkeletonGroup gap="none" style={styles.skeleton}>
      {hasHeader && (
        <Row justify="space-between" style={styles.headerSkeleton}>
          <Skeleton width="22%" />
          <Skeleton width="30%" />
        </Row>
      )}
      <Column gap="section">
        <CardSkeleton />
        <CardSkeleton />
      </Column>
    </SkeletonGroup>
  );
}

interface ResultListProps {
  list: PagedList<PropertyCard>;
  /** The search that produced `list`. With it, the cards can be compared. */
  criteria?: SearchCriteria;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A paged list of property cards, with its loading, empty and error states. */
export function ResultList({ list, criteria, header, emptyState }: ResultListProps): ReactElement {
  const contentStyle = useListContentStyle();
  const renderCard = useCallback(
    ({ item }: { item: PropertyCard }) => (
      <ResultCard property={item} criteria={criteria} isComparable={criteria !== undefined} />
    ),
    [criteria],
  );

  if (!list.currentData?.length) {
    const { refreshing, onRefresh } = list.listProps;
    return (
      <ScrollView
        refreshControl={<RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
        contentContainerStyle={[styles.state, { paddingBottom: contentStyle.paddingBottom }]}
        // The skeleton does not scroll, but disabling a pull in progress would strand its spinner.
        scrollEnabled={refreshing || !list.isFetching}
      >
        <QueryState query={list} skeleton={<ListSkeleton hasHeader={header !== undefined} />}>
          {() => emptyState}
        </QueryState>
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...list.listProps}
      data={list.currentData}
      renderItem={renderCard}
      keyExtractor={(property) => property.id}
      // A card that is recycled for the same number of photos does not render its carousel again.
      getItemType={(property) => property.photos.length}
      // By default a card that a refetch prepends would stay above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
      ListFooterComponent={<PagedListFooter list={list} />}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  skeleton: { paddingHorizontal: spacing.gutter },
  headerSkeleton: { height: sizes.touchTarget },
});
